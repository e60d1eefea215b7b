import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {linkJournalToLatestMood} from './writeMoodEntry';

/** Moves the entry's expenses to the day's latest remaining mood, or to none. */
export function deleteMood(services: Services, moodEntryId: string): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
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
