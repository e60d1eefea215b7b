import {createConnection, type SqlExecutor} from './connection';
import {applyMigrations, MIGRATIONS} from './migrations';
import {createBillQueries} from './queries/billQueries';
import {createEntityQueries} from './queries/entityQueries';
import {createExchangeRateQueries} from './queries/exchangeRateQueries';
import {createExpenseQueries} from './queries/expenseQueries';
import {createJournalQueries} from './queries/journalQueries';
import {createMerchantQueries} from './queries/merchantQueries';
import {createMetadataQueries} from './queries/metadataQueries';
import {createMoodQueries} from './queries/moodQueries';
import {createReceiptQueries} from './queries/receiptQueries';
import {createTotalQueries} from './queries/totalQueries';
import type {OpenSqlDriver} from './SqlDriver';
import {categoryTable} from './tables/categoryTable';
import {payWithSourceTable} from './tables/payWithSourceTable';
import {spendingKindTable} from './tables/spendingKindTable';

function createQueries(executor: SqlExecutor) {
  return {
    bills: createBillQueries(executor),
    categories: createEntityQueries(executor, categoryTable),
    exchangeRates: createExchangeRateQueries(executor),
    expenses: createExpenseQueries(executor),
    journalEntries: createJournalQueries(executor),
    merchants: createMerchantQueries(executor),
    metadata: createMetadataQueries(executor),
    moodEntries: createMoodQueries(executor),
    payWithSources: createEntityQueries(executor, payWithSourceTable),
    receipts: createReceiptQueries(executor),
    spendingKinds: createEntityQueries(executor, spendingKindTable),
    totals: createTotalQueries(executor),
  };
}

export type Queries = ReturnType<typeof createQueries>;

export interface Repository extends Queries {
  /** Opens the database and applies pending migrations. Safe to call again after a rejection. */
  open(): Promise<void>;
  close(): Promise<void>;
  /**
   * Runs `operation` atomically. It must use the `queries` that it receives: a call on the
   * repository itself waits for the transaction to end, and so never returns.
   */
  runTransaction<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result>;
}

export function createRepository(openDriver: OpenSqlDriver): Repository {
  const connection = createConnection(openDriver);
  return {
    ...createQueries(connection),
    async open() {
      await connection.open();
      await applyMigrations(connection, MIGRATIONS);
    },
    close: connection.close,
    runTransaction: operation =>
      connection.runTransaction(executor => operation(createQueries(executor))),
  };
}
