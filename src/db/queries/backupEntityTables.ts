import type {EntityRows, EntityTableName} from '@domain/backup/archivedTables';

import {billTable} from '../tables/billTable';
import {categoryTable} from '../tables/categoryTable';
import {csvImportBatchTable} from '../tables/csvImportBatchTable';
import {csvImportTable} from '../tables/csvImportTable';
import type {Table} from '../tables/defineTable';
import {exchangeRateTable} from '../tables/exchangeRateTable';
import {expenseTable} from '../tables/expenseTable';
import {householdProfileTable} from '../tables/householdProfileTable';
import {householdSummaryTable} from '../tables/householdSummaryTable';
import {insightTable} from '../tables/insightTable';
import {journalEntryTable} from '../tables/journalEntryTable';
import {moodEntryTable} from '../tables/moodEntryTable';
import {payWithSourceTable} from '../tables/payWithSourceTable';
import {receiptTable} from '../tables/receiptTable';
import {repairIssueTable} from '../tables/repairIssueTable';
import {spendingKindTable} from '../tables/spendingKindTable';

export const ENTITY_TABLES: {[Name in EntityTableName]: Table<EntityRows[Name]>} = {
  expenses: expenseTable,
  bills: billTable,
  journalEntries: journalEntryTable,
  moodEntries: moodEntryTable,
  receipts: receiptTable,
  categories: categoryTable,
  spendingKinds: spendingKindTable,
  payWithSources: payWithSourceTable,
  exchangeRates: exchangeRateTable,
  householdProfiles: householdProfileTable,
  householdSummaries: householdSummaryTable,
  csvImports: csvImportTable,
  csvImportBatches: csvImportBatchTable,
  insights: insightTable,
  repairIssues: repairIssueTable,
};
