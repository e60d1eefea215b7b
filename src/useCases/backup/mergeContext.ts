import type {Queries} from '@db/repository';
import {
  createTableRecord,
  type EntityRows,
  type EntityTableName,
  type JournalVersion,
  type Tombstone,
  USER_TABLE_NAMES,
} from '@domain/backup/archivedTables';
import {
  createMergeCounts,
  type ImportSummary,
  type MergeCountsByTable,
} from '@domain/backup/importSummary';
import type {JournalEntry, Timestamp} from '@domain/types';

/** The `deletedAt` of each deleted id, by table. */
type TombstoneIndex = Record<EntityTableName, Map<string, Timestamp>>;

export interface MergeOptions {
  queries: Queries;
  now: Date;
  shouldRestoreDeleted: boolean;
  target: ImportSummary['target'];
}

/** The state of one merge. The `incoming` fields and the counts grow as the archive is read. */
export interface MergeContext extends MergeOptions {
  localTombstones: TombstoneIndex;
  incomingTombstones: TombstoneIndex;
  incomingJournalEntries: JournalEntry[];
  incomingJournalVersions: JournalVersion[];
  countsByTable: MergeCountsByTable;
}

export function indexTombstones(index: TombstoneIndex, tombstones: readonly Tombstone[]): void {
  for (const {tableName, id, deletedAt} of tombstones) {
    index[tableName].set(id, deletedAt);
  }
}

export async function createMergeContext(options: MergeOptions): Promise<MergeContext> {
  const context: MergeContext = {
    ...options,
    localTombstones: createTableRecord(() => new Map()),
    incomingTombstones: createTableRecord(() => new Map()),
    incomingJournalEntries: [],
    incomingJournalVersions: [],
    countsByTable: createTableRecord(createMergeCounts),
  };
  indexTombstones(context.localTombstones, await options.queries.backup.listTombstones());
  return context;
}

/** Rows merged into a journal with records are missing from its last backup, so they are pending. */
export function saveMergedRows<Name extends EntityTableName>(
  {queries, target}: MergeContext,
  tableName: Name,
  rows: EntityRows[Name][],
): Promise<void> {
  const isPending = target !== 'emptyJournal' && USER_TABLE_NAMES.some(name => name === tableName);
  const stampedRows = rows.map(row =>
    isPending && row.syncState === 'clean' ? {...row, syncState: 'pending' as const} : row,
  );
  return queries.backup.getTableQueries(tableName).saveAll(stampedRows);
}
