import {countDaysBetween} from '@domain/dates/calendarDate';
import type {Bill, CalendarDate} from '@domain/types';

const DUE_SOON_DAY_COUNT = 7;

export const DUE_STATUSES = ['overdue', 'dueSoon', 'later', 'inactive'] as const;
export type DueStatus = (typeof DUE_STATUSES)[number];

export function getDueStatus({active, nextDueDate}: Bill, today: CalendarDate): DueStatus {
  if (!active) {
    return 'inactive';
  }
  if (nextDueDate < today) {
    return 'overdue';
  }
  return countDaysBetween(today, nextDueDate) <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'later';
}
