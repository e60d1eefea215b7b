import type {Expense, MoodEntry} from './types';

export const INTENSITY_LEVELS = [1, 2, 3, 4, 5] as const;
export const DEFAULT_INTENSITY = 3;

/** The caller generates `id` once. An existing `id` corrects that entry. */
export type MoodInput = Pick<MoodEntry, 'id' | 'date' | 'mood' | 'intensity'>;

/** Returns the entry that `expense` already has if it is in `entries`, or else the first (latest). */
export function selectMoodEntry(
  entries: readonly MoodEntry[],
  expense: Pick<Expense, 'moodEntryId'> | null,
): MoodEntry | undefined {
  return entries.find(entry => entry.id === expense?.moodEntryId) ?? entries[0];
}
