import {AppError} from '@domain/AppError';

import type {Connection, SqlExecutor} from '../connection';
import {createInitialSchema} from './001_initialSchema';
import {insertBuiltInRows} from './002_builtInRows';

type Migration = (executor: SqlExecutor) => Promise<void>;

/** The migration at index n upgrades schema version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema, insertBuiltInRows];

/** Commits each pending migration together with its `user_version`. */
export async function applyMigrations(
  connection: Connection,
  migrations: readonly Migration[],
): Promise<void> {
  const row = await connection.selectFirst<{user_version: number}>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }
  const executor = connection.transactionExecutor;
  for (const [offset, migrate] of migrations.slice(schemaVersion).entries()) {
    await connection.runTransaction(async () => {
      await migrate(executor);
      await executor.execute(`PRAGMA user_version = ${schemaVersion + offset + 1}`);
    });
  }
}
