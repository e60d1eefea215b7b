import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {ColumnChart} from '@components/organisms/ColumnChart';
import {getElapsedRange} from '@domain/insights/monthSeries';
import {findLargestTotal} from '@domain/money/statistics';
import {capitalizeText} from '@domain/text';
import {useFormatter} from '@i18n/FormatterProvider';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

import {useAmountColumn} from '../useAmountColumn';

/** Renders nothing when none of the six months has spending. */
export function MonthlyTotalsCard({insights}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const buildColumn = useAmountColumn();
  const {formatAmount, formatMonth} = useFormatter();
  const largest = findLargestTotal(insights.monthlyTotals);
  if (!largest) {
    return null;
  }
  const columns = insights.monthlyTotals.map(({month, total}) =>
    buildColumn({
      title: capitalizeText(formatMonth(month)),
      label: formatMonth(month, 'shortMonth'),
      total,
      filter: getElapsedRange(month, insights.range.endDate),
      isHighlighted: month === insights.month,
    }),
  );
  return (
    <ChartCard title={t('insights.months.title')}>
      <ColumnChart columns={columns} />
      <Callout
        message={t('insights.months.caption', {
          month: capitalizeText(formatMonth(largest.month, 'month')),
          amount: formatAmount(largest.total),
        })}
      />
    </ChartCard>
  );
}
