import {getFractionDigits} from '@data/currencies';
import {groupRows} from '@domain/groupRows';
import type {CurrencyCode, DateRange, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import type {PlannedExpense} from './importPlan';
import {extendDateRange} from './rowLists';

export interface ExpenseRowSummary {
  expenseCount: number;
  totalByCurrency: Record<CurrencyCode, DecimalString>;
  range: DateRange | null;
}

export const EMPTY_SUMMARY: ExpenseRowSummary = {expenseCount: 0, totalByCurrency: {}, range: null};

export function extendSummary(
  summary: ExpenseRowSummary,
  expenses: readonly PlannedExpense[],
): ExpenseRowSummary {
  const totalByCurrency = {...summary.totalByCurrency};
  for (const [currency, group] of groupRows(expenses, expense => expense.currency)) {
    // Every amount has the fraction digits of its currency, so its digits are its minor units.
    const minorUnits = group.reduce((sum, {amount}) => sum + BigInt(amount.replace('.', '')), 0n);
    const total = new Decimal(`${minorUnits}e-${getFractionDigits(currency)}`);
    totalByCurrency[currency] = total.plus(totalByCurrency[currency] ?? 0).toFixed();
  }
  return {
    expenseCount: summary.expenseCount + expenses.length,
    totalByCurrency,
    range: extendDateRange(summary.range, expenses),
  };
}
