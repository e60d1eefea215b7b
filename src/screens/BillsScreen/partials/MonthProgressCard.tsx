import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Touchable} from '@components/atoms/Touchable';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {SIZES} from '@constants/layout';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';
import type {BillsSummary} from '@useCases/bills/loadBills';
import Decimal from 'decimal.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export function MonthProgressCard({summary}: {summary: BillsSummary}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount, formatDate} = useFormatter();
  const navigation = useNavigation();
  const {paid, unpaid, paidFilter} = summary;
  const month = formatDate(paidFilter.startDate, 'month');
  const total = Decimal.add(paid.total, unpaid.total);
  const progressText = t('bills.month.progress', {
    paid: formatAmount(paid.total),
    total: formatAmount(total.toFixed()),
  });

  function openPayments() {
    navigation.navigate('ExpenseList', {
      title: t('bills.month.paymentsTitle', {month}),
      filter: paidFilter,
    });
  }

  return (
    <SummaryCard label={t('bills.month.label', {month})}>
      <AmountText amount={unpaid.total} variant="amount" color="onBrand" />
      {!total.isZero() && (
        <Touchable aria-label={progressText} onPress={openPayments} style={styles.progress}>
          <ProgressBar
            fraction={Decimal.div(paid.total, total).toNumber()}
            tint={colors.accent}
            trackTint={colors.brandOverlay}
          />
          <View style={styles.caption}>
            <AppText variant="caption" color="onBrandMuted" style={styles.captionText}>
              {progressText}
            </AppText>
            <Icon icon={faChevronRight} size={11} color="onBrandMuted" />
          </View>
        </Touchable>
      )}
      <UnconvertedNote count={paid.unconvertedCount} color="onBrandMuted" />
      {unpaid.unconvertedBillCount > 0 && (
        <AppText variant="caption" color="onBrandMuted">
          {t('bills.month.unconverted', {count: unpaid.unconvertedBillCount})}
        </AppText>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  progress: {justifyContent: 'flex-end', gap: 8, minHeight: SIZES.touchTarget, marginTop: -4},
  caption: {flexDirection: 'row', alignItems: 'center', gap: 8},
  captionText: {flex: 1},
});
