import {addCalendarDays} from '@domain/dates/calendarDate';
import {groupRows} from '@domain/groupRows';
import {memoize} from '@domain/memoize';
import type {CalendarDate, DateRange, Expense} from '@domain/types';

import {isImportedId} from './importIds';
import type {PlannedExpense} from './importPlan';
import {arePayeeKeysSimilar, toPayeeKey} from './payee';

export type StoredExpense = Pick<
  Expense,
  'id' | 'localDate' | 'amount' | 'currency' | 'merchant' | 'billId' | 'billDueDate'
>;

export interface LikelyDuplicate {
  expense: PlannedExpense;
  storedExpense: StoredExpense;
}

/** Every rule also requires the same amount and currency. */
interface DuplicateRule {
  /** The stored date minus the row's date, in order of preference. A bank posts days later. */
  dayOffsets: number[];
  acceptsAnyMerchant: boolean;
  /** False when the rule would mistake a daily fare for the one at the end of the previous file. */
  acceptsImportedExpenses: boolean;
}

const MAX_DAY_OFFSET = 4;
const TRAILING_ZEROS = /(\.\d*[1-9])0+$|\.0+$/;

/** Strictest first, so that a loose match never takes the expense of a closer one. */
export const DUPLICATE_RULES: DuplicateRule[] = [
  {dayOffsets: [0], acceptsAnyMerchant: false, acceptsImportedExpenses: true},
  {
    dayOffsets: [-1, 1, -2, 2, -3, -MAX_DAY_OFFSET],
    acceptsAnyMerchant: false,
    acceptsImportedExpenses: false,
  },
  {dayOffsets: [0, -1], acceptsAnyMerchant: true, acceptsImportedExpenses: false},
];

/** Returns the dates on which a stored expense can duplicate a row dated in `range`. */
export function getDuplicateSearchRange({startDate, endDate}: DateRange): DateRange {
  return {
    startDate: addCalendarDays(startDate, -MAX_DAY_OFFSET),
    endDate: addCalendarDays(endDate, MAX_DAY_OFFSET),
  };
}

/** `24.5` and `24.50` have the same key. */
function buildAmountKey({amount, currency}: StoredExpense | PlannedExpense): string {
  return amount.replace(TRAILING_ZEROS, '$1') + currency;
}

/** Pairs rows with stored expenses. A stored expense duplicates at most one row. */
export function createDuplicateFinder(isAppExport: boolean, knownDuplicates: LikelyDuplicate[]) {
  const storedExpensesByKey = new Map<string, StoredExpense[]>();
  const storedAmountKeys = new Set<string>();
  const pairedIds = new Set(
    knownDuplicates.flatMap(pair => [pair.expense.id, pair.storedExpense.id]),
  );
  const getPayeeKey = memoize(toPayeeKey);

  function hasCompatibleMerchant(row: PlannedExpense, stored: StoredExpense): boolean {
    return (
      row.merchant === null ||
      stored.merchant === null ||
      // A bill payment is named after its bill, as in `Rent`, and not after the payee.
      (stored.billDueDate !== null && !isImportedId(stored.id)) ||
      arePayeeKeysSimilar(getPayeeKey(row.merchant), getPayeeKey(stored.merchant))
    );
  }

  function meetsRule(row: PlannedExpense, stored: StoredExpense, rule: DuplicateRule): boolean {
    // The rows of this app's export keep their ids, so any stored expense may be from such a file.
    const mayBeImported = isAppExport || isImportedId(stored.id);
    return (
      !pairedIds.has(stored.id) &&
      (rule.acceptsImportedExpenses || !mayBeImported) &&
      (rule.acceptsAnyMerchant || hasCompatibleMerchant(row, stored))
    );
  }

  return {
    addStoredExpenses(expenses: readonly StoredExpense[]): void {
      groupRows(
        expenses,
        expense => buildAmountKey(expense) + expense.localDate,
        storedExpensesByKey,
      );
      expenses.forEach(expense => storedAmountKeys.add(buildAmountKey(expense)));
    },

    hasStoredAmount: (row: PlannedExpense) =>
      storedAmountKeys.size > 0 && storedAmountKeys.has(buildAmountKey(row)),

    /** Returns the pairs that `rule` finds among those of `rows` that have none yet. */
    pairRows(rows: readonly PlannedExpense[], rule: DuplicateRule): LikelyDuplicate[] {
      const listDates = memoize((date: CalendarDate) =>
        rule.dayOffsets.map(dayOffset => addCalendarDays(date, dayOffset)),
      );
      const duplicates: LikelyDuplicate[] = [];
      for (const expense of rows.filter(row => !pairedIds.has(row.id))) {
        const amountKey = buildAmountKey(expense);
        const storedExpense = listDates(expense.localDate)
          .flatMap(date => storedExpensesByKey.get(amountKey + date) ?? [])
          .find(stored => meetsRule(expense, stored, rule));
        if (storedExpense) {
          pairedIds.add(expense.id).add(storedExpense.id);
          duplicates.push({expense, storedExpense});
        }
      }
      return duplicates;
    },
  };
}
