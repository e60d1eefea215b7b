import type {
  Bill,
  Category,
  Expense,
  JournalEntry,
  MoodEntry,
  PayWithSource,
  SpendingKind,
} from '@domain/types';

import {createChecksumCalculator} from './checksum';
import type {ImportedTableName} from './importHistory';
import {isImportedId} from './importIds';

export interface ImportedRows {
  expenses: Expense;
  moodEntries: MoodEntry;
  journalEntries: JournalEntry;
  bills: Bill;
  categories: Category;
  spendingKinds: SpendingKind;
  payWithSources: PayWithSource;
}

/** What Undo needs to know about a row that an import wrote. */
export interface ImportedItem {
  id: string;
  /** Covers the editable fields. `updatedAt` cannot serve, because automatic links change it too. */
  checksum: string;
  /** Of an expense: the mood entry that the import gave it. */
  moodEntryId?: string | null;
  /** Of a journal entry that existed before: where its former text is in the merged text. */
  previousText?: {startIndex: number; endIndex: number};
}

export type ItemDetails = Omit<ImportedItem, 'id' | 'checksum'>;

const EDITABLE_FIELDS: {[Name in ImportedTableName]: (keyof ImportedRows[Name])[]} = {
  expenses: [
    'amount',
    'currency',
    'localDate',
    'localTime',
    'merchant',
    'note',
    'categoryId',
    'kindId',
    'payWithId',
    'billDueDate',
    'receiptId',
    'isJournalUnlinked',
  ],
  moodEntries: ['mood', 'intensity'],
  journalEntries: ['text'],
  bills: [
    'name',
    'type',
    'expectedAmount',
    'currency',
    'cadence',
    'anchorDate',
    'reminderDaysBefore',
    'lastUsedAt',
    'active',
    'autopay',
    'categoryId',
  ],
  categories: ['name', 'icon', 'color'],
  spendingKinds: ['name'],
  payWithSources: ['name', 'type'],
};

/** Returns the item of each row. `getDetails` supplies the fields that are particular to a table. */
export function createImportedItems<Name extends ImportedTableName>(
  tableName: Name,
  rows: readonly ImportedRows[Name][],
  getDetails?: (row: ImportedRows[Name]) => ItemDetails,
): ImportedItem[] {
  const calculateChecksum = createChecksumCalculator();
  const fields = EDITABLE_FIELDS[tableName];
  return rows.map(row => ({
    id: row.id,
    checksum: calculateChecksum(fields.map(field => row[field])),
    ...getDetails?.(row),
  }));
}

/**
 * Returns true when the user chose the mood of `expense` after the import, as opposed to its day
 * gaining or losing a mood. `moodEntryById` holds its former and current entries, if they exist.
 */
export function hasChosenMood(
  expense: Expense,
  item: ImportedItem,
  moodEntryById: ReadonlyMap<string, MoodEntry>,
): boolean {
  if (expense.moodEntryId === item.moodEntryId) {
    return false;
  }
  if (item.moodEntryId && moodEntryById.has(item.moodEntryId)) {
    return true;
  }
  // The expense form records a new mood at the time of the expense.
  const entry = moodEntryById.get(expense.moodEntryId ?? '');
  return entry?.createdAt === expense.occurredAt && !isImportedId(entry.id);
}
