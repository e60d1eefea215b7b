import type {ExpensePage, ExpenseSummary} from '@domain/expenses/expenseList';
import {calculateSpendingTotal} from '@domain/expenses/totals';
import type {CalendarDate, SpendingTotal} from '@domain/types';

export interface ExpenseDay {
  date: CalendarDate;
  expenses: ExpenseSummary[];
  /** Set on a day whose expenses may continue on a page that has not loaded. */
  completeTotal?: SpendingTotal | null;
}

export function groupExpensesByDay(pages: readonly ExpensePage[]): ExpenseDay[] {
  const days: ExpenseDay[] = [];
  let lastDay: ExpenseDay | undefined;
  for (const expense of pages.flatMap(page => page.expenses)) {
    if (lastDay?.date !== expense.localDate) {
      lastDay = {date: expense.localDate, expenses: []};
      days.push(lastDay);
    }
    lastDay.expenses.push(expense);
  }
  if (lastDay) {
    lastDay.completeTotal = pages.at(-1)?.lastDayTotal;
  }
  return days;
}

export function getDayTotal({expenses, completeTotal}: ExpenseDay): SpendingTotal {
  return completeTotal ?? calculateSpendingTotal(expenses);
}
