import {EPOCH_TIMESTAMP, incrementTimestamp} from '@domain/entity';
import type {Entity, Expense, Timestamp} from '@domain/types';

/** Each journal sets these fields by itself, without a change of `updatedAt`. */
const DERIVED_FIELDS = new Set([
  'syncState',
  'homeAmount',
  'homeCurrency',
  'rateUsed',
  'usdRate',
  'originalHomeUsdRate',
  'journalEntryId',
]);

/** Compares the first field that differs, so that both journals select the same row. */
function breakTie<Row extends Entity>(localRow: Row, incomingRow: Row): Row {
  for (const field in incomingRow) {
    if (incomingRow[field] !== localRow[field] && !DERIVED_FIELDS.has(field)) {
      return JSON.stringify(incomingRow[field]) < JSON.stringify(localRow[field])
        ? incomingRow
        : localRow;
    }
  }
  return localRow;
}

/** Returns the newer of two versions of one row, and `localRow` when they are equal. */
export function selectNewerRow<Row extends Entity>(localRow: Row, incomingRow: Row): Row {
  if (incomingRow.updatedAt !== localRow.updatedAt) {
    return incomingRow.updatedAt > localRow.updatedAt ? incomingRow : localRow;
  }
  // Nobody has edited a row with the epoch, such as a bundled rate. This release's version stays.
  return localRow.updatedAt === EPOCH_TIMESTAMP ? localRow : breakTie(localRow, incomingRow);
}

/** Returns true when `deletedAt` is later than the last edit of `row`. On a tie the row stays. */
export function isDeletedAfterEdit(row: Entity, deletedAt: Timestamp | undefined): boolean {
  return deletedAt !== undefined && deletedAt > row.updatedAt;
}

/** Like `selectNewerRow`, but keeps a receipt that only the older version has and nobody deleted. */
export function mergeExpenseVersions(
  localExpense: Expense,
  incomingExpense: Expense,
  isReceiptDeleted: (receiptId: string) => boolean,
): Expense {
  const newerExpense = selectNewerRow(localExpense, incomingExpense);
  const receiptId = localExpense.receiptId ?? incomingExpense.receiptId;
  if (newerExpense.receiptId !== null || receiptId === null || isReceiptDeleted(receiptId)) {
    return newerExpense;
  }
  return {...newerExpense, receiptId, updatedAt: incrementTimestamp(newerExpense.updatedAt)};
}
