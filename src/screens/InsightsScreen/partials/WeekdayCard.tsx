import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {ColumnChart} from '@components/organisms/ColumnChart';
import {listWeekdayIndexes} from '@domain/dates/calendarDate';
import {findLargestTotal} from '@domain/insights/breakdown';
import {sumWeekday} from '@domain/insights/monthSeries';
import {capitalizeText} from '@domain/text';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';

/** Renders nothing when the month has only bill payments. */
export function WeekdayCard({dailyTotals}: Pick<MonthInsights, 'dailyTotals'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {firstWeekdayIndex, formatAmount, formatCompactAmount, formatWeekday} = useFormatter();
  const weekdays = listWeekdayIndexes(firstWeekdayIndex).map(index =>
    sumWeekday(dailyTotals, index),
  );
  const largest = findLargestTotal(weekdays);
  if (!largest) {
    return null;
  }
  const columns = weekdays.map(({weekdayIndex, dates, total}) => {
    const title = capitalizeText(formatWeekday(weekdayIndex));
    return {
      key: title,
      value: Number(total),
      valueText: formatCompactAmount(total),
      label: formatWeekday(weekdayIndex, 'shortWeekday'),
      accessibilityLabel: `${title}, ${formatAmount(total)}`,
      isHighlighted: weekdayIndex === largest.weekdayIndex,
      onPress: () =>
        navigation.navigate('ExpenseList', {title, filter: {dates, isBillPayment: false}}),
    };
  });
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
