import {addCalendarDays, getWeekdayIndex} from '@domain/dates/calendarDate';
import {countDaysInMonth, getMonthRange, toCalendarMonth} from '@domain/dates/calendarMonth';
import type {CalendarDate, CalendarMonth} from '@domain/types';
import {daysInWeek} from 'date-fns/constants';

/** Returns the rows of the calendar. A cell outside `month` is null. */
export function buildCalendarWeeks(
  month: CalendarMonth,
  firstWeekdayIndex: number,
): (CalendarDate | null)[][] {
  const {startDate} = getMonthRange(month);
  const leadingCellCount =
    (getWeekdayIndex(startDate) - firstWeekdayIndex + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingCellCount + countDaysInMonth(month)) / daysInWeek);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: daysInWeek}, (_cell, columnIndex) => {
      const date = addCalendarDays(
        startDate,
        weekIndex * daysInWeek + columnIndex - leadingCellCount,
      );
      return toCalendarMonth(date) === month ? date : null;
    }),
  );
}
