import type {Bill, CalendarDate, Expense} from '@domain/types';
import Decimal from 'decimal.js';

import {findSettledDueDate, getPreviousDueDate} from './occurrences';

/** A candidate is preselected when it is within this fraction of the expected amount. */
const MAX_RELATIVE_DIFFERENCE = 0.5;

export type PaymentCandidate = Pick<Expense, 'id' | 'amount' | 'currency' | 'localDate'>;

/**
 * Returns the `candidates` that look like payments of a new bill: for each past occurrence, the
 * one nearest to the expected amount. Other purchases at the same merchant are left out.
 */
export function selectLikelyPaymentIds(
  candidates: readonly PaymentCandidate[],
  bill: Pick<Bill, 'expectedAmount' | 'currency' | 'cadence' | 'nextDueDate'>,
): string[] {
  const schedule = {...bill, anchorDate: bill.nextDueDate};
  const maxDifference = Decimal.mul(bill.expectedAmount, MAX_RELATIVE_DIFFERENCE);
  const nearestByDueDate = new Map<CalendarDate, {id: string; difference: Decimal}>();
  for (const {id, amount, currency, localDate} of candidates) {
    const dueDate = findSettledDueDate(schedule, localDate);
    const difference = Decimal.sub(amount, bill.expectedAmount).abs();
    const limit = nearestByDueDate.get(dueDate)?.difference ?? maxDifference;
    const isComparable = currency === bill.currency && dueDate < bill.nextDueDate;
    if (isComparable && difference.lessThanOrEqualTo(limit)) {
      nearestByDueDate.set(dueDate, {id, difference});
    }
  }
  return [...nearestByDueDate.values()].map(candidate => candidate.id);
}

/** Returns the latest closed occurrence up to `today` that is not among `paidDueDates`. */
export function findUnrecordedDueDate(
  bill: Bill,
  paidDueDates: ReadonlySet<CalendarDate | null>,
  today: CalendarDate,
): CalendarDate {
  let dueDate = getPreviousDueDate(bill, bill.nextDueDate);
  while (dueDate > today || paidDueDates.has(dueDate)) {
    dueDate = getPreviousDueDate(bill, dueDate);
  }
  return dueDate;
}
