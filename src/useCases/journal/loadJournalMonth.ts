import {getMonthRange} from '@domain/dates/calendarMonth';
import {EMPTY_TOTAL} from '@domain/expenses/totals';
import type {JournalDay} from '@domain/journal/journalDay';
import {compareText} from '@domain/text';
import type {CalendarDate, CalendarMonth} from '@domain/types';
import type {Services} from '@services/Services';

const EMPTY_DAY = {...EMPTY_TOTAL, mood: null, excerpt: '', hasConflict: false};

/** Returns the days of `month` that have text, a mood or an expense, newest first. */
export async function loadJournalMonth(
  {repository}: Services,
  month: CalendarMonth,
): Promise<JournalDay[]> {
  const range = getMonthRange(month);
  const partialDays = [
    ...(await repository.totals.listDailyTotals(range)),
    ...(await repository.moodEntries.listDailyMoods(range)),
    ...(await repository.journalEntries.listExcerpts(range)),
  ];
  const daysByDate = new Map<CalendarDate, JournalDay>();
  for (const partialDay of partialDays) {
    daysByDate.set(partialDay.date, {
      ...(daysByDate.get(partialDay.date) ?? EMPTY_DAY),
      ...partialDay,
    });
  }
  return [...daysByDate.values()].sort((first, second) => compareText(second.date, first.date));
}
