import {applyEdit} from '@domain/entity';
import {mergeJournalTexts} from '@domain/journal/mergeJournalTexts';
import type {JournalEntry} from '@domain/types';

import type {JournalSnapshot} from './journalSnapshot';

interface JournalMergeInput {
  local: JournalSnapshot;
  incoming: JournalSnapshot;
  shouldRestoreDeleted: boolean;
  now: Date;
}

interface JournalMergePlan {
  /** Every entry after the merge. An unchanged one is the same object as in `local.entries`. */
  entries: JournalEntry[];
  combinedEntryCount: number;
  deletedLocallyCount: number;
}

/** The text breaks a tie, so that both journals put two entries in the same order. */
function isNewerEntry(entry: JournalEntry, otherEntry: JournalEntry): boolean {
  return entry.updatedAt === otherEntry.updatedAt
    ? entry.text > otherEntry.text
    : entry.updatedAt > otherEntry.updatedAt;
}

/** The newer text replaces the older one only when it is an edit of it. Otherwise both are kept. */
function mergeEntries(
  localEntry: JournalEntry,
  incomingEntry: JournalEntry,
  {local, incoming, now}: JournalMergeInput,
): JournalEntry {
  const [olderEntry, newerEntry, newerSide] = isNewerEntry(incomingEntry, localEntry)
    ? [localEntry, incomingEntry, incoming]
    : [incomingEntry, localEntry, local];
  const text = mergeJournalTexts(olderEntry.text, newerEntry.text);
  // An entry that is pending only because it was imported is a known version.
  const hasPendingEdit = localEntry.syncState === 'pending' && !local.hasVersion(localEntry);
  const isOlderTextReplaced = newerSide.hasVersion(olderEntry) && !hasPendingEdit;
  if (olderEntry.id === newerEntry.id && (text === newerEntry.text || isOlderTextReplaced)) {
    return newerEntry;
  }
  const id = olderEntry.id < newerEntry.id ? olderEntry.id : newerEntry.id;
  const containingEntry = [localEntry, incomingEntry].find(entry => entry.text === text);
  const hasConflict = !containingEntry || containingEntry.syncState === 'conflict';
  return {
    ...applyEdit(newerEntry, {id, text}, now),
    syncState: hasConflict ? 'conflict' : 'pending',
  };
}

/** The app never changes an entry's date. One changed in the file becomes an entry of its own. */
function separateReusedIds({local, incoming}: JournalMergeInput): JournalEntry[] {
  const dateById = new Map([...incoming.entries, ...local.entries].map(({id, date}) => [id, date]));
  return incoming.entries.map(entry =>
    dateById.get(entry.id) === entry.date ? entry : {...entry, id: `${entry.id}-${entry.date}`},
  );
}

/** Merges two journals by date. A deletion applies only to a version that the deleting side had. */
export function planJournalMerge(input: JournalMergeInput): JournalMergePlan {
  const {local, incoming, shouldRestoreDeleted, now} = input;
  const remainingEntries = local.entries.filter(entry => !incoming.hasDeleted(entry));
  const entryByDate = new Map(remainingEntries.map(entry => [entry.date, entry]));
  let combinedEntryCount = 0;
  let deletedLocallyCount = 0;

  function addEntry(incomingEntry: JournalEntry) {
    const localEntry = entryByDate.get(incomingEntry.date);
    const entry = localEntry ? mergeEntries(localEntry, incomingEntry, input) : incomingEntry;
    entryByDate.set(entry.date, entry);
    if (entry.text !== incomingEntry.text && entry.text !== localEntry?.text) {
      combinedEntryCount += 1;
    }
  }

  for (const entry of separateReusedIds(input)) {
    if (!local.hasDeleted(entry)) {
      addEntry(entry);
    } else if (!entryByDate.get(entry.date)?.text.includes(entry.text)) {
      deletedLocallyCount += 1;
      if (shouldRestoreDeleted) {
        addEntry(applyEdit(entry, {}, now));
      }
    }
  }
  return {entries: [...entryByDate.values()], combinedEntryCount, deletedLocallyCount};
}
