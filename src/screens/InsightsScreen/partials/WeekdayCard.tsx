import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {ColumnChart} from '@components/organisms/ColumnChart';
import {listWeekdayIndexes} from '@domain/dates/calendarDate';
import {sumWeekdaySpending} from '@domain/insights/monthSeries';
import {findLargestTotal} from '@domain/money/statistics';
import {capitalizeText} from '@domain/text';
import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

import {useAmountColumn} from '../useAmountColumn';

/** Renders nothing when the month has only bill payments. */
export function WeekdayCard({dailyTotals}: Pick<MonthInsights, 'dailyTotals'>) {
  const {t} = useTranslation();
  const buildColumn = useAmountColumn();
  const {firstWeekdayIndex, formatAmount, formatWeekday} = useFormatter();
  const weekdays = listWeekdayIndexes(firstWeekdayIndex).map(index =>
    sumWeekdaySpending(dailyTotals, index),
  );
  const largest = findLargestTotal(weekdays);
  if (!largest) {
    return null;
  }
  const columns = weekdays.map(({weekdayIndex, dates, total}) =>
    buildColumn({
      title: capitalizeText(formatWeekday(weekdayIndex)),
      label: formatWeekday(weekdayIndex, 'shortWeekday'),
      total,
      filter: {dates, isBillPayment: false},
      isHighlighted: weekdayIndex === largest.weekdayIndex,
    }),
  );
  return (
    <ChartCard title={t('insights.weekdays.title')} detail={t('insights.billsLeftOut')}>
      <ColumnChart columns={columns} />
      <Callout
        message={t('insights.weekdays.caption', {
          weekday: formatWeekday(largest.weekdayIndex),
          amount: formatAmount(largest.total),
        })}
      />
    </ChartCard>
  );
}
