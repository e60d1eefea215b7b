import type {Queries} from '@db/repository';
import {
  createTableRecord,
  type EntityTableName,
  type JournalVersion,
  type Tombstone,
} from '@domain/backup/archivedTables';
import {createMergeCounts, type MergeCountsByTable} from '@domain/backup/importSummary';
import type {JournalEntry, Timestamp} from '@domain/types';

/** The `deletedAt` of each deleted id, by table. */
type TombstoneIndex = Record<EntityTableName, Map<string, Timestamp>>;

export interface MergeOptions {
  queries: Queries;
  now: Date;
  shouldRestoreDeleted: boolean;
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
