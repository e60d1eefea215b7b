import {TOAST_ACTION_DURATION_MS} from '@components/organisms/Toast';
import type {ExpenseDetails} from '@domain/expenses/expenseInput';
import {useUndoableWrite} from '@hooks/useUndoableWrite';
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
  const runUndoableWrite = useUndoableWrite();
  const [deleteExpense] = useDeleteExpenseMutation();
  const [restoreExpense] = useRestoreExpenseMutation();

  return (expense: ExpenseDetails) =>
    runUndoableWrite({
      confirmation: {
        title: t('expenses.deleteDialog.title'),
        message: t('expenses.deleteDialog.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      write: () => runWithRetainedPhoto(expense, () => deleteExpense(expense.id).unwrap()),
      onWritten: onDeleted,
      message: t('expenses.deleted'),
      undo: deletedExpense =>
        runWithRetainedPhoto(deletedExpense, () => restoreExpense(deletedExpense).unwrap()),
    });
}
