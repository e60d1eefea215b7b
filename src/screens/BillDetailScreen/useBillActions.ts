import {useToast} from '@components/organisms/Toast';
import type {Bill, DecimalString} from '@domain/types';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useFormatter} from '@i18n/FormatterProvider';
import {
  useSkipOccurrenceMutation,
  useUndoSkipOccurrenceMutation,
  useUpdateBillMutation,
} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

/** The one-tap writes of the bill detail screen. */
export function useBillActions({id, nextDueDate}: Bill) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  const runUndoableWrite = useUndoableWrite();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [skipOccurrence] = useSkipOccurrenceMutation();
  const [undoSkipOccurrence] = useUndoSkipOccurrenceMutation();
  const [updateBill] = useUpdateBillMutation();

  const occurrence = {billId: id, dueDate: nextDueDate};

  return {
    requestSkip: () =>
      runUndoableWrite({
        confirmation: {
          title: t('bills.skip.title', {date: formatRecentDate(nextDueDate, 'dayMonth')}),
          message: t('bills.skip.message'),
          confirmLabel: t('bills.skip.confirm'),
        },
        write: () => skipOccurrence(occurrence).unwrap(),
        message: t('bills.skip.done'),
        undo: () => undoSkipOccurrence(occurrence).unwrap(),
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
