import type {ImportedTableName, LabelTableName} from '@domain/csvImport/importHistory';
import type {CalendarDate} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {JSON_LIST} from '../sqlFragments';
import {csvImportBatchTable} from '../tables/csvImportBatchTable';
import {csvImportTable} from '../tables/csvImportTable';
import {journalEntryTable} from '../tables/journalEntryTable';
import {moodEntryTable} from '../tables/moodEntryTable';
import {createCsvExpenseQueries} from './csvExpenseQueries';
import {createEntityQueries, selectRows} from './entityQueries';
import {createImportLinkQueries} from './importLinkQueries';

const SELECT_REFERENCED_IDS = {
  bills: 'SELECT DISTINCT billId AS id FROM expenses WHERE billId IS NOT NULL',
  categories: 'SELECT categoryId AS id FROM expenses UNION SELECT categoryId FROM bills',
  spendingKinds: 'SELECT DISTINCT kindId AS id FROM expenses WHERE kindId IS NOT NULL',
  payWithSources: 'SELECT DISTINCT payWithId AS id FROM expenses WHERE payWithId IS NOT NULL',
};

export function createImportQueries(executor: SqlExecutor) {
  async function selectIdSet(sql: string, parameters?: string[]): Promise<Set<string>> {
    const selectedIds = await selectColumn(executor, 'id', sql, parameters);
    return new Set(selectedIds);
  }

  return {
    ...createEntityQueries(executor, csvImportTable),
    ...createCsvExpenseQueries(executor),
    ...createImportLinkQueries(executor),
    batches: createEntityQueries(executor, csvImportBatchTable),

    listNewestFirst: () =>
      selectRows(executor, csvImportTable, 'ORDER BY createdAt DESC, rowid DESC'),

    listBatches: (importId: string) =>
      selectRows(executor, csvImportBatchTable, 'WHERE importId = ?', [importId]),

    /** Returns those of `ids` that `tableName` has. */
    findStoredIds: (tableName: ImportedTableName, ids: string[]) =>
      selectIdSet(`SELECT id FROM ${tableName} WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]),

    /** Returns the ids of the rows that the user deleted from imports that were not undone. */
    findDeletedIds: (tableName: ImportedTableName) =>
      selectIdSet(
        `SELECT tombstones.id FROM csvImportBatches AS batch
        CROSS JOIN json_each(batch.items) AS item
        CROSS JOIN tombstones
          ON tombstones.tableName = batch.tableName AND tombstones.id = item.value ->> 'id'
        WHERE batch.tableName = ?`,
        [tableName],
      ),

    /** Returns the ids in `tableName` that an expense or a bill refers to. */
    findReferencedIds: (tableName: LabelTableName | 'bills') =>
      selectIdSet(SELECT_REFERENCED_IDS[tableName]),

    /** Returns the mood entries of `dates`, earliest first. */
    listMoodEntries: (dates: CalendarDate[]) =>
      selectRows(executor, moodEntryTable, `WHERE date IN ${JSON_LIST} ORDER BY createdAt, id`, [
        JSON.stringify(dates),
      ]),

    listJournalEntries: (dates: CalendarDate[]) =>
      selectRows(executor, journalEntryTable, `WHERE date IN ${JSON_LIST}`, [
        JSON.stringify(dates),
      ]),
  };
}
