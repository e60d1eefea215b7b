import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {ColumnChart} from '@components/organisms/ColumnChart';
import {findLargestTotal} from '@domain/insights/breakdown';
import {getElapsedRange} from '@domain/insights/monthSeries';
import {capitalizeText} from '@domain/text';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

/** Renders nothing when none of the six months has spending. */
export function MonthlyTotalsCard({insights}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatCompactAmount, formatMonth} = useFormatter();
  const largest = findLargestTotal(insights.monthlyTotals);
  if (!largest) {
    return null;
  }
  const columns = insights.monthlyTotals.map(({month, total}) => {
    const title = capitalizeText(formatMonth(month));
    const filter = getElapsedRange(month, insights.range.endDate);
    return {
      key: month,
      value: Number(total),
      valueText: formatCompactAmount(total),
      label: formatMonth(month, 'shortMonth'),
      accessibilityLabel: `${title}, ${formatAmount(total)}`,
      isHighlighted: month === insights.month,
      onPress: () => navigation.navigate('ExpenseList', {title, filter}),
    };
  });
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
