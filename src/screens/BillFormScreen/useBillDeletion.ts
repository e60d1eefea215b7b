import {useUndoableWrite} from '@hooks/useUndoableWrite';
import {useDeleteBillMutation, useRestoreBillMutation} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

/** Returns a function that asks, deletes the bill, and then offers Undo. */
export function useBillDeletion(onDeleted: () => void) {
  const {t} = useTranslation();
  const [deleteBill] = useDeleteBillMutation();
  const [restoreBill] = useRestoreBillMutation();
  const runUndoableWrite = useUndoableWrite();

  return (billId: string) =>
    runUndoableWrite({
      confirmation: {
        title: t('bills.deleteDialog.title'),
        message: t('bills.deleteDialog.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      write: () => deleteBill(billId).unwrap(),
      onWritten: onDeleted,
      message: t('bills.deleted'),
      undo: deletedBill => restoreBill(deletedBill).unwrap(),
    });
}
