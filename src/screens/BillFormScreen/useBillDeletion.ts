import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useDeleteBillMutation, useRestoreBillMutation} from '@store/endpoints/billEndpoints';
import {useTranslation} from 'react-i18next';

/** Returns a function that asks, deletes the bill, and then offers Undo. */
export function useBillDeletion(onDeleted: () => void) {
  const {t} = useTranslation();
  const [deleteBill] = useDeleteBillMutation();
  const [restoreBill] = useRestoreBillMutation();
  const requestConfirmation = useConfirmation();
  const runWrite = useWriteRunner();
  const showToast = useToast();

  async function deleteWithUndo(billId: string) {
    const deletedBill = await deleteBill(billId).unwrap();
    const undoDeletion = () => runWrite(() => restoreBill(deletedBill).unwrap());
    onDeleted();
    showToast({
      message: t('bills.deleted'),
      action: {label: t('common.undo'), onPress: undoDeletion},
    });
  }

  return async (billId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('bills.deleteDialog.title'),
      message: t('bills.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(() => deleteWithUndo(billId));
    }
  };
}
