import type {Queries} from '@db/repository';
import type {ExpenseDetails} from '@domain/expenses/expenseInput';
import type {Services} from '@services/Services';

export async function readExpenseDetails(
  queries: Queries,
  expenseId: string,
): Promise<ExpenseDetails> {
  const expense = await queries.expenses.getById(expenseId);
  const {moodEntryId, receiptId} = expense;
  const moodEntry = moodEntryId ? await queries.moodEntries.findById(moodEntryId) : null;
  const receipt = receiptId ? await queries.receipts.findById(receiptId) : null;
  return {...expense, mood: moodEntry?.mood ?? null, receipt};
}

export function loadExpense({repository}: Services, expenseId: string): Promise<ExpenseDetails> {
  return readExpenseDetails(repository, expenseId);
}
