import {addCalendarMonths, getDayOfMonth, getWeekdayIndex} from '@domain/dates/calendarDate';
import {getMonthRange, offsetMonth, toCalendarMonth} from '@domain/dates/calendarMonth';
import {sumAmounts} from '@domain/money/statistics';
import type {
  CalendarDate,
  CalendarMonth,
  DailyTotal,
  DateRange,
  DecimalString,
} from '@domain/types';
import Decimal from 'decimal.js';

/** Returns the days of `month`, and of the current month only those up to `today`. */
export function getElapsedRange(month: CalendarMonth, today: CalendarDate): DateRange {
  const range = getMonthRange(month);
  return month === toCalendarMonth(today) ? {...range, endDate: today} : range;
}

/**
 * Returns the month before `month`, up to the same day when `month` is the current one. Returns
 * null when the journal started after its first week, because that total would be incomplete.
 */
export function findComparisonRange(
  month: CalendarMonth,
  today: CalendarDate,
  firstExpenseDate: CalendarDate,
): DateRange | null {
  const previousMonth = offsetMonth(month, -1);
  return firstExpenseDate > `${previousMonth}-07`
    ? null
    : getElapsedRange(previousMonth, addCalendarMonths(today, -1));
}

/** Returns the running total of each day from the first of the month to `endDate`. */
export function accumulateDailyTotals(
  monthTotals: readonly DailyTotal[],
  endDate: CalendarDate,
): DecimalString[] {
  const totalsByDay = new Map(monthTotals.map(({date, total}) => [getDayOfMonth(date), total]));
  let runningTotal = new Decimal(0);
  return Array.from({length: getDayOfMonth(endDate)}, (_, index) => {
    runningTotal = runningTotal.plus(totalsByDay.get(index + 1) ?? 0);
    return runningTotal.toFixed();
  });
}

/** Returns the spending without bill payments on one weekday; `weekdayIndex` is 0 for Sunday. */
export function sumWeekdaySpending(dailyTotals: readonly DailyTotal[], weekdayIndex: number) {
  const days = dailyTotals.filter(({date}) => getWeekdayIndex(date) === weekdayIndex);
  return {
    weekdayIndex,
    dates: days.map(({date}) => date),
    total: sumAmounts(days.map(({nonBillTotal}) => nonBillTotal)).toFixed(),
  };
}

/** Returns how `total` relates to `previousTotal`, and their absolute difference. */
export function compareTotals(total: DecimalString, previousTotal: DecimalString) {
  const difference = Decimal.sub(total, previousTotal);
  const direction = difference.isPositive() ? 'more' : 'less';
  return {
    relation: difference.isZero() ? 'same' : direction,
    difference: difference.abs().toFixed(),
  } as const;
}
