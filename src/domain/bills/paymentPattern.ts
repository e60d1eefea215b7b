import {countDaysBetween} from '@domain/dates/calendarDate';
import {calculateMedian} from '@domain/money/statistics';
import Decimal from 'decimal.js';

import type {BillPayment} from './billOverview';

const MIN_PATTERN_PAYMENT_COUNT = 3;

/**
 * Returns the median number of days from due date to payment, rounded towards zero and negative
 * when early. Returns null for fewer than 3 payments.
 */
export function calculateMedianDelayDays(
  payments: readonly Pick<BillPayment, 'date' | 'dueDate'>[],
): number | null {
  if (payments.length < MIN_PATTERN_PAYMENT_COUNT) {
    return null;
  }
  const delays = payments.map(({date, dueDate}) => new Decimal(countDaysBetween(dueDate, date)));
  return calculateMedian(delays).truncated().toNumber();
}
