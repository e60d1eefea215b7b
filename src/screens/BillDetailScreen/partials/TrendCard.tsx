import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Callout} from '@components/molecules/Callout';
import {ColumnChart} from '@components/organisms/ColumnChart';
import type {BillOverview} from '@domain/bills/billOverview';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {BillTrendBadge} from '@screens/partials/BillTrendBadge';
import Decimal from 'decimal.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatOccurrence, isFlatUntilLatest} from '../mappers';

/** The chart of the recent payments. Renders nothing until there are two to compare. */
export function TrendCard({overview}: {overview: BillOverview}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const {bill, recentPayments, trend} = overview;
  const [firstPayment, secondPayment] = recentPayments;
  if (!firstPayment || !secondPayment) {
    return null;
  }

  const columns = recentPayments.map(({id, amount, dueDate}, index) => {
    const occurrenceName = formatOccurrence(dueDate, bill.cadence, formatter);
    return {
      key: id,
      value: Number(amount),
      valueText: formatter.formatNarrowAmount(amount, bill.currency),
      label: occurrenceName.short,
      isHighlighted: index === recentPayments.length - 1,
      accessibilityLabel: `${occurrenceName.long}, ${formatter.formatAmount(amount, bill.currency)}`,
      onPress: () => navigation.navigate('ExpenseForm', {expenseId: id}),
    };
  });
  const sentence = trend
    ? t(`bills.chart.${isFlatUntilLatest(overview) ? 'flatUntilLatest' : trend.direction}`, {
        amount: formatter.formatAmount(Decimal.abs(trend.slope).toFixed(), bill.currency),
        period: t(`bills.periods.${bill.cadence}`),
        start: formatOccurrence(firstPayment.dueDate, bill.cadence, formatter).long,
      })
    : t('bills.chart.early');

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {t('bills.chart.title', {total: recentPayments.length})}
        </AppText>
        {trend && <BillTrendBadge direction={trend.direction} />}
      </View>
      <ColumnChart columns={columns} />
      <Callout message={sentence} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
});
