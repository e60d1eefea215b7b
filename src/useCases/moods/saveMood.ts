import {createEditStamp, createLaterTimestamp} from '@domain/entity';
import type {MoodInput} from '@domain/moods';
import type {MoodEntry} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {writeMoodEntry} from './writeMoodEntry';

/** A new entry becomes the latest of its day. A corrected entry keeps its position. */
export function saveMood(services: Services, input: MoodInput): Promise<MoodEntry> {
  return runWrite(services, async ({queries, now}) => {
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
