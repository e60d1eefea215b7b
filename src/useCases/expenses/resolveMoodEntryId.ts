import {toLocalInstant} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import {DEFAULT_INTENSITY, selectMoodEntry} from '@domain/moods';
import type {Expense, MoodEntry} from '@domain/types';

import {writeMoodEntry} from '../moods/writeMoodEntry';
import type {WriteContext} from '../writeContext';

/**
 * Returns the mood entry that `input` links to. A chosen mood that the day does not have yet
 * is recorded as an entry at the time of the expense.
 */
export async function resolveMoodEntryId(
  {queries, now, generateId}: WriteContext,
  {mood, localDate, localTime}: ExpenseInput,
  previous: Expense | null,
): Promise<string | null> {
  if (mood === null) {
    return null;
  }
  const dayEntries = await queries.moodEntries.listByDate(localDate);
  const candidates = mood ? dayEntries.filter(entry => entry.mood === mood) : dayEntries;
  const existingEntry = selectMoodEntry(candidates, previous);
  if (existingEntry || !mood) {
    return existingEntry?.id ?? null;
  }
  const newEntry: MoodEntry = {
    id: generateId(),
    date: localDate,
    mood,
    intensity: DEFAULT_INTENSITY,
    createdAt: toLocalInstant(localDate, localTime).toISOString(),
    ...createEditStamp(now),
  };
  await writeMoodEntry(queries, newEntry, now);
  return newEntry.id;
}
