import type {CalendarDate, MoodEntry} from '@domain/types';
import type {Services} from '@services/Services';

/** Returns the entries of `date`, latest first. */
export function listMoodEntries({repository}: Services, date: CalendarDate): Promise<MoodEntry[]> {
  return repository.moodEntries.listByDate(date);
}
