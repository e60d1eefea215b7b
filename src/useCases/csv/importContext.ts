import {
  createImportedItems,
  type ImportedRows,
  type ItemDetails,
} from '@domain/csvImport/importedItems';
import type {ImportedTableName} from '@domain/csvImport/importHistory';
import {createEditStamp} from '@domain/entity';
import {processInBatches, type ReportProgress} from '@domain/progress';

import type {WriteContext} from '../writeContext';

export interface ImportContext extends WriteContext {
  importId: string;
}

/** Records `rows` as written by this import, so that Undo finds them. */
export async function recordImportedRows<Name extends ImportedTableName>(
  {queries, now, generateId, importId}: ImportContext,
  tableName: Name,
  rows: readonly ImportedRows[Name][],
  getDetails?: (row: ImportedRows[Name]) => ItemDetails,
): Promise<void> {
  if (rows.length > 0) {
    await queries.imports.batches.save({
      id: generateId(),
      importId,
      tableName,
      items: JSON.stringify(createImportedItems(tableName, rows, getDetails)),
      ...createEditStamp(now),
    });
  }
}

/** Drops the rows stored since the preview, which a save would overwrite. */
export async function omitStoredRows<Row extends {id: string}>(
  {queries}: ImportContext,
  tableName: ImportedTableName,
  rows: readonly Row[],
  reportProgress: ReportProgress,
): Promise<Row[]> {
  const newRows: Row[] = [];
  await processInBatches(rows, reportProgress, async batch => {
    const ids = batch.map(({id}) => id);
    const storedIds = await queries.imports.findStoredIds(tableName, ids);
    newRows.push(...batch.filter(({id}) => !storedIds.has(id)));
  });
  return newRows;
}

type TableQueries = {
  [Name in ImportedTableName]: {
    listByIds(ids: readonly string[]): Promise<ImportedRows[Name][]>;
    saveAll(rows: readonly ImportedRows[Name][]): Promise<void>;
  };
};

export function getTableQueries<Name extends ImportedTableName>(
  queries: TableQueries,
  tableName: Name,
): TableQueries[Name] {
  return queries[tableName];
}
