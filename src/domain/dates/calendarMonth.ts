import type {CalendarDate, CalendarMonth, DateRange} from '@domain/types';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';

import {addCalendarMonths, toLocalInstant} from './calendarDate';

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function offsetMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(addCalendarMonths(`${month}-01`, monthCount));
}

export function countDaysInMonth(month: CalendarMonth): number {
  return getDaysInMonth(toLocalInstant(`${month}-01`));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return {startDate: `${month}-01`, endDate: `${month}-${countDaysInMonth(month)}`};
}
