import type {EntityRows, EntityTableName} from '@domain/backup/archivedTables';
import {isDeletedAfterEdit, mergeExpenseVersions, selectNewerRow} from '@domain/backup/rowVersions';
import {createLaterTimestamp} from '@domain/entity';
import type {Entity, Expense, Receipt} from '@domain/types';

import {type MergeContext, saveMergedRows} from './mergeContext';

const listIds = (rows: readonly Entity[]) => rows.map(row => row.id);

/** Returns the `deletedRows` to restore: all with `shouldRestoreDeleted`, or else those in use. */
async function selectRestoredRows<Row extends Entity>(
  {queries, now, shouldRestoreDeleted, localTombstones, countsByTable}: MergeContext,
  tableName: EntityTableName,
  deletedRows: Row[],
): Promise<Row[]> {
  const usedIds = await queries.backup.filterUsedIds(tableName, listIds(deletedRows));
  countsByTable[tableName].deletedLocally += deletedRows.length - usedIds.size;
  if (!shouldRestoreDeleted) {
    return deletedRows.filter(row => usedIds.has(row.id));
  }
  // A restored row is an edit after its deletion, so importing its tombstone does not delete it.
  return deletedRows.map(row => ({
    ...row,
    updatedAt: createLaterTimestamp(now, localTombstones[tableName].get(row.id)),
    syncState: 'pending',
  }));
}

/** `mergeVersions` returns its first argument, the local row, to leave that row as it is. */
export async function mergeTableRows<Name extends EntityTableName>(
  context: MergeContext,
  tableName: Name,
  incomingRows: EntityRows[Name][],
  mergeVersions = selectNewerRow<EntityRows[Name]>,
): Promise<void> {
  const table = context.queries.backup.getTableQueries(tableName);
  const localRows = await table.listByIds(listIds(incomingRows));
  const localRowById = new Map(localRows.map(row => [row.id, row]));
  const deletedAtById = context.localTombstones[tableName];
  const addedRows: EntityRows[Name][] = [];
  const updatedRows: EntityRows[Name][] = [];
  const deletedRows: EntityRows[Name][] = [];

  for (const incomingRow of incomingRows) {
    const localRow = localRowById.get(incomingRow.id);
    if (localRow) {
      const mergedRow = mergeVersions(localRow, incomingRow);
      if (mergedRow !== localRow) {
        updatedRows.push(mergedRow);
      }
    } else if (isDeletedAfterEdit(incomingRow, deletedAtById.get(incomingRow.id))) {
      deletedRows.push(incomingRow);
    } else {
      addedRows.push(incomingRow);
    }
  }

  const restoredRows = await selectRestoredRows(context, tableName, deletedRows);
  await saveMergedRows(context, tableName, [...addedRows, ...restoredRows, ...updatedRows]);
  context.countsByTable[tableName].added += addedRows.length + restoredRows.length;
  context.countsByTable[tableName].updated += updatedRows.length;
}

export function mergeExpenses(context: MergeContext, expenses: Expense[]): Promise<void> {
  const {incomingTombstones, localTombstones, shouldRestoreDeleted} = context;
  const isReceiptDeleted = (id: string) =>
    incomingTombstones.receipts.has(id) ||
    (localTombstones.receipts.has(id) && !shouldRestoreDeleted);
  return mergeTableRows(context, 'expenses', expenses, (localExpense, incomingExpense) =>
    mergeExpenseVersions(localExpense, incomingExpense, isReceiptDeleted),
  );
}

/** A receipt exists only with its expense, so it is restored only through that expense. */
export async function mergeReceipts(context: MergeContext, receipts: Receipt[]): Promise<void> {
  const {queries, localTombstones, countsByTable} = context;
  const usedIds = await queries.backup.filterUsedIds('receipts', listIds(receipts));
  const deletedReceipts = receipts.filter(
    ({id}) => !usedIds.has(id) && localTombstones.receipts.has(id),
  );
  countsByTable.receipts.deletedLocally += deletedReceipts.length;
  await mergeTableRows(
    context,
    'receipts',
    receipts.filter(({id}) => usedIds.has(id)),
  );
}

/** Applies the archive's tombstones, except to rows that were edited later or are in use. */
export async function applyIncomingDeletions(
  {queries, incomingTombstones, countsByTable}: MergeContext,
  tableName: EntityTableName,
): Promise<void> {
  const deletedAtById = new Map(incomingTombstones[tableName]);
  const localRows = await queries.backup.listRowStamps(tableName, [...deletedAtById.keys()]);
  const usedIds = await queries.backup.filterUsedIds(tableName, listIds(localRows));
  for (const row of localRows) {
    if (isDeletedAfterEdit(row, deletedAtById.get(row.id)) && !usedIds.has(row.id)) {
      countsByTable[tableName].removed += 1;
    } else {
      deletedAtById.delete(row.id);
    }
  }
  await queries.backup.applyTombstones(tableName, deletedAtById);
}
