import {AppError} from '@domain/AppError';
import type {ImportChoices, MoodImportPlan, PlannedMood} from '@domain/csvImport/importPlan';
import {toLocalInstant} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import {groupRows} from '@domain/groupRows';
import {processInBatches, type ReportProgress, scaleProgress} from '@domain/progress';
import type {MoodEntry} from '@domain/types';

import {type ImportContext, omitStoredRows, recordImportedRows} from './importContext';
import {writeImportedNotes} from './writeImportedNotes';

/** Stores `entries`, and gives each day's latest mood to its expenses that have none. */
export async function saveImportedMoodEntries(
  context: ImportContext,
  entries: readonly MoodEntry[],
  reportProgress: ReportProgress,
): Promise<void> {
  const {queries, now} = context;
  await processInBatches(entries, reportProgress, async batch => {
    await queries.moodEntries.saveAll(batch);
    await recordImportedRows(context, 'moodEntries', batch);
  });
  await queries.imports.linkAddedMoods([...new Set(entries.map(({date}) => date))], now);
}

/** `indexInDay` is added in milliseconds, which keeps the order of the entries of one minute. */
function buildMoodEntry(
  row: PlannedMood,
  indexInDay: number,
  choices: ImportChoices,
  now: Date,
): MoodEntry {
  const mapping = choices.moodMappingByName.get(row.moodName);
  if (!mapping) {
    throw new AppError(
      'csvMoodUnmapped',
      `moodMappingByName has no mood for line ${row.lineNumber}`,
    );
  }
  const instant = toLocalInstant(row.localDate, row.localTime);
  instant.setMilliseconds(indexInDay);
  return {
    id: row.id,
    date: row.localDate,
    createdAt: instant.toISOString(),
    ...mapping,
    ...createEditStamp(now),
  };
}

/** Returns the rows that it wrote. */
export async function writeImportedMoods(
  context: ImportContext,
  plan: MoodImportPlan,
  choices: ImportChoices,
  reportProgress: ReportProgress,
): Promise<PlannedMood[]> {
  const rows = await omitStoredRows(
    context,
    'moodEntries',
    plan.moods,
    scaleProgress(reportProgress, 0, 0.05),
  );
  const days = [...groupRows(rows, row => row.localDate).values()];
  const entries: MoodEntry[] = [];
  await processInBatches(days, scaleProgress(reportProgress, 0.05, 0.2), batch => {
    for (const dayRows of batch) {
      dayRows.forEach((row, index) =>
        entries.push(buildMoodEntry(row, index, choices, context.now)),
      );
    }
  });
  await saveImportedMoodEntries(context, entries, scaleProgress(reportProgress, 0.2, 0.5));
  await writeImportedNotes(context, rows, scaleProgress(reportProgress, 0.5, 1));
  return rows;
}
