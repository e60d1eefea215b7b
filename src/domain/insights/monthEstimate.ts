import {getDayOfMonth} from '@domain/dates/calendarDate';
import {countDaysInMonth, toCalendarMonth} from '@domain/dates/calendarMonth';
import {sumUnconvertedCounts} from '@domain/expenses/totals';
import {sumAmounts, sumTotals} from '@domain/money/statistics';
import type {CalendarDate, DailyTotal, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {roundDerivedAmount} from './roundDerivedAmount';

const MIN_RELIABLE_DAY_COUNT = 7;

/** `estimatedTotal` is the sum of the five totals that follow it. */
export interface MonthEstimate {
  estimatedTotal: DecimalString;
  nonBillTotal: DecimalString;
  /** The remaining days at `dailyAverage`. */
  projectedTotal: DecimalString;
  paidBillTotal: DecimalString;
  dueBillTotal: DecimalString;
  /** Expenses already recorded for a later day of the month. */
  postdatedTotal: DecimalString;
  totalToDate: DecimalString;
  dailyAverage: DecimalString;
  elapsedDayCount: number;
  remainingDayCount: number;
  /** The expenses, and then the due bills, that the estimate omits for lack of an exchange rate. */
  unconvertedCount: number;
  unconvertedBillCount: number;
  isEarly: boolean;
}

/**
 * Extrapolates only the spending without bill payments, and counts `today` as elapsed.
 * `monthTotals` holds the days of the month of `today`, and `dueBills` its unpaid occurrences.
 */
export function estimateMonthEnd(
  monthTotals: readonly DailyTotal[],
  dueBills: {total: DecimalString; unconvertedBillCount: number},
  today: CalendarDate,
): MonthEstimate {
  const elapsedDayCount = getDayOfMonth(today);
  const remainingDayCount = countDaysInMonth(toCalendarMonth(today)) - elapsedDayCount;
  const elapsedDays = monthTotals.filter(({date}) => date <= today);
  const totalToDate = sumTotals(elapsedDays);
  const nonBillTotal = sumAmounts(elapsedDays.map(day => day.nonBillTotal));
  const projectedTotal = roundDerivedAmount(
    nonBillTotal.times(remainingDayCount).dividedBy(elapsedDayCount),
  );
  const postdatedTotal = sumTotals(monthTotals.filter(({date}) => date > today));
  return {
    estimatedTotal: sumAmounts([
      totalToDate,
      projectedTotal,
      dueBills.total,
      postdatedTotal,
    ]).toFixed(),
    nonBillTotal: nonBillTotal.toFixed(),
    projectedTotal,
    paidBillTotal: Decimal.sub(totalToDate, nonBillTotal).toFixed(),
    dueBillTotal: dueBills.total,
    postdatedTotal,
    totalToDate,
    dailyAverage: roundDerivedAmount(nonBillTotal.dividedBy(elapsedDayCount)),
    elapsedDayCount,
    remainingDayCount,
    unconvertedCount: sumUnconvertedCounts(monthTotals),
    unconvertedBillCount: dueBills.unconvertedBillCount,
    isEarly: elapsedDayCount < MIN_RELIABLE_DAY_COUNT,
  };
}
