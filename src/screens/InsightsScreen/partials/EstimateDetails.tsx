import {AmountText} from '@components/atoms/AmountText';
import {Callout} from '@components/molecules/Callout';
import {ListRow} from '@components/molecules/ListRow';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {SheetBody} from '@components/organisms/Sheet';
import type {MonthEstimate} from '@domain/insights/monthEstimate';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {UnconvertedBillsNote} from './UnconvertedBillsNote';

interface EstimateDetailsProps {
  estimate: MonthEstimate;
  totalLabel: string;
}

/** The terms of the month-end estimate, then their sum. */
export function EstimateDetails({estimate, totalLabel}: EstimateDetailsProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatCaptionAmount} = useFormatter();
  return (
    <SheetBody>
      <View>
        <ListRow
          title={t('insights.estimate.nonBill')}
          subtitle={t('insights.estimate.elapsed', {count: estimate.elapsedDayCount})}
          trailing={<AmountText amount={estimate.nonBillTotal} />}
        />
        {estimate.remainingDayCount > 0 && (
          <ListRow
            title={t('insights.estimate.projected')}
            subtitle={t('insights.estimate.pace', {
              count: estimate.remainingDayCount,
              amount: formatCaptionAmount(estimate.dailyAverage),
            })}
            trailing={<AmountText amount={estimate.projectedTotal} />}
          />
        )}
        <ListRow
          title={t('insights.estimate.paidBills')}
          trailing={<AmountText amount={estimate.paidBillTotal} />}
        />
        <ListRow
          title={t('insights.estimate.dueBills')}
          trailing={<AmountText amount={estimate.dueBillTotal} />}
        />
        {estimate.postdatedTotal !== '0' && (
          <ListRow
            title={t('insights.estimate.postdated')}
            trailing={<AmountText amount={estimate.postdatedTotal} />}
          />
        )}
        <View style={[styles.total, {borderColor: colors.chartMuted}]}>
          <ListRow
            title={totalLabel}
            trailing={<AmountText variant="title" amount={estimate.estimatedTotal} />}
          />
        </View>
        <UnconvertedNote count={estimate.unconvertedCount} />
        <UnconvertedBillsNote count={estimate.unconvertedBillCount} />
      </View>
      <Callout message={t('insights.estimate.note')} />
      {estimate.isEarly && <Callout tone="neutral" message={t('insights.estimate.earlyNote')} />}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  total: {borderTopWidth: 1},
});
