import {buildEntityTableStatements} from './entityTable';

export const EXPENSE_STATEMENTS = [
  // billId and journalEntryId have no foreign key: Cleanup & Repair clears those that dangle.
  ...buildEntityTableStatements(
    'expenses',
    `amount TEXT NOT NULL,
    currency TEXT NOT NULL,
    homeAmount TEXT,
    homeCurrency TEXT NOT NULL,
    homeThousandths INTEGER,
    rateUsed TEXT,
    usdRate TEXT,
    originalHomeCurrency TEXT NOT NULL,
    originalHomeUsdRate TEXT,
    occurredAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT,
    categoryId TEXT NOT NULL REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
    kindId TEXT,
    payWithId TEXT,
    moodEntryId TEXT,
    billId TEXT,
    billDueDate TEXT,
    deletedBillId TEXT,
    journalEntryId TEXT,
    isJournalUnlinked INTEGER NOT NULL,
    receiptId TEXT,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    merchant TEXT,
    normalizedMerchant TEXT,
    note TEXT,
    searchText TEXT NOT NULL`,
  ),
  // The columns after the sort key let a search or a filter skip rows without reading them.
  `CREATE INDEX expensesByDate ON expenses
    (localDate, occurredAt, id, searchText, categoryId, kindId, payWithId)`,
  `CREATE INDEX expensesForTotals ON expenses
    (localDate, categoryId, homeThousandths, billDueDate, kindId, localTime, moodEntryId)`,
  `CREATE INDEX expensesByMerchant ON expenses (normalizedMerchant, occurredAt, merchant)
    WHERE normalizedMerchant IS NOT NULL`,
  `CREATE INDEX expensesByBill ON expenses (billId, billDueDate, occurredAt, currency, amount)
    WHERE billId IS NOT NULL`,
  'CREATE INDEX expensesByDeletedBill ON expenses (deletedBillId) WHERE deletedBillId IS NOT NULL',
  'CREATE INDEX expensesByReceipt ON expenses (receiptId) WHERE receiptId IS NOT NULL',
  'CREATE INDEX expensesByHomeCurrency ON expenses (homeCurrency)',
  'CREATE INDEX expensesUnconverted ON expenses (currency) WHERE homeAmount IS NULL',

  ...buildEntityTableStatements(
    'receipts',
    `imageUri TEXT NOT NULL,
    parsedMerchant TEXT,
    parsedAmount TEXT,
    parsedDate TEXT,
    confidence REAL NOT NULL,
    rawText TEXT NOT NULL`,
  ),
];
