import type {PendingChanges} from '@domain/backup/backupStatus';

import type {SqlExecutor} from '../connection';

const EDITED_TABLE_NAMES = [
  'categories',
  'spendingKinds',
  'payWithSources',
  'exchangeRates',
  'bills',
  'moodEntries',
  'journalEntries',
  'receipts',
  'expenses',
];

const PENDING_CHANGE_SELECTS = [
  "SELECT count(*) AS rowCount, min(deletedAt) AS oldestAt FROM tombstones WHERE syncState = 'pending'",
  ...EDITED_TABLE_NAMES.map(
    tableName => `SELECT count(*), min(updatedAt) FROM ${tableName} WHERE syncState = 'pending'`,
  ),
];

export function createBackupQueries(executor: SqlExecutor) {
  return {
    async getPendingChanges(): Promise<PendingChanges> {
      const row = await executor.selectFirst<PendingChanges>(
        `SELECT sum(rowCount) AS pendingChangeCount, min(oldestAt) AS oldestPendingAt
        FROM (${PENDING_CHANGE_SELECTS.join(' UNION ALL ')})`,
      );
      return row ?? {pendingChangeCount: 0, oldestPendingAt: null};
    },
  };
}
