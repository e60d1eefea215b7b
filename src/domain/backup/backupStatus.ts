import {countDaysBetween, toCalendarDate} from '@domain/dates/calendarDate';
import type {CalendarDate, Timestamp} from '@domain/types';

const SUGGESTION_DELAY_DAYS = 14;

/** The edits and deletions made since the last full backup. */
export interface PendingChanges {
  pendingChangeCount: number;
  oldestPendingAt: Timestamp | null;
}

export interface BackupStatus extends PendingChanges {
  lastBackupAt: Timestamp | null;
}

/** Returns true once a change has been pending for 14 days. */
export function isBackupSuggested({oldestPendingAt}: PendingChanges, today: CalendarDate): boolean {
  return (
    oldestPendingAt !== null &&
    countDaysBetween(toCalendarDate(new Date(oldestPendingAt)), today) >= SUGGESTION_DELAY_DAYS
  );
}
