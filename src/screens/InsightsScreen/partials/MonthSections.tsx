import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {BreakdownCard} from './BreakdownCard';
import {ConnectionsLink} from './ConnectionsLink';
import {DayPeriodCard} from './DayPeriodCard';
import {MonthlyTotalsCard} from './MonthlyTotalsCard';
import {MonthSummary} from './MonthSummary';
import {NoSpendingState} from './NoSpendingState';
import {OverspendDays} from './OverspendDays';
import {TrendingBills} from './TrendingBills';
import {WasteList} from './WasteList';
import {WeekdayCard} from './WeekdayCard';

/** Memoized, so that a reload that changes no figure draws no chart again. */
export const MonthSections = memo(function MonthSectionList({insights}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const hasExpenses = insights.dailyTotals.length > 0;
  return (
    <>
      {(hasExpenses || insights.estimate) && <MonthSummary insights={insights} />}
      {!hasExpenses && (
        <NoSpendingState
          title={t('insights.emptyMonth.title', {month: formatMonth(insights.month, 'month')})}
          message={t('insights.emptyMonth.message')}
        />
      )}
      <ConnectionsLink />
      {insights.total !== '0' && (
        <>
          <BreakdownCard insights={insights} />
          <OverspendDays overspend={insights.overspend} />
          <WeekdayCard dailyTotals={insights.dailyTotals} />
          <DayPeriodCard insights={insights} />
        </>
      )}
      <MonthlyTotalsCard insights={insights} />
      <TrendingBills insights={insights} />
      <WasteList waste={insights.waste} />
    </>
  );
});
