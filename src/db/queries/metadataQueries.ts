import type {SqlExecutor} from '../connection';

type MetadataKey = 'journalId' | 'lastBackupAt' | 'lastRateRefreshAt';

export function createMetadataQueries(executor: SqlExecutor) {
  return {
    async findValue(key: MetadataKey): Promise<string | null> {
      const row = await executor.selectFirst<{value: string}>(
        'SELECT value FROM metadata WHERE key = ?',
        [key],
      );
      return row?.value ?? null;
    },

    saveValue: (key: MetadataKey, value: string) =>
      executor.execute('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [key, value]),
  };
}
