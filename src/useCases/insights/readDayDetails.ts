import type {Queries} from '@db/repository';
import type {JournalDay, JournalExcerpt} from '@domain/journal/journalDay';
import type {CalendarDate} from '@domain/types';

/** Its total and counts omit bill payments. */
export interface DayDetail extends JournalDay {
  mainCategoryId: string | null;
}

/** `excerpt` is empty when `date` has no journal text. */
export async function readExcerpt(queries: Queries, date: CalendarDate): Promise<JournalExcerpt> {
  const [excerpt] = await queries.journalEntries.listExcerpts({startDate: date, endDate: date});
  return excerpt ?? {date, excerpt: '', hasConflict: false};
}

/** Returns one detail for each of `dates`, in the same order. */
export async function readDayDetails(
  queries: Queries,
  dates: readonly CalendarDate[],
): Promise<DayDetail[]> {
  const details: DayDetail[] = [];
  for (const summary of await queries.analytics.listDaySummaries(dates)) {
    details.push({...summary, ...(await readExcerpt(queries, summary.date))});
  }
  return details;
}
