import type {CalendarDate, TimeOfDay} from '@domain/types';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {daysInWeek, millisecondsInDay} from 'date-fns/constants';
import {isExists} from 'date-fns/isExists';

const CALENDAR_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
/** No daylight saving change skips noon, so it stands for a day with no known time. */
const NOON: TimeOfDay = '12:00';

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** `monthNumber` is 1 for January. */
export function buildCalendarDate(year: number, monthNumber: number, day: number): CalendarDate {
  return `${padNumber(year, 4)}-${padNumber(monthNumber)}-${padNumber(day)}`;
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return buildCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** Returns the instant of `date` at `time` in the device's time zone; noon when `time` is null. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay | null = null): Date {
  const timeOfDay = time ?? NOON;
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    getDayOfMonth(date),
    Number(timeOfDay.slice(0, 2)),
    Number(timeOfDay.slice(3, 5)),
  );
}

/** Returns true when `text` is `YYYY-MM-DD` and that day exists. */
export function isCalendarDate(text: string): boolean {
  const match = CALENDAR_DATE_PATTERN.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(date), monthCount));
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the seven weekday indexes in the order of a week that starts on `firstWeekdayIndex`. */
export function listWeekdayIndexes(firstWeekdayIndex: number): number[] {
  return Array.from({length: daysInWeek}, (_, offset) => (firstWeekdayIndex + offset) % daysInWeek);
}
