import {normalizeText} from '@domain/text';
import type {
  Bill,
  Category,
  ExchangeRate,
  Expense,
  JournalEntry,
  MoodEntry,
  PayWithSource,
  Receipt,
  SpendingKind,
} from '@domain/types';

import {toThousandths} from './sqlFragments';
import {defineTable} from './table';

export const expenseTable = defineTable<Expense>({
  name: 'expenses',
  columns: [
    'amount',
    'currency',
    'homeAmount',
    'homeCurrency',
    'rateUsed',
    'usdRate',
    'originalHomeCurrency',
    'originalHomeUsdRate',
    'merchant',
    'occurredAt',
    'localDate',
    'localTime',
    'categoryId',
    'kindId',
    'payWithId',
    'moodEntryId',
    'billId',
    'billDueDate',
    'journalEntryId',
    'isJournalUnlinked',
    'receiptId',
    'note',
    'source',
    'createdAt',
  ],
  booleanColumns: ['isJournalUnlinked'],
  derivedColumns: {
    homeThousandths: ({homeAmount}) => homeAmount && toThousandths(homeAmount),
    normalizedMerchant: ({merchant}) => merchant && normalizeText(merchant),
    searchText: ({merchant, note}) => normalizeText(`${merchant ?? ''} ${note ?? ''}`),
  },
});

export const categoryTable = defineTable<Category>({
  name: 'categories',
  columns: ['name', 'icon', 'color', 'isDefault', 'archived'],
  booleanColumns: ['isDefault', 'archived'],
});

export const spendingKindTable = defineTable<SpendingKind>({
  name: 'spendingKinds',
  columns: ['name', 'archived'],
  booleanColumns: ['archived'],
});

export const payWithSourceTable = defineTable<PayWithSource>({
  name: 'payWithSources',
  columns: ['name', 'normalizedName', 'type', 'archived'],
  booleanColumns: ['archived'],
});

export const moodEntryTable = defineTable<MoodEntry>({
  name: 'moodEntries',
  columns: ['date', 'mood', 'intensity', 'createdAt'],
});

export const journalEntryTable = defineTable<JournalEntry>({
  name: 'journalEntries',
  columns: ['date', 'text', 'moodEntryId'],
  derivedColumns: {searchText: ({text}) => normalizeText(text)},
});

export const billTable = defineTable<Bill>({
  name: 'bills',
  columns: [
    'name',
    'type',
    'expectedAmount',
    'currency',
    'cadence',
    'anchorDate',
    'nextDueDate',
    'reminderDaysBefore',
    'lastUsedAt',
    'active',
    'autopay',
    'categoryId',
  ],
  booleanColumns: ['active', 'autopay'],
});

export const receiptTable = defineTable<Receipt>({
  name: 'receipts',
  columns: ['imageUri', 'rawText', 'parsedMerchant', 'parsedAmount', 'parsedDate', 'confidence'],
});

export const exchangeRateTable = defineTable<ExchangeRate>({
  name: 'exchangeRates',
  columns: ['base', 'currency', 'rate', 'fetchedAt', 'manual'],
  booleanColumns: ['manual'],
});
