import {sumAmounts} from '@domain/money/statistics';
import type {Expense, SpendingTotal} from '@domain/types';

export const EMPTY_TOTAL: SpendingTotal = {total: '0', expenseCount: 0, unconvertedCount: 0};

/** Sums the home amounts of `expenses`, and counts those that have none instead of adding them. */
export function calculateSpendingTotal(
  expenses: readonly Pick<Expense, 'homeAmount'>[],
): SpendingTotal {
  const homeAmounts = expenses.flatMap(expense => expense.homeAmount ?? []);
  return {
    total: sumAmounts(homeAmounts).toFixed(),
    expenseCount: expenses.length,
    unconvertedCount: expenses.length - homeAmounts.length,
  };
}

export function sumUnconvertedCounts(items: readonly {unconvertedCount: number}[]): number {
  return items.reduce((sum, {unconvertedCount}) => sum + unconvertedCount, 0);
}
