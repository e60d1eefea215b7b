import {addCalendarDays} from '@domain/dates/calendarDate';
import {calculateMedian} from '@domain/money/statistics';
import {compareText} from '@domain/text';
import type {CalendarDate, DailyTotal, DateRange, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {groupByAscendingTotal} from './amountOrder';

const BASELINE_DAY_COUNT = 30;
const MIN_SPENDING_DAY_COUNT = 7;
const OVERSPEND_FACTOR = new Decimal('1.5');

type NonBillTotal = Pick<DailyTotal, 'date' | 'nonBillTotal'>;

interface SpendingDay {
  date: CalendarDate;
  /** Without bill payments. */
  total: DecimalString;
}

export interface OverspendDay extends SpendingDay {
  medianTotal: DecimalString;
  isThirtyDayHigh: boolean;
}

/** Returns `range` with the 30 days before it, which the median of its first day needs. */
export function includeBaselineDays({startDate, endDate}: DateRange): DateRange {
  return {startDate: addCalendarDays(startDate, -BASELINE_DAY_COUNT), endDate};
}

function sortSpendingDays(dailyTotals: readonly NonBillTotal[]): SpendingDay[] {
  const spendingDays = dailyTotals
    .map(({date, nonBillTotal}) => ({date, total: nonBillTotal}))
    .filter(({total}) => !new Decimal(total).isZero());
  return groupByAscendingTotal(spendingDays).flat();
}

function selectBaselineDays(sortedDays: readonly SpendingDay[], date: CalendarDate): SpendingDay[] {
  const startDate = addCalendarDays(date, -BASELINE_DAY_COUNT);
  return sortedDays.filter(day => day.date >= startDate && day.date < date);
}

function calculateMedianTotal(sortedDays: readonly SpendingDay[]): Decimal | null {
  if (sortedDays.length < MIN_SPENDING_DAY_COUNT) {
    return null;
  }
  const outerDayCount = Math.floor((sortedDays.length - 1) / 2);
  const middleDays = sortedDays.slice(outerDayCount, -outerDayCount);
  return calculateMedian(middleDays.map(({total}) => new Decimal(total)));
}

/**
 * Returns the median of the days with spending among the 30 before `date`. It is null until there
 * are MIN_SPENDING_DAY_COUNT of them, and `missingDayCount` says how many more it needs.
 */
export function calculateTypicalDay(dailyTotals: readonly NonBillTotal[], date: CalendarDate) {
  const baselineDays = selectBaselineDays(sortSpendingDays(dailyTotals), date);
  return {
    medianTotal: calculateMedianTotal(baselineDays)?.toFixed() ?? null,
    missingDayCount: Math.max(0, MIN_SPENDING_DAY_COUNT - baselineDays.length),
  };
}

/**
 * Returns the days from `startDate` on that cost more than 1.5 times their typical day, newest
 * first. `dailyTotals` must also cover the 30 days before `startDate`.
 */
export function findOverspendDays(
  dailyTotals: readonly NonBillTotal[],
  startDate: CalendarDate,
): OverspendDay[] {
  const sortedDays = sortSpendingDays(dailyTotals);
  return sortedDays
    .filter(day => day.date >= startDate)
    .flatMap(day => {
      const baselineDays = selectBaselineDays(sortedDays, day.date);
      const medianTotal = calculateMedianTotal(baselineDays);
      const total = new Decimal(day.total);
      if (!medianTotal || total.lessThanOrEqualTo(medianTotal.times(OVERSPEND_FACTOR))) {
        return [];
      }
      const isThirtyDayHigh = total.greaterThan(baselineDays.at(-1)?.total ?? 0);
      return {...day, medianTotal: medianTotal.toFixed(), isThirtyDayHigh};
    })
    .sort((first, second) => compareText(second.date, first.date));
}
