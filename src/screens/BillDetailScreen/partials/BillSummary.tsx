import {AmountText} from '@components/atoms/AmountText';
import {Badge} from '@components/atoms/Badge';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {SummaryStats} from '@components/molecules/SummaryStats';
import {getDueStatus} from '@domain/bills/dueStatus';
import {calculateYearlyEquivalent} from '@domain/bills/equivalents';
import {getReminderDate} from '@domain/reminders/planReminders';
import type {Bill} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useSettings} from '@hooks/useSettings';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export function BillSummary({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {formatRecentDate, formatWholeAmount} = useFormatter();
  const {areBillRemindersEnabled} = useSettings();
  const isOverdue = getDueStatus(bill, useToday()) === 'overdue';
  const date = formatRecentDate(bill.nextDueDate, 'weekdayDayMonth');
  const dueText = isOverdue ? t('bills.due.overdue', {date}) : t('bills.due.on', {date});
  const yearlyAmount = calculateYearlyEquivalent(bill.expectedAmount, bill.cadence);
  const reminderText =
    bill.active && areBillRemindersEnabled
      ? formatRecentDate(getReminderDate(bill, bill.nextDueDate))
      : t('bills.detail.reminderOff');
  return (
    <SummaryCard label={bill.active ? dueText : t('bills.detail.inactive')}>
      <View style={styles.amountLine}>
        <AmountText
          amount={bill.expectedAmount}
          currency={bill.currency}
          variant="amount"
          color="onBrand"
        />
        {isOverdue && <Badge tone="notice" label={t('bills.badges.overdue')} />}
        {bill.active && bill.autopay && <Badge tone="positive" label={t('bills.autopay')} />}
      </View>
      <SummaryStats
        stats={[
          {label: t('bills.form.cadence'), value: t(`bills.cadences.${bill.cadence}`)},
          {label: t('bills.form.reminder'), value: reminderText},
          {
            label: t('bills.detail.perYear'),
            value: `≈ ${formatWholeAmount(yearlyAmount, bill.currency)}`,
          },
        ]}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
