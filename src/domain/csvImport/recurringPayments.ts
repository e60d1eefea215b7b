import type {BillInput} from '@domain/bills/buildBill';
import {getDueDateOnOrAfter, getNextDueDate} from '@domain/bills/occurrences';
import {countDaysBetween} from '@domain/dates/calendarDate';
import {groupRows} from '@domain/groupRows';
import {type Cadence, CADENCES, type CalendarDate} from '@domain/types';
import Decimal from 'decimal.js';

import type {PlannedExpense} from './importPlan';
import {truncateName} from './labelMatches';
import {getPayeeName, removeReferenceNumbers} from './payee';
import {compareRowDates} from './rowLists';

/** Payments to one payee at a regular cadence, which the preview offers as a bill. */
export interface RecurringPayment {
  /** The id of the latest payment. */
  key: string;
  bill: Omit<BillInput, 'id'> & {active: boolean};
  /** Oldest first. */
  payments: PlannedExpense[];
  /** True when the file names the bill, or the payee gets nothing but a fixed amount, monthly at most. */
  isLikelyBill: boolean;
}

interface ReferenceDates {
  today: CalendarDate;
  fileEndDate: CalendarDate;
}

export const CADENCE_PATTERNS = {
  // A weekly amount must be fixed, which excludes regular purchases such as groceries.
  weekly: {dayCount: 7, toleranceDays: 1, minFixedCount: 4, minVaryingCount: Infinity},
  monthly: {dayCount: 30, toleranceDays: 4, minFixedCount: 2, minVaryingCount: 3},
  quarterly: {dayCount: 91, toleranceDays: 6, minFixedCount: 3, minVaryingCount: 3},
  yearly: {dayCount: 365, toleranceDays: 5, minFixedCount: 2, minVaryingCount: 3},
} satisfies Record<Cadence, object>;

/** The share of intervals that must match the cadence. The rest may be missed or late payments. */
const MIN_REGULAR_SHARE = 0.75;
const MAX_AMOUNT_RATIO = 3;
const MIN_LIKELY_PAYMENT_COUNT = 3;
/** A payee not paid for this many days beyond one cadence is offered as a paused bill. */
const MAX_DAYS_UNPAID = 60;
const SUBSCRIPTION_NAME =
  /\b(subscri|suscrip|member|premium|stream|music|gym|fitness|netflix|spotify|disney|hbo|hulu|prime|youtube|icloud|dropbox|adobe|audible|patreon)/i;

/** A fixed amount may have changed in price, so it equals its predecessor in most payments. */
function hasFixedAmount(payments: readonly PlannedExpense[]): boolean {
  const repeats = payments.filter(({amount}, index) => amount === payments[index - 1]?.amount);
  return repeats.length >= (payments.length - 1) * MIN_REGULAR_SHARE;
}

function hasSimilarAmounts(payments: readonly PlannedExpense[]): boolean {
  const amounts = payments.map(({amount}) => amount);
  return Decimal.min(...amounts)
    .times(MAX_AMOUNT_RATIO)
    .greaterThanOrEqualTo(Decimal.max(...amounts));
}

function findCadence(payments: readonly PlannedExpense[]): Cadence | undefined {
  const dates = payments.map(({localDate}) => localDate);
  const intervals = dates
    .slice(1)
    .map((date, index) => countDaysBetween(dates[index] ?? date, date));
  const isFixed = hasFixedAmount(payments);
  return CADENCES.find(cadence => {
    const {dayCount, toleranceDays, minFixedCount, minVaryingCount} = CADENCE_PATTERNS[cadence];
    const isRegular = (interval: number) => Math.abs(interval - dayCount) <= toleranceDays;
    return (
      payments.length >= (isFixed ? minFixedCount : minVaryingCount) &&
      intervals.filter(isRegular).length >= intervals.length * MIN_REGULAR_SHARE &&
      hasSimilarAmounts(payments)
    );
  });
}

function describeSeries(
  payments: PlannedExpense[],
  {today, fileEndDate}: ReferenceDates,
): RecurringPayment | null {
  const cadence = findCadence(payments);
  const latest = payments[payments.length - 1];
  if (!cadence || !latest) {
    return null;
  }
  const {dayCount} = CADENCE_PATTERNS[cadence];
  const schedule = {cadence, anchorDate: latest.localDate};
  const name = truncateName(latest.billName ?? removeReferenceNumbers(getPayeeName(latest)));
  return {
    key: latest.id,
    payments,
    isLikelyBill:
      latest.billName !== null ||
      (cadence !== 'weekly' &&
        payments.length >= MIN_LIKELY_PAYMENT_COUNT &&
        hasFixedAmount(payments)),
    bill: {
      name,
      type: SUBSCRIPTION_NAME.test(`${name} ${latest.categoryName}`) ? 'subscription' : 'bill',
      expectedAmount: latest.amount,
      currency: latest.currency,
      cadence,
      // An occurrence between the end of the file and today is not known to be unpaid.
      nextDueDate:
        latest.localDate < today
          ? getDueDateOnOrAfter(schedule, today)
          : getNextDueDate(schedule, latest.localDate),
      active:
        countDaysBetween(latest.localDate, fileEndDate) < 2 * dayCount &&
        countDaysBetween(latest.localDate, today) <= dayCount + MAX_DAYS_UNPAID,
    },
  };
}

/**
 * Finds the recurring payments among `payeeRows`, the rows of one payee: all of them, or else those
 * of one amount, as with a membership of a shop that the user also buys from.
 */
export function findRecurringPayments(
  payeeRows: readonly PlannedExpense[],
  referenceDates: ReferenceDates,
): RecurringPayment[] {
  const rows = [...payeeRows].sort(compareRowDates);
  const wholeSeries = describeSeries(rows, referenceDates);
  if (wholeSeries) {
    return [wholeSeries];
  }
  return [...groupRows(rows, row => row.amount).values()]
    .filter(payments => payments.length >= MIN_LIKELY_PAYMENT_COUNT)
    .flatMap(payments => describeSeries(payments, referenceDates) ?? [])
    .map(series => ({...series, isLikelyBill: false}));
}
