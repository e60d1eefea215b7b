import type {DateRange, Entity, Timestamp} from '@domain/types';

/** In the order of Undo: a table comes before the tables that it refers to. */
export const IMPORTED_TABLE_NAMES = [
  'expenses',
  'journalEntries',
  'moodEntries',
  'bills',
  'categories',
  'spendingKinds',
  'payWithSources',
] as const;

export type ImportedTableName = (typeof IMPORTED_TABLE_NAMES)[number];
export type LabelTableName = 'categories' | 'spendingKinds' | 'payWithSources';

/** A past import that can still be undone. The range is that of the rows that it added. */
export interface CsvImport extends Entity, DateRange {
  fileName: string;
  expenseCount: number;
  moodCount: number;
  createdAt: Timestamp;
}

/** Lists up to 1,000 rows that an import wrote to one table. It holds none of their content. */
export interface CsvImportBatch extends Entity {
  importId: string;
  tableName: ImportedTableName;
  /** A JSON array of ImportedItem. */
  items: string;
}
