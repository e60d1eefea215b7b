import type {FrequentPurchase} from '@domain/expenses/expenseInput';
import type {ExpenseLabelIds} from '@domain/expenses/suggestions';
import {normalizeText} from '@domain/text';

import type {SqlExecutor} from '../connection';

const HIGHEST_CODE_POINT = '\u{10ffff}';
const FREQUENT_PURCHASE_SAMPLE_SIZE = 200;

export function createMerchantQueries(executor: SqlExecutor) {
  return {
    /** Returns the merchants that start with `prefix`, most recently used first. */
    async listNamesByPrefix(prefix: string, rowCount: number): Promise<string[]> {
      const normalizedPrefix = normalizeText(prefix);
      const rows = await executor.selectAll<{merchant: string}>(
        `SELECT merchant, max(occurredAt) AS lastOccurredAt FROM expenses
        WHERE normalizedMerchant BETWEEN ? AND ?
        GROUP BY normalizedMerchant ORDER BY lastOccurredAt DESC LIMIT ?`,
        [normalizedPrefix, normalizedPrefix + HIGHEST_CODE_POINT, rowCount],
      );
      return rows.map(row => row.merchant);
    },

    /** Returns the label ids of the latest expenses at `merchant`, newest first. */
    listRecentLabelIds: (merchant: string, rowCount: number) =>
      executor.selectAll<ExpenseLabelIds>(
        `SELECT categoryId, kindId, payWithId FROM expenses
        WHERE normalizedMerchant = ? ORDER BY occurredAt DESC LIMIT ?`,
        [normalizeText(merchant), rowCount],
      ),

    /** Returns the merchant and amount pairs that recur among recent expenses, most frequent first. */
    listFrequentPurchases: (rowCount: number) =>
      executor.selectAll<FrequentPurchase>(
        `SELECT merchant, amount, currency,
          (SELECT id FROM categories WHERE id = categoryId AND NOT archived) AS categoryId,
          (SELECT id FROM spendingKinds WHERE id = kindId AND NOT archived) AS kindId,
          (SELECT id FROM payWithSources WHERE id = payWithId AND NOT archived) AS payWithId
        FROM (SELECT * FROM expenses ORDER BY localDate DESC, occurredAt DESC LIMIT ?)
        WHERE merchant IS NOT NULL AND billDueDate IS NULL
        GROUP BY normalizedMerchant, amount, currency HAVING count(*) > 1
        ORDER BY count(*) DESC, max(occurredAt) DESC LIMIT ?`,
        [FREQUENT_PURCHASE_SAMPLE_SIZE, rowCount],
      ),
  };
}
