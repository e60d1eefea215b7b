import type {ExpenseCursor, ExpenseFilter, ExpensePage} from '@domain/expenses/expenseList';
import type {SpendingTotal} from '@domain/types';
import type {Services} from '@services/Services';

const PAGE_ROW_COUNT = 30;

interface ExpensePageRequest {
  filter: ExpenseFilter;
  cursor: ExpenseCursor | null;
}

export async function listExpenses(
  {repository}: Services,
  {filter, cursor}: ExpensePageRequest,
): Promise<ExpensePage> {
  const expenses = await repository.expenses.listPage(filter, cursor, PAGE_ROW_COUNT);
  const lastExpense = expenses[PAGE_ROW_COUNT - 1];
  if (!lastExpense) {
    return {expenses, nextCursor: null, lastDayTotal: null};
  }
  const {localDate, occurredAt, id} = lastExpense;
  return {
    expenses,
    nextCursor: {localDate, occurredAt, id},
    lastDayTotal: await repository.totals.sumMatching({
      ...filter,
      startDate: localDate,
      endDate: localDate,
    }),
  };
}

export function sumExpenses({repository}: Services, filter: ExpenseFilter): Promise<SpendingTotal> {
  return repository.totals.sumMatching(filter);
}
