import type {EntityTableName, JournalVersion, Tombstone} from '@domain/backup/archivedTables';
import type {Timestamp} from '@domain/types';

import type {SqlExecutor} from '../connection';

/** The queries on `tombstones` and `journalVersions`, which a merge uses to resolve deletions. */
export function createBackupHistoryQueries(executor: SqlExecutor) {
  return {
    listTombstones: () =>
      executor.selectAll<Tombstone>('SELECT tableName, id, deletedAt FROM tombstones'),

    /** Deletes the rows that exist, and stores a clean tombstone unless there is a later one. */
    async applyTombstones(
      tableName: EntityTableName,
      deletedAtById: ReadonlyMap<string, Timestamp>,
    ): Promise<void> {
      const pairs = JSON.stringify([...deletedAtById]);
      await executor.execute(
        `DELETE FROM ${tableName} WHERE id IN (SELECT value ->> 0 FROM json_each(?))`,
        [pairs],
      );
      await executor.execute(
        `INSERT INTO tombstones (tableName, id, deletedAt, syncState)
        SELECT ?, value ->> 0, value ->> 1, 'clean' FROM json_each(?) WHERE true
        ON CONFLICT DO UPDATE SET deletedAt = excluded.deletedAt, syncState = 'clean'
        WHERE excluded.deletedAt > deletedAt`,
        [tableName, pairs],
      );
    },

    /** Leaves a tombstone pending when its row was restored and deleted again since. */
    markTombstonesClean: (tombstones: readonly Tombstone[]) =>
      executor.execute(
        `UPDATE tombstones SET syncState = 'clean' FROM json_each(?) AS exported
        WHERE tableName = value ->> 'tableName' AND tombstones.id = value ->> 'id'
          AND deletedAt = value ->> 'deletedAt' AND syncState = 'pending'`,
        [JSON.stringify(tombstones)],
      ),

    listJournalVersions: () =>
      executor.selectAll<JournalVersion>('SELECT id, updatedAt FROM journalVersions'),

    saveJournalVersions: (versions: readonly JournalVersion[]) =>
      executor.execute(
        `INSERT OR IGNORE INTO journalVersions (id, updatedAt)
        SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each(?)`,
        [JSON.stringify(versions)],
      ),

    saveCurrentJournalVersions: () =>
      executor.execute(
        'INSERT OR IGNORE INTO journalVersions (id, updatedAt) SELECT id, updatedAt FROM journalEntries',
      ),
  };
}
