import type {MerchantExpense} from '@domain/receipts/receiptReview';
import {normalizeText} from '@domain/text';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {receiptTable} from '../tables/receiptTable';
import {createEntityQueries} from './entityQueries';

export function createReceiptQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, receiptTable),

    /** Returns the latest expenses at `merchant`, newest first. */
    listMerchantExpenses: (merchant: string, rowCount: number) =>
      executor.selectAll<MerchantExpense>(
        `SELECT categoryId, billId FROM expenses
        WHERE normalizedMerchant = ? ORDER BY occurredAt DESC LIMIT ?`,
        [normalizeText(merchant), rowCount],
      ),

    /** Leaves no tombstone, so a backup whose expense still has the receipt can restore it. */
    deleteWithoutExpense: () =>
      executor.execute(
        `DELETE FROM receipts
        WHERE NOT EXISTS (SELECT 1 FROM expenses WHERE receiptId = receipts.id)`,
      ),

    /** Returns those of `fileNames` that are the photo of no receipt. */
    filterUnreferencedPhotos(fileNames: readonly string[]): Promise<string[]> {
      return selectColumn(
        executor,
        'fileName',
        'SELECT value AS fileName FROM json_each(?) EXCEPT SELECT imageUri FROM receipts',
        [JSON.stringify(fileNames)],
      );
    },
  };
}
