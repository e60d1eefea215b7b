import type {JournalEntry, Timestamp} from '@domain/types';

import type {JournalVersion} from './archivedTables';

/** The journal entries on one side of a merge, and what that side knows about their history. */
export interface JournalSnapshot {
  entries: readonly JournalEntry[];
  /** Returns true when this side has exported or imported `version`. */
  hasVersion(version: JournalVersion): boolean;
  /** Returns true when this side deleted the entry, and had `version` of it. */
  hasDeleted(version: JournalVersion): boolean;
}

function buildVersionKey({id, updatedAt}: JournalVersion): string {
  return `${updatedAt} ${id}`;
}

export function createJournalSnapshot(
  entries: readonly JournalEntry[],
  versions: readonly JournalVersion[],
  deletedAtById: ReadonlyMap<string, Timestamp>,
): JournalSnapshot {
  const versionKeys = new Set(versions.map(buildVersionKey));
  const hasVersion = (version: JournalVersion) => versionKeys.has(buildVersionKey(version));
  return {
    entries,
    hasVersion,
    hasDeleted: version => deletedAtById.has(version.id) && hasVersion(version),
  };
}
