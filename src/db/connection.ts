import {Mutex} from 'async-mutex';

import type {OpenSqlDriver, SqlDriver, SqlValue} from './SqlDriver';

export interface SqlExecutor {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  selectFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
}

export interface Connection extends SqlExecutor {
  /** Safe to call again after a rejection. */
  open(): Promise<void>;
  close(): Promise<void>;
  /** Bypasses the mutex, so it must be used inside `runTransaction` and nowhere else. */
  transactionExecutor: SqlExecutor;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit that was acknowledged must survive a power loss.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  // On Android, SQLite may find no writable directory for sort files and statement journals.
  'PRAGMA temp_store = MEMORY',
  // 16 MB of pages, which holds the indexes that a large import writes to.
  'PRAGMA cache_size = -16000',
  // Deleted journal text must not remain in free pages.
  'PRAGMA secure_delete = ON',
];

function createExecutor(execute: SqlDriver['execute']): SqlExecutor {
  function selectAll<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    return execute(sql, parameters) as Promise<Row[]>;
  }
  return {
    selectAll,
    async selectFirst<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const rows = await selectAll<Row>(sql, parameters);
      return rows[0] ?? null;
    },
    async execute(sql, parameters) {
      await selectAll(sql, parameters);
    },
  };
}

/**
 * Serializes statements and transactions, because a statement sent to the driver joins whichever
 * transaction is open. Inside `runTransaction`, use only `transactionExecutor`.
 */
export function createConnection(openDriver: OpenSqlDriver): Connection {
  const mutex = new Mutex();
  let driver: SqlDriver | null = null;

  const executeOnDriver: SqlDriver['execute'] = (sql, parameters) =>
    driver?.execute(sql, parameters) ?? Promise.reject(new Error('The connection is not open'));
  const transactionExecutor = createExecutor(executeOnDriver);

  async function openAndConfigure() {
    driver ??= await openDriver();
    for (const pragma of CONNECTION_PRAGMAS) {
      await driver.execute(pragma, []);
    }
  }

  async function closeDriver() {
    await driver?.close();
    driver = null;
  }

  const commitOrRollBack: Connection['runTransaction'] = async operation => {
    await transactionExecutor.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation();
      await transactionExecutor.execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK rejects when SQLite has already rolled back, as it does after SQLITE_FULL.
      await transactionExecutor.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  };

  return {
    ...createExecutor((sql, parameters) =>
      mutex.runExclusive(() => executeOnDriver(sql, parameters)),
    ),
    transactionExecutor,
    open: () => mutex.runExclusive(openAndConfigure),
    close: () => mutex.runExclusive(closeDriver),
    runTransaction: operation => mutex.runExclusive(() => commitOrRollBack(operation)),
  };
}
