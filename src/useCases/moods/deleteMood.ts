import type {Services} from '@services/Services';

import {linkJournalToLatestMood} from './writeMoodEntry';

/** Moves the entry's expenses to the day's latest remaining mood, or to none. */
export function deleteMood({repository, clock}: Services, moodEntryId: string): Promise<void> {
  return repository.runTransaction(async queries => {
    const now = clock.now();
    const {date} = await queries.moodEntries.getById(moodEntryId);
    await queries.moodEntries.deleteByIds([moodEntryId], now);
    const latestEntry = await queries.moodEntries.findLatestByDate(date);
    await queries.expenses.updateMatching(
      {localDate: date, moodEntryId},
      {moodEntryId: latestEntry?.id ?? null},
      now,
    );
    await linkJournalToLatestMood(queries, date, now);
  });
}
