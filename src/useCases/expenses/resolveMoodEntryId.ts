import {createEditStamp} from '@domain/entity';
import {resolveOccurredAt} from '@domain/expenses/buildExpense';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import {DEFAULT_INTENSITY, selectMoodEntry} from '@domain/moods';
import type {Expense, MoodEntry} from '@domain/types';

import {writeMoodEntry} from '../moods/writeMoodEntry';
import type {WriteContext} from '../writeContext';

/**
 * Returns the mood entry that `input` links to. A chosen mood that differs from the automatic one
 * is recorded as an entry at the instant of the expense, and choosing again corrects that entry.
 */
export async function resolveMoodEntryId(
  {queries, now, generateId}: WriteContext,
  input: ExpenseInput,
  previous: Expense | null,
): Promise<string | null> {
  const {mood, localDate} = input;
  if (mood === null) {
    return null;
  }
  const automaticEntry = selectMoodEntry(await queries.moodEntries.listByDate(localDate), previous);
  if (mood === undefined || mood === automaticEntry?.mood) {
    return automaticEntry?.id ?? null;
  }
  const ownEntry = automaticEntry?.createdAt === previous?.occurredAt ? automaticEntry : undefined;
  const entry: MoodEntry = {
    id: ownEntry?.id ?? generateId(),
    date: localDate,
    mood,
    intensity: DEFAULT_INTENSITY,
    createdAt: resolveOccurredAt(input, {previous, now}),
    ...createEditStamp(now, ownEntry),
  };
  await writeMoodEntry(queries, entry, now);
  return entry.id;
}
