import {addCalendarDays} from '@domain/dates/calendarDate';
import type {CalendarDate, DateRange} from '@domain/types';

export const CONNECTION_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export const DEFAULT_CONNECTION_PERIOD: ConnectionPeriod = 'quarter';

/** Both bounds are inclusive. The night wraps past midnight. */
export const DAY_PERIODS = [
  {name: 'morning', startTime: '05:00', endTime: '11:59'},
  {name: 'afternoon', startTime: '12:00', endTime: '16:59'},
  {name: 'evening', startTime: '17:00', endTime: '20:59'},
  {name: 'night', startTime: '21:00', endTime: '04:59'},
] as const;

const PERIOD_DAY_COUNTS = {month: 30, quarter: 90, year: 365};
const MIN_DATE: CalendarDate = '0000-01-01';

export type ConnectionPeriod = (typeof CONNECTION_PERIODS)[number];
export type DayPeriodName = (typeof DAY_PERIODS)[number]['name'];

/** Returns the days of `period` that end with `today`. */
export function getPeriodRange(period: ConnectionPeriod, today: CalendarDate): DateRange {
  const startDate =
    period === 'all' ? MIN_DATE : addCalendarDays(today, 1 - PERIOD_DAY_COUNTS[period]);
  return {startDate, endDate: today};
}
