import {
  ARCHIVED_TABLE_NAMES,
  type EntityRows,
  type EntityTableName,
  type RowCounts,
  USER_TABLE_NAMES,
} from '@domain/backup/archivedTables';
import type {Entity, Timestamp} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {JSON_LIST} from '../sqlFragments';
import {ENTITY_TABLES} from './backupEntityTables';
import {createBackupHistoryQueries} from './backupHistoryQueries';
import {createBackupReferenceQueries} from './backupReferenceQueries';
import {createEntityQueries, selectRows} from './entityQueries';

export type RowVersion = [id: string, updatedAt: Timestamp];

/** A combined entry stays `conflict` after a backup, so its version tells whether it is in one. */
const IS_ENTRY_PENDING = `(syncState = 'pending' OR NOT EXISTS (
  SELECT 1 FROM journalVersions WHERE id = journalEntries.id AND updatedAt = journalEntries.updatedAt
))`;

/** Returns one row per table with `aggregate` of the timestamps of its pending changes. */
function buildPendingChangeSql(aggregate: 'count' | 'min'): string {
  // `syncState <> 'clean'` selects the partial index of each table.
  return USER_TABLE_NAMES.flatMap(tableName => [
    `SELECT ${aggregate}(updatedAt) AS value FROM ${tableName}
    WHERE syncState <> 'clean' AND ${tableName === 'journalEntries' ? IS_ENTRY_PENDING : 'true'}`,
    `SELECT ${aggregate}(deletedAt) FROM tombstones INDEXED BY tombstonesPendingChanges
    WHERE syncState <> 'clean' AND tableName = '${tableName}'`,
  ]).join(' UNION ALL ');
}

const ROW_COUNT_COLUMNS = ARCHIVED_TABLE_NAMES.map(
  name => `(SELECT count(*) FROM ${name}) AS ${name}`,
);

export function createBackupQueries(executor: SqlExecutor) {
  return {
    ...createBackupHistoryQueries(executor),
    ...createBackupReferenceQueries(executor),

    async countPendingChanges(): Promise<number> {
      const row = await executor.selectFirst<{changeCount: number}>(
        `SELECT sum(value) AS changeCount FROM (${buildPendingChangeSql('count')})`,
      );
      return row?.changeCount ?? 0;
    },

    async findOldestPendingTimestamp(): Promise<Timestamp | null> {
      const row = await executor.selectFirst<{oldestAt: Timestamp | null}>(
        `SELECT min(value) AS oldestAt FROM (${buildPendingChangeSql('min')})`,
      );
      return row?.oldestAt ?? null;
    },

    countRows: () =>
      executor.selectFirst(`SELECT ${ROW_COUNT_COLUMNS.join(', ')}`) as Promise<RowCounts>,

    getTableQueries: <Name extends EntityTableName>(tableName: Name) =>
      createEntityQueries<EntityRows[Name]>(executor, ENTITY_TABLES[tableName]),

    /** Returns the rows that were inserted after the row `previousId`, or from the start for null. */
    listRowsAfter: <Name extends EntityTableName>(
      tableName: Name,
      previousId: string | null,
      rowCount: number,
    ) =>
      selectRows<EntityRows[Name]>(
        executor,
        ENTITY_TABLES[tableName],
        `WHERE rowid > ifnull((SELECT rowid FROM ${tableName} WHERE id = ?), 0) ORDER BY rowid LIMIT ?`,
        [previousId, rowCount],
      ),

    /** Like `listByIds`, without the content of the rows. */
    listRowStamps: (tableName: EntityTableName, ids: readonly string[]) =>
      executor.selectAll<Entity>(
        `SELECT id, updatedAt, syncState FROM ${tableName} WHERE id IN ${JSON_LIST}`,
        [JSON.stringify(ids)],
      ),

    async listReceiptIds(): Promise<Set<string>> {
      const selectedIds = await selectColumn(executor, 'id', 'SELECT id FROM receipts');
      return new Set(selectedIds);
    },

    /** Leaves a row pending when it has been edited since `versions` were read. */
    markRowsClean: (tableName: EntityTableName, versions: readonly RowVersion[]) =>
      executor.execute(
        `UPDATE ${tableName} SET syncState = 'clean' FROM json_each(?)
        WHERE ${tableName}.id = value ->> 0 AND updatedAt = value ->> 1 AND syncState = 'pending'`,
        [JSON.stringify(versions)],
      ),
  };
}
