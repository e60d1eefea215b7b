import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {EntityTableName} from '@domain/backup/archivedTables';
import {EPOCH_TIMESTAMP} from '@domain/entity';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {
  buildLatestMoodSql,
  DAY_JOURNAL_ENTRY_ID,
  HAS_ORPHAN_MOOD_LINK,
  LATER_TIMESTAMP,
} from '../sqlFragments';

/** The tables whose rows a merge keeps while they are in use, with the ids that are. */
const USED_ID_SELECTS: Partial<Record<EntityTableName, string>> = {
  categories: 'SELECT categoryId FROM expenses UNION SELECT categoryId FROM bills',
  spendingKinds: 'SELECT kindId FROM expenses',
  payWithSources: 'SELECT payWithId FROM expenses',
  receipts: 'SELECT receiptId FROM expenses WHERE receiptId IS NOT NULL',
};

/**
 * The queries that keep references valid in a merge. A corrected choice of the user advances
 * `updatedAt` by 1 ms, which is the same in both journals and loses to any later edit.
 */
export function createBackupReferenceQueries(executor: SqlExecutor) {
  return {
    /** Returns those of `ids` that must stay in `tableName`, because an expense or bill uses them. */
    async filterUsedIds(tableName: EntityTableName, ids: readonly string[]): Promise<Set<string>> {
      const usedIdSelect = USED_ID_SELECTS[tableName];
      if (!usedIdSelect || ids.length === 0) {
        return new Set();
      }
      const selectedIds = await selectColumn(
        executor,
        'value',
        `SELECT value FROM json_each(?) WHERE value IN (${usedIdSelect})`,
        [JSON.stringify(ids)],
      );
      return new Set(selectedIds);
    },

    async replaceMissingCategories(): Promise<void> {
      for (const tableName of ['expenses', 'bills']) {
        await executor.execute(
          `UPDATE ${tableName} SET categoryId = ?, updatedAt = ${LATER_TIMESTAMP}
          WHERE categoryId NOT IN (SELECT id FROM categories)`,
          [OTHER_CATEGORY_ID, EPOCH_TIMESTAMP],
        );
      }
    },

    /** Links the expenses, moods and journal entry of each day, whichever journal they came from. */
    async relinkDays(): Promise<void> {
      await executor.execute(
        `UPDATE expenses
        SET moodEntryId = ${buildLatestMoodSql('id', 'localDate')}, updatedAt = ${LATER_TIMESTAMP}
        WHERE ${HAS_ORPHAN_MOOD_LINK}`,
        [EPOCH_TIMESTAMP],
      );
      await executor.execute(
        `UPDATE expenses SET journalEntryId = ${DAY_JOURNAL_ENTRY_ID}
        WHERE NOT isJournalUnlinked AND journalEntryId IS NOT ${DAY_JOURNAL_ENTRY_ID}`,
      );
      const latestMood = buildLatestMoodSql('id', 'journalEntries.date');
      await executor.execute(
        `UPDATE journalEntries SET moodEntryId = ${latestMood} WHERE moodEntryId IS NOT ${latestMood}`,
      );
    },
  };
}
