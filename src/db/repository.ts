import {createConnection, type SqlExecutor} from './connection';
import {applyMigrations, MIGRATIONS} from './migrations';
import {createAnalyticsQueries} from './queries/analyticsQueries';
import {createBackupQueries} from './queries/backupQueries';
import {createBillQueries} from './queries/billQueries';
import {createEntityQueries} from './queries/entityQueries';
import {createExchangeRateQueries} from './queries/exchangeRateQueries';
import {createExpenseQueries} from './queries/expenseQueries';
import {createHouseholdQueries} from './queries/householdQueries';
import {createImportQueries} from './queries/importQueries';
import {createInsightQueries} from './queries/insightQueries';
import {createJournalQueries} from './queries/journalQueries';
import {createMaintenanceQueries} from './queries/maintenanceQueries';
import {createMerchantQueries} from './queries/merchantQueries';
import {createMetadataQueries} from './queries/metadataQueries';
import {createMoodQueries} from './queries/moodQueries';
import {createReceiptQueries} from './queries/receiptQueries';
import {createRepairQueries} from './queries/repairQueries';
import {createTotalQueries} from './queries/totalQueries';
import type {OpenSqlDriver} from './SqlDriver';
import {categoryTable} from './tables/categoryTable';
import {payWithSourceTable} from './tables/payWithSourceTable';
import {spendingKindTable} from './tables/spendingKindTable';

function createQueries(executor: SqlExecutor) {
  return {
    analytics: createAnalyticsQueries(executor),
    backup: createBackupQueries(executor),
    bills: createBillQueries(executor),
    categories: createEntityQueries(executor, categoryTable),
    exchangeRates: createExchangeRateQueries(executor),
    expenses: createExpenseQueries(executor),
    household: createHouseholdQueries(executor),
    imports: createImportQueries(executor),
    insights: createInsightQueries(executor),
    journalEntries: createJournalQueries(executor),
    maintenance: createMaintenanceQueries(executor),
    merchants: createMerchantQueries(executor),
    metadata: createMetadataQueries(executor),
    moodEntries: createMoodQueries(executor),
    payWithSources: createEntityQueries(executor, payWithSourceTable),
    receipts: createReceiptQueries(executor),
    repair: createRepairQueries(executor),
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
  const transactionQueries = createQueries(connection.transactionExecutor);
  return {
    ...createQueries(connection),
    async open() {
      await connection.open();
      await applyMigrations(connection, MIGRATIONS);
    },
    close: connection.close,
    runTransaction: operation => connection.runTransaction(() => operation(transactionQueries)),
  };
}
