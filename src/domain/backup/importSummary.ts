import type {Timestamp} from '@domain/types';

import {ENTITY_TABLE_NAMES, type EntityTableName, type RowCounts} from './archivedTables';

export const CHANGE_KINDS = ['added', 'updated', 'removed'] as const;

export interface MergeCounts extends Record<(typeof CHANGE_KINDS)[number], number> {
  /** The archive's rows that were deleted in this journal. A restored one is also a change. */
  deletedLocally: number;
}

export type MergeCountsByTable = Record<EntityTableName, MergeCounts>;

/** What an import does. The preview and the import itself produce it with the same code. */
export interface ImportSummary {
  createdAt: Timestamp;
  /** How the journal that receives the archive relates to the one that wrote it. */
  target: 'emptyJournal' | 'sameJournal' | 'otherJournal';
  archiveRowCounts: RowCounts;
  countsByTable: MergeCountsByTable;
  /** The journal entries that hold two texts after the merge. */
  combinedEntryCount: number;
}

export function createMergeCounts(): MergeCounts {
  return {added: 0, updated: 0, removed: 0, deletedLocally: 0};
}

export function sumMergeCounts(
  countsByTable: MergeCountsByTable,
  countName: keyof MergeCounts,
  tableNames: readonly EntityTableName[] = ENTITY_TABLE_NAMES,
): number {
  return tableNames.reduce((total, tableName) => total + countsByTable[tableName][countName], 0);
}

export function hasChanges(countsByTable: MergeCountsByTable): boolean {
  return CHANGE_KINDS.some(kind => sumMergeCounts(countsByTable, kind) > 0);
}
