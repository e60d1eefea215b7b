import {createEditStamp, createLaterTimestamp} from '@domain/entity';
import type {MoodInput} from '@domain/moods';
import type {MoodEntry} from '@domain/types';
import type {Services} from '@services/Services';

import {writeMoodEntry} from './writeMoodEntry';

/** A new entry becomes the latest of its day. A corrected entry keeps its position. */
export function saveMood({repository, clock}: Services, input: MoodInput): Promise<MoodEntry> {
  return repository.runTransaction(async queries => {
    const now = clock.now();
    const dayEntries = await queries.moodEntries.listByDate(input.date);
    const previousEntry = dayEntries.find(entry => entry.id === input.id);
    const entry: MoodEntry = {
      ...input,
      createdAt: previousEntry?.createdAt ?? createLaterTimestamp(now, dayEntries[0]?.createdAt),
      ...createEditStamp(now, previousEntry),
    };
    await writeMoodEntry(queries, entry, now);
    return entry;
  });
}
