import type {Expense, MoodEntry} from './types';

export const INTENSITY_LEVELS = [1, 2, 3, 4, 5] as const;
export const DEFAULT_INTENSITY = 3;

/** The caller generates `id` once. An existing `id` corrects that entry. */
export type MoodInput = Pick<MoodEntry, 'id' | 'date' | 'mood' | 'intensity'>;

/**
 * Returns the entry of an expense for which no mood is chosen. `dayEntries` is latest first.
 * A stored expense that stays on its day keeps what it has, even none.
 */
export function selectMoodEntry(
  dayEntries: readonly MoodEntry[],
  storedExpense: Expense | null,
): MoodEntry | undefined {
  const [latestEntry] = dayEntries;
  return storedExpense && storedExpense.localDate === latestEntry?.date
    ? dayEntries.find(entry => entry.id === storedExpense.moodEntryId)
    : latestEntry;
}
