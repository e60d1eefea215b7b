import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {CumulativeChart} from '@components/organisms/CumulativeChart';
import {accumulateDailyTotals, compareTotals} from '@domain/insights/monthSeries';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import type {MonthInsights} from '@useCases/insights/loadInsights';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EstimateButton} from './EstimateButton';

function MonthComparison({insights: {total, previousMonth, estimate}}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const {formatAmount, formatMonth} = useFormatter();
  if (!previousMonth) {
    return null;
  }
  const {relation, difference} = compareTotals(total, previousMonth.total);
  return (
    <AppText variant="caption" color="onBrandMuted">
      {t(`insights.summary.${estimate ? 'toDate' : 'wholeMonth'}.${relation}`, {
        amount: formatAmount(difference),
        month: formatMonth(previousMonth.month, 'month'),
      })}
    </AppText>
  );
}

export function MonthSummary({insights}: {insights: MonthInsights}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAmount, formatDate, formatMonth} = useFormatter();
  const {month, range, total, dailyTotals, estimate} = insights;
  const title = estimate
    ? t('insights.summary.currentMonth')
    : t('insights.summary.pastMonth', {month: formatMonth(month, 'month')});
  return (
    <SummaryCard label={title}>
      <View style={styles.figures}>
        <Touchable
          aria-label={`${title}, ${formatAmount(total)}`}
          onPress={() => navigation.navigate('ExpenseList', {title, filter: range})}
          style={styles.total}>
          <AmountText variant="amount" color="onBrand" amount={total} />
        </Touchable>
        {estimate && <EstimateButton estimate={estimate} />}
      </View>
      <MonthComparison insights={insights} />
      <UnconvertedNote count={insights.unconvertedCount} color="onBrandMuted" />
      <CumulativeChart
        month={month}
        runningTotals={accumulateDailyTotals(dailyTotals, range.endDate)}
        estimatedTotal={estimate?.estimatedTotal}
        accessibilityLabel={t('insights.summary.chartLabel', {
          total: formatAmount(total),
          date: formatDate(range.endDate, 'dayMonth'),
        })}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  total: {flexGrow: 1, maxWidth: '100%'},
});
