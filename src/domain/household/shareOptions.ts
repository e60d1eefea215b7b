import {BUILT_IN_CATEGORIES, findBuiltInLabel} from '@data/builtInLabels';
import {getFractionDigits} from '@data/currencies';
import {getMonthRange} from '@domain/dates/calendarMonth';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {EMPTY_TOTAL} from '@domain/expenses/totals';
import {MAX_NAME_LENGTH} from '@domain/labels';
import type {Bill, CalendarMonth, Category, CurrencyCode, SpendingTotal} from '@domain/types';
import Decimal from 'decimal.js';

import type {HouseholdSelection} from './profile';
import type {SummaryLine} from './summary';

/** For a bill whose category no longer exists. */
const FALLBACK_APPEARANCE = {icon: 'shapes', color: 'slate'};
/** The `builtInId` of the payments of a deleted bill, whose name is gone. */
export const DELETED_BILL_LINE_ID = 'deletedBill';

/** A category or bill that the user can select, with the line that it would add to the file. */
export interface ShareOption {
  id: string;
  line: SummaryLine;
  unconvertedCount: number;
}

type GroupTotal = SpendingTotal & {key: string | null};

interface MonthSpending {
  categories: readonly Category[];
  bills: readonly Bill[];
  /** By category id, without bill payments. */
  categoryTotals: readonly GroupTotal[];
  /** By bill id. */
  billTotals: readonly GroupTotal[];
}

function findTotal(totals: readonly GroupTotal[], id: string): SpendingTotal | undefined {
  return totals.find(total => total.key === id);
}

/** Returns the active categories and bills, and the others that have spending. */
export function buildShareOptions(
  {categories, bills, categoryTotals, billTotals}: MonthSpending,
  homeCurrency: CurrencyCode,
): ShareOption[] {
  function buildOption(
    {id, name}: Pick<Bill, 'id' | 'name'>,
    totals: readonly GroupTotal[],
    lineFields: Omit<SummaryLine, 'name' | 'amount'>,
  ): ShareOption {
    const {total, unconvertedCount} = findTotal(totals, id) ?? EMPTY_TOTAL;
    const amount = new Decimal(total).toFixed(getFractionDigits(homeCurrency));
    const line = {...lineFields, name: name.slice(0, MAX_NAME_LENGTH), amount};
    return {id, line, unconvertedCount};
  }

  const categoryOptions = categories
    .filter(category => !category.archived || findTotal(categoryTotals, category.id))
    .map(category => {
      const {icon, color} = category;
      const builtInId = findBuiltInLabel(BUILT_IN_CATEGORIES, category)?.id ?? null;
      return buildOption(category, categoryTotals, {type: 'category', builtInId, icon, color});
    });
  const billOptions = bills
    .filter(bill => bill.active || findTotal(billTotals, bill.id))
    .map(bill => {
      const {icon, color} =
        categories.find(({id}) => id === bill.categoryId) ?? FALLBACK_APPEARANCE;
      return buildOption(bill, billTotals, {type: 'bill', builtInId: null, icon, color});
    });
  const deletedBillOptions = billTotals
    .flatMap(({key}) => key ?? [])
    .filter(id => !bills.some(bill => bill.id === id))
    .map(id =>
      buildOption({id, name: 'Deleted bill'}, billTotals, {
        type: 'bill',
        builtInId: DELETED_BILL_LINE_ID,
        ...FALLBACK_APPEARANCE,
      }),
    );
  return [...categoryOptions, ...billOptions, ...deletedBillOptions];
}

export function isOptionSelected({id, line}: ShareOption, selection: HouseholdSelection): boolean {
  return (line.type === 'bill' ? selection.billIds : selection.categoryIds).includes(id);
}

/** Returns the filter of the expenses that `option` sums in `month`. */
export function buildOptionFilter({id, line}: ShareOption, month: CalendarMonth): ExpenseFilter {
  return line.type === 'bill'
    ? {...getMonthRange(month), isBillPayment: true, billId: id}
    : {...getMonthRange(month), isBillPayment: false, categoryIds: [id]};
}
