import {addCalendarDays, addCalendarMonths, countDaysBetween} from '@domain/dates/calendarDate';
import type {Bill, CalendarDate, DateRange} from '@domain/types';
import {daysInWeek, monthsInQuarter, monthsInYear} from 'date-fns/constants';

type Schedule = Pick<Bill, 'cadence' | 'anchorDate'>;
type OpenSchedule = Schedule & Pick<Bill, 'nextDueDate'>;

const MONTH_COUNTS = {monthly: 1, quarterly: monthsInQuarter, yearly: monthsInYear};
const NEARBY_INDEX_OFFSETS = [-3, -2, -1, 0, 1, 2];

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * monthsInYear + Number(date.slice(5, 7));
}

/** Index 0 is the anchor. Counting from it keeps a short month from moving later due dates. */
function getDueDateAt({cadence, anchorDate}: Schedule, index: number): CalendarDate {
  return cadence === 'weekly'
    ? addCalendarDays(anchorDate, index * daysInWeek)
    : addCalendarMonths(anchorDate, index * MONTH_COUNTS[cadence]);
}

/** Returns the index of the last occurrence that is due on or before `date`. */
function findOccurrenceIndex(schedule: Schedule, date: CalendarDate): number {
  const {cadence, anchorDate} = schedule;
  if (cadence === 'weekly') {
    return Math.floor(countDaysBetween(anchorDate, date) / daysInWeek);
  }
  const monthCount = getMonthIndex(date) - getMonthIndex(anchorDate);
  const index = Math.floor(monthCount / MONTH_COUNTS[cadence]);
  return getDueDateAt(schedule, index) > date ? index - 1 : index;
}

/** Returns the first due date after `date`. */
export function getNextDueDate(schedule: Schedule, date: CalendarDate): CalendarDate {
  return getDueDateAt(schedule, findOccurrenceIndex(schedule, date) + 1);
}

/** Returns the last due date before `date`. */
export function getPreviousDueDate(schedule: Schedule, date: CalendarDate): CalendarDate {
  return getDueDateAt(schedule, findOccurrenceIndex(schedule, addCalendarDays(date, -1)));
}

export function getDueDateOnOrAfter(schedule: Schedule, date: CalendarDate): CalendarDate {
  return getNextDueDate(schedule, addCalendarDays(date, -1));
}

/** Returns the due dates in `range` from `nextDueDate` on. The caller excludes inactive bills. */
export function listUnpaidDueDates(schedule: OpenSchedule, range: DateRange): CalendarDate[] {
  const dueDates = [];
  let dueDate =
    schedule.nextDueDate < range.startDate
      ? getDueDateOnOrAfter(schedule, range.startDate)
      : schedule.nextDueDate;
  while (dueDate <= range.endDate) {
    dueDates.push(dueDate);
    dueDate = getNextDueDate(schedule, dueDate);
  }
  return dueDates;
}

/**
 * Returns the occurrence that a payment on `paymentDate` settles: the open one when the payment is
 * later than half a cadence before it, or else the nearest past one.
 */
export function findSettledDueDate(
  schedule: OpenSchedule,
  paymentDate: CalendarDate,
): CalendarDate {
  if (paymentDate >= schedule.nextDueDate) {
    return schedule.nextDueDate;
  }
  const index = findOccurrenceIndex(schedule, paymentDate);
  const earlierDueDate = getDueDateAt(schedule, index);
  const laterDueDate = getDueDateAt(schedule, index + 1);
  const isLaterNearer =
    countDaysBetween(paymentDate, laterDueDate) < countDaysBetween(earlierDueDate, paymentDate);
  return isLaterNearer ? laterDueDate : earlierDueDate;
}

/** Returns the open occurrence and the closed ones around `dueDate`, latest first. */
export function listSettleableDueDates(
  schedule: OpenSchedule,
  dueDate: CalendarDate,
): CalendarDate[] {
  const index = findOccurrenceIndex(schedule, dueDate);
  const closedDueDates = NEARBY_INDEX_OFFSETS.map(offset =>
    getDueDateAt(schedule, index + offset),
  ).filter(date => date < schedule.nextDueDate);
  return [...new Set([schedule.nextDueDate, dueDate, ...closedDueDates])].sort().reverse();
}
