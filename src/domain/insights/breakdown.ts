import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {calculateShare, findLargestTotal, sumTotals} from '@domain/money/statistics';
import {type DecimalString, MOODS} from '@domain/types';
import Decimal from 'decimal.js';

export const BREAKDOWN_GROUPS = ['category', 'mood', 'kind'] as const;
/** The first key of the mood and kind breakdowns, so rent is not attributed to its day's mood. */
export const BILL_PAYMENTS_KEY = 'billPayments';

export type BreakdownGroup = (typeof BREAKDOWN_GROUPS)[number];

/** A null `key` holds the expenses that have no value for the group. */
export interface GroupTotal<Key = string | null> {
  key: Key;
  total: DecimalString;
}

/** The spending of `dayCount` days, by group. */
export interface DayBreakdown {
  groupTotals: readonly GroupTotal[];
  dayCount: number;
}

/** Returns the filter that matches the expenses whose value of `group` is one of `keys`. */
export function buildGroupFilter(group: BreakdownGroup, keys: (string | null)[]): ExpenseFilter {
  if (keys.includes(BILL_PAYMENTS_KEY)) {
    return {isBillPayment: true};
  }
  switch (group) {
    case 'category':
      return {categoryIds: keys.filter(key => key !== null)};
    case 'mood':
      return {isBillPayment: false, moods: [...MOODS, null].filter(mood => keys.includes(mood))};
    case 'kind':
      return {isBillPayment: false, kindIds: keys};
  }
}

/** Returns the key of the group that holds more than half of `whole`, or null. */
export function findMajorityKey<Key>(
  groupTotals: readonly GroupTotal<Key>[],
  whole: Decimal.Value,
): Key | null {
  const largest = findLargestTotal(groupTotals);
  return largest && calculateShare(largest.total, whole) > 0.5 ? largest.key : null;
}

/** Returns the key that accounts for more than half of the difference in daily average, or null. */
export function findDifferenceKey(higher: DayBreakdown, lower: DayBreakdown): string | null {
  const subtractAverages = (higherTotal: DecimalString, lowerTotal: DecimalString) =>
    Decimal.div(higherTotal, higher.dayCount).minus(Decimal.div(lowerTotal, lower.dayCount));
  const lowerTotals = new Map(lower.groupTotals.map(({key, total}) => [key, total]));
  const differences = higher.groupTotals.map(({key, total}) => ({
    key,
    total: subtractAverages(total, lowerTotals.get(key) ?? '0').toFixed(),
  }));
  return findMajorityKey(
    differences,
    subtractAverages(sumTotals(higher.groupTotals), sumTotals(lower.groupTotals)),
  );
}
