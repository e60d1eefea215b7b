import type {Queries} from '@db/repository';
import type {ImportedTableName} from '@domain/csvImport/importHistory';
import type {ExcludedRow} from '@domain/csvImport/importPlan';
import {processInBatches, type ReportProgress} from '@domain/progress';

interface RowSource<Row, PlannedRow> {
  tableName: ImportedTableName;
  rows: readonly Row[];
  isAppExport?: boolean;
  assignId(row: Row): PlannedRow;
}

/**
 * Gives each row its id, and excludes those imported before. A row that the user deleted since
 * stays deleted, unless it comes from this app's export, which restores it.
 */
export async function separateNewRows<Row, PlannedRow extends {id: string; lineNumber: number}>(
  {imports}: Queries,
  {tableName, rows, isAppExport = false, assignId}: RowSource<Row, PlannedRow>,
  reportProgress: ReportProgress,
) {
  const deletedIds = isAppExport ? new Set() : await imports.findDeletedIds(tableName);
  const newRows: PlannedRow[] = [];
  const repeatedRows: ExcludedRow[] = [];
  const repeatedIds = new Set<string>();
  await processInBatches(rows, reportProgress, async batch => {
    const plannedRows = batch.map(assignId);
    const storedIds = await imports.findStoredIds(
      tableName,
      plannedRows.map(({id}) => id),
    );
    for (const row of plannedRows) {
      if (storedIds.has(row.id) || deletedIds.has(row.id)) {
        repeatedRows.push({lineNumber: row.lineNumber, reason: 'alreadyImported'});
        repeatedIds.add(row.id);
      } else {
        newRows.push(row);
      }
    }
  });
  return {newRows, repeatedRows, repeatedIds};
}
