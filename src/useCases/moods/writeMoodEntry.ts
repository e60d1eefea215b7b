import type {Queries} from '@db/repository';
import type {CalendarDate, MoodEntry} from '@domain/types';

/** Points the journal entry of `date`, if any, at that day's latest mood. */
export async function linkJournalToLatestMood(
  queries: Queries,
  date: CalendarDate,
  now: Date,
): Promise<void> {
  const latestEntry = await queries.moodEntries.findLatestByDate(date);
  await queries.journalEntries.updateMatching({date}, {moodEntryId: latestEntry?.id ?? null}, now);
}

/** Stores `entry` and assigns it to that day's expenses that have no mood. Requires a transaction. */
export async function writeMoodEntry(queries: Queries, entry: MoodEntry, now: Date): Promise<void> {
  await queries.moodEntries.save(entry);
  await queries.expenses.updateMatching(
    {localDate: entry.date, moodEntryId: null},
    {moodEntryId: entry.id},
    now,
  );
  await linkJournalToLatestMood(queries, entry.date, now);
}
