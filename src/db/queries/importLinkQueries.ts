import type {CalendarDate} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {
  buildLatestMoodSql,
  DAY_JOURNAL_ENTRY_ID,
  EDIT_STAMP,
  HAS_ORPHAN_MOOD_LINK,
  JSON_LIST,
} from '../sqlFragments';

/** Sets the links between the expenses, moods and journal entries of many days at once. */
export function createImportLinkQueries(executor: SqlExecutor) {
  async function linkLatestMoods(expenseCondition: string, dates: CalendarDate[], now: Date) {
    const parameters = [now.toISOString(), JSON.stringify(dates)];
    await executor.execute(
      `UPDATE expenses SET moodEntryId = ${buildLatestMoodSql('id', 'localDate')}, ${EDIT_STAMP}
      WHERE localDate IN ${JSON_LIST} AND ${expenseCondition}`,
      parameters,
    );
    await executor.execute(
      `UPDATE journalEntries
      SET moodEntryId = ${buildLatestMoodSql('id', 'journalEntries.date')}, ${EDIT_STAMP}
      WHERE date IN ${JSON_LIST}`,
      parameters,
    );
  }

  return {
    /** Gives the latest mood of each day to its journal entry and its expenses that have none. */
    linkAddedMoods: (dates: CalendarDate[], now: Date) =>
      linkLatestMoods('moodEntryId IS NULL', dates, now),

    /** Moves the links to deleted moods to the latest remaining mood of each day, or to none. */
    unlinkDeletedMoods: (dates: CalendarDate[], now: Date) =>
      linkLatestMoods(HAS_ORPHAN_MOOD_LINK, dates, now),

    /** Links the expenses of each day to its journal entry, or to none. It skips unlinked ones. */
    linkJournalEntries: (dates: CalendarDate[], now: Date) =>
      executor.execute(
        `UPDATE expenses SET journalEntryId = ${DAY_JOURNAL_ENTRY_ID}, ${EDIT_STAMP}
        WHERE localDate IN ${JSON_LIST} AND NOT isJournalUnlinked
          AND journalEntryId IS NOT ${DAY_JOURNAL_ENTRY_ID}`,
        [now.toISOString(), JSON.stringify(dates)],
      ),
  };
}
