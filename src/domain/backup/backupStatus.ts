import {countDaysBetween} from '@domain/dates/calendarDate';
import type {CalendarDate, Timestamp} from '@domain/types';

import type {RowCounts} from './archivedTables';

const SUGGESTION_DELAY_DAYS = 14;

/** The edits and deletions made since the last full backup. */
interface PendingChanges {
  pendingChangeCount: number;
  oldestPendingAt: Timestamp | null;
}

export interface BackupStatus extends PendingChanges {
  lastBackupAt: Timestamp | null;
}

export interface BackupOverview extends BackupStatus {
  rowCounts: RowCounts;
}

/** Returns true once a change has been pending for 14 days. */
export function isBackupSuggested(oldestPendingDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(oldestPendingDate, today) >= SUGGESTION_DELAY_DAYS;
}
