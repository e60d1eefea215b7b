import type {Queries} from '@db/repository';
import {createIdDeriver} from '@domain/csvImport/importIds';
import type {MoodImportPlan} from '@domain/csvImport/importPlan';
import {compareRowDates, extendDateRange} from '@domain/csvImport/rowLists';
import type {CsvReadResult} from '@domain/csvImport/types';
import {groupRows} from '@domain/groupRows';
import type {ReportProgress} from '@domain/progress';

import {separateNewRows} from './separateNewRows';

export async function planMoodImport(
  queries: Queries,
  {moodRows, skippedRows}: CsvReadResult,
  reportProgress: ReportProgress,
): Promise<MoodImportPlan> {
  const deriveId = createIdDeriver();
  const {newRows, repeatedRows} = await separateNewRows(
    queries,
    {
      tableName: 'moodEntries',
      // Daylio lists its newest entry first.
      rows: [...moodRows].reverse().sort(compareRowDates),
      // The name is not part of the id: renaming a mood in Daylio renames its past entries.
      assignId: row => ({id: deriveId(row.localDate, [row.localTime]), ...row}),
    },
    reportProgress,
  );
  const moodNames = [...groupRows(newRows, row => row.moodName)]
    .map(([name, rows]) => ({name, rowCount: rows.length}))
    .sort((first, second) => second.rowCount - first.rowCount);
  return {
    type: 'moods',
    moods: newRows,
    range: extendDateRange(null, newRows),
    noteCount: newRows.filter(row => row.note !== null).length,
    moodNames,
    excludedRows: repeatedRows.concat(skippedRows),
  };
}
