import type {CalendarDate, Mood, SpendingTotal} from '@domain/types';

/** Limits typing only. A merge can make an entry longer. */
export const MAX_JOURNAL_TEXT_LENGTH = 10_000;

export interface JournalExcerpt {
  date: CalendarDate;
  excerpt: string;
  /** True when an import merged two texts and the user has not opened the result. */
  hasConflict: boolean;
}

/** A day that has text, a mood or an expense. `excerpt` is empty when it has no text. */
export interface JournalDay extends JournalExcerpt, SpendingTotal {
  mood: Mood | null;
}
