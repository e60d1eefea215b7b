import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import {TOAST_ACTION_DURATION_MS} from '@components/organisms/Toast/ToastProvider';
import type {ExpenseDetails} from '@domain/expenses/expenseInput';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {
  useDeleteExpenseMutation,
  useRestoreExpenseMutation,
} from '@store/endpoints/expenseEndpoints';
import {retainPhoto} from '@store/retainedPhotos';
import {useTranslation} from 'react-i18next';

/** The margin covers the render that starts the toast's own timer. */
const PHOTO_RETENTION_MS = TOAST_ACTION_DURATION_MS + 1000;

/** Keeps the photo during `write` and during the Undo or Retry toast that follows it. */
async function runWithRetainedPhoto<Result>(
  {receipt}: ExpenseDetails,
  write: () => Promise<Result>,
): Promise<Result> {
  if (!receipt) {
    return write();
  }
  const releasePhoto = retainPhoto(receipt.imageUri);
  return write().finally(() => setTimeout(releasePhoto, PHOTO_RETENTION_MS));
}

/** Returns a function that asks, deletes the expense, and then offers Undo. */
export function useExpenseDeletion(onDeleted: () => void) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [deleteExpense] = useDeleteExpenseMutation();
  const [restoreExpense] = useRestoreExpenseMutation();

  function undoDeletion(expense: ExpenseDetails) {
    return runWithRetainedPhoto(expense, () => restoreExpense(expense).unwrap());
  }

  async function deleteWithUndo(expense: ExpenseDetails) {
    const deletedExpense = await runWithRetainedPhoto(expense, () =>
      deleteExpense(expense.id).unwrap(),
    );
    onDeleted();
    showToast({
      message: t('expenses.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => runWrite(() => undoDeletion(deletedExpense)),
      },
    });
  }

  return async (expense: ExpenseDetails) => {
    const isConfirmed = await requestConfirmation({
      title: t('expenses.deleteDialog.title'),
      message: t('expenses.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(() => deleteWithUndo(expense));
    }
  };
}
