import type {CsvImport, CsvImportBatch} from '@domain/csvImport/importHistory';
import type {HouseholdProfile} from '@domain/household/profile';
import type {StoredSummary} from '@domain/household/summary';
import type {Insight} from '@domain/insights/insight';
import type {RepairIssue} from '@domain/repair/repairIssue';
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
  Timestamp,
} from '@domain/types';

export interface EntityRows {
  expenses: Expense;
  bills: Bill;
  journalEntries: JournalEntry;
  moodEntries: MoodEntry;
  receipts: Receipt;
  categories: Category;
  spendingKinds: SpendingKind;
  payWithSources: PayWithSource;
  exchangeRates: ExchangeRate;
  householdProfiles: HouseholdProfile;
  householdSummaries: StoredSummary;
  csvImports: CsvImport;
  csvImportBatches: CsvImportBatch;
  insights: Insight;
  repairIssues: RepairIssue;
}

export type EntityTableName = keyof EntityRows;

/** Marks a deleted row, so that an older archive does not restore it. */
export interface Tombstone {
  tableName: EntityTableName;
  id: string;
  deletedAt: Timestamp;
}

/** Identifies a state of a journal entry that a journal has exported or imported. */
export type JournalVersion = Pick<JournalEntry, 'id' | 'updatedAt'>;

export interface ArchivedRows extends EntityRows {
  tombstones: Tombstone;
  journalVersions: JournalVersion;
}

export type ArchivedTableName = keyof ArchivedRows;
export type RowCounts = Record<ArchivedTableName, number>;

/** The tables whose edits and deletions count as pending changes. */
export const USER_TABLE_NAMES = [
  'expenses',
  'bills',
  'journalEntries',
  'moodEntries',
  'receipts',
  'categories',
  'spendingKinds',
  'payWithSources',
  'exchangeRates',
  'householdProfiles',
  'householdSummaries',
] as const;

/** A table precedes those that it refers to, so a merge knows which of their rows are in use. */
export const ENTITY_TABLE_NAMES = [
  ...USER_TABLE_NAMES,
  'csvImports',
  'csvImportBatches',
  'insights',
  'repairIssues',
] as const;

/** In the order of an archive. */
export const ARCHIVED_TABLE_NAMES = [
  'tombstones',
  'journalVersions',
  ...ENTITY_TABLE_NAMES,
] as const;

/** Returns a record with a new `createValue()` for each entity table. */
export function createTableRecord<Value>(createValue: () => Value): Record<EntityTableName, Value> {
  const entries = ENTITY_TABLE_NAMES.map(tableName => [tableName, createValue()]);
  return Object.fromEntries(entries);
}
