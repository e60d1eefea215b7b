import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {
  useDeleteExpenseMutation,
  useRestoreExpenseMutation,
} from '@store/endpoints/expenseEndpoints';
import {useTranslation} from 'react-i18next';

/** Returns a function that asks, deletes the expense, and then offers Undo. */
export function useExpenseDeletion(onDeleted: () => void) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [deleteExpense] = useDeleteExpenseMutation();
  const [restoreExpense] = useRestoreExpenseMutation();

  async function deleteWithUndo(expenseId: string) {
    const deletedExpense = await deleteExpense(expenseId).unwrap();
    onDeleted();
    showToast({
      message: t('expenses.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => runWrite(() => restoreExpense(deletedExpense).unwrap()),
      },
    });
  }

  return async (expenseId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('expenses.deleteDialog.title'),
      message: t('expenses.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(() => deleteWithUndo(expenseId));
    }
  };
}
