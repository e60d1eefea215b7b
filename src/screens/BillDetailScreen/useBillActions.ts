import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {Bill, DecimalString} from '@domain/types';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {
  useMarkSubscriptionUsedMutation,
  useSkipOccurrenceMutation,
  useUndoSkipOccurrenceMutation,
  useUpdateBillMutation,
} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

/** The one-tap writes of the bill detail screen. */
export function useBillActions({id, nextDueDate}: Bill) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [skipOccurrence] = useSkipOccurrenceMutation();
  const [undoSkipOccurrence] = useUndoSkipOccurrenceMutation();
  const [markSubscriptionUsed] = useMarkSubscriptionUsedMutation();
  const [updateBill] = useUpdateBillMutation();

  async function skipWithUndo() {
    const occurrence = {billId: id, dueDate: nextDueDate};
    await skipOccurrence(occurrence).unwrap();
    showToast({
      message: t('bills.skip.done'),
      action: {
        label: t('common.undo'),
        onPress: () => runWrite(() => undoSkipOccurrence(occurrence).unwrap()),
      },
    });
  }

  return {
    async requestSkip() {
      const isConfirmed = await requestConfirmation({
        title: t('bills.skip.title', {date: formatRecentDate(nextDueDate, 'dayMonth')}),
        message: t('bills.skip.message'),
        confirmLabel: t('bills.skip.confirm'),
      });
      if (isConfirmed) {
        await runWrite(skipWithUndo);
      }
    },

    markUsed: () =>
      runWrite(async () => {
        await markSubscriptionUsed(id).unwrap();
        showToast({message: t('bills.usage.marked')});
      }),

    reactivateBill: () =>
      runWrite(async () => {
        const activeBill = await updateBill({id, active: true}).unwrap();
        const date = formatRecentDate(activeBill.nextDueDate);
        showToast({message: t('bills.detail.reactivated', {date})});
      }),

    setExpectedAmount: (expectedAmount: DecimalString) =>
      runWrite(async () => {
        await updateBill({id, expectedAmount}).unwrap();
        showToast({message: t('bills.saved')});
      }),
  };
}
