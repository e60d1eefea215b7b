import type {MergeCounts} from '@domain/backup/importSummary';
import {createJournalSnapshot} from '@domain/backup/journalSnapshot';
import {planJournalMerge} from '@domain/backup/planJournalMerge';
import type {JournalEntry, Timestamp} from '@domain/types';

import {type MergeContext, saveMergedRows} from './mergeContext';

/** Counts by date, as the user sees it: an entry that only changes its id is not a removal. */
function countChanges(
  localEntries: JournalEntry[],
  mergedEntries: JournalEntry[],
  changedEntries: JournalEntry[],
): Omit<MergeCounts, 'deletedLocally'> {
  const localDates = new Set(localEntries.map(entry => entry.date));
  const added = changedEntries.filter(entry => !localDates.has(entry.date)).length;
  return {
    added,
    updated: changedEntries.length - added,
    removed: localEntries.length + added - mergedEntries.length,
  };
}

/** Returns the archive's tombstones that apply, and one for each id that was merged into another. */
function collectTombstones(
  context: MergeContext,
  localEntries: JournalEntry[],
  mergedEntries: JournalEntry[],
): Map<string, Timestamp> {
  const deletedAtById = new Map(context.incomingTombstones.journalEntries);
  for (const {id} of [...localEntries, ...context.incomingJournalEntries]) {
    if (!deletedAtById.has(id) && !context.localTombstones.journalEntries.has(id)) {
      deletedAtById.set(id, context.now.toISOString());
    }
  }
  mergedEntries.forEach(entry => deletedAtById.delete(entry.id));
  return deletedAtById;
}

/** Merges the journal entries that `context` has collected. Returns how many hold two texts. */
export async function mergeJournalEntries(context: MergeContext): Promise<number> {
  const {queries, incomingJournalEntries, incomingJournalVersions} = context;
  const localEntries = await queries.journalEntries.listAll();
  const localVersions = await queries.backup.listJournalVersions();
  const {entries, combinedEntryCount, deletedLocallyCount} = planJournalMerge({
    local: createJournalSnapshot(
      localEntries,
      localVersions,
      context.localTombstones.journalEntries,
    ),
    incoming: createJournalSnapshot(
      incomingJournalEntries,
      incomingJournalVersions,
      context.incomingTombstones.journalEntries,
    ),
    shouldRestoreDeleted: context.shouldRestoreDeleted,
    now: context.now,
  });

  const storedEntries = new Set(localEntries);
  const changedEntries = entries.filter(entry => !storedEntries.has(entry));
  // Deletions come first, because a date has at most one entry.
  await queries.backup.applyTombstones(
    'journalEntries',
    collectTombstones(context, localEntries, entries),
  );
  await saveMergedRows(context, 'journalEntries', changedEntries);
  await queries.backup.saveJournalVersions(incomingJournalVersions);
  context.countsByTable.journalEntries = {
    ...countChanges(localEntries, entries, changedEntries),
    deletedLocally: deletedLocallyCount,
  };
  return combinedEntryCount;
}
