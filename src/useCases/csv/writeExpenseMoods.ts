import type {PlannedExpense} from '@domain/csvImport/importPlan';
import {indexByDate, listDistinctDates} from '@domain/csvImport/rowLists';
import {toLocalInstant} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import {DEFAULT_INTENSITY} from '@domain/moods';
import type {ReportProgress} from '@domain/progress';
import type {MoodEntry} from '@domain/types';

import type {ImportContext} from './importContext';
import {saveImportedMoodEntries} from './writeImportedMoods';

/**
 * Returns the lookup of a row's mood entry: that of the mood which it names, or else its day's
 * latest. A named mood that the day lacks is recorded at the time of the last row that names it.
 */
export async function writeExpenseMoods(
  context: ImportContext,
  rows: readonly PlannedExpense[],
  reportProgress: ReportProgress,
): Promise<(row: PlannedExpense) => string | null> {
  const storedEntries = await context.queries.imports.listMoodEntries(listDistinctDates(rows));
  const latestEntryByDate = indexByDate(storedEntries);
  const idByKey = new Map(storedEntries.map(({date, mood, id}) => [date + mood, id]));
  const lastRowByKey = new Map(
    rows.filter(row => row.mood).map(row => [row.localDate + row.mood, row]),
  );

  const editStamp = createEditStamp(context.now);
  const newEntries: MoodEntry[] = [];
  for (const [key, {mood, localDate, localTime}] of lastRowByKey) {
    if (mood && !idByKey.has(key)) {
      const id = context.generateId();
      const createdAt = toLocalInstant(localDate, localTime).toISOString();
      idByKey.set(key, id);
      newEntries.push({
        id,
        date: localDate,
        mood,
        intensity: DEFAULT_INTENSITY,
        createdAt,
        ...editStamp,
      });
    }
  }
  await saveImportedMoodEntries(context, newEntries, reportProgress);

  return ({localDate, mood}) =>
    (mood ? idByKey.get(localDate + mood) : latestEntryByDate.get(localDate)?.id) ?? null;
}
