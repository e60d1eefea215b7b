import type {ItemDetails} from '@domain/csvImport/importedItems';
import type {PlannedMood} from '@domain/csvImport/importPlan';
import {indexByDate} from '@domain/csvImport/rowLists';
import {createEditStamp} from '@domain/entity';
import {groupRows} from '@domain/groupRows';
import {mergeJournalTexts} from '@domain/journal/mergeJournalTexts';
import {processInBatches, type ReportProgress} from '@domain/progress';
import type {JournalEntry} from '@domain/types';

import {type ImportContext, recordImportedRows} from './importContext';

type DayNote = Pick<JournalEntry, 'date' | 'text'>;

function locatePreviousText(entry: JournalEntry, previous: JournalEntry | undefined): ItemDetails {
  if (!previous) {
    return {};
  }
  const startIndex = entry.text.indexOf(previous.text);
  return {previousText: {startIndex, endIndex: startIndex + previous.text.length}};
}

async function appendDayNotes(context: ImportContext, notes: DayNote[]): Promise<void> {
  const {queries, now, generateId} = context;
  const dates = notes.map(({date}) => date);
  const previousByDate = indexByDate(await queries.imports.listJournalEntries(dates));
  const latestMoodByDate = indexByDate(await queries.imports.listMoodEntries(dates));
  const entries = notes
    .map(({date, text}): JournalEntry => {
      const previous = previousByDate.get(date);
      return {
        id: previous?.id ?? generateId(),
        date,
        text: mergeJournalTexts(previous?.text ?? '', text),
        moodEntryId: latestMoodByDate.get(date)?.id ?? null,
        ...createEditStamp(now, previous),
      };
    })
    .filter(({date, text}) => text !== previousByDate.get(date)?.text);
  await queries.journalEntries.saveAll(entries);
  await queries.imports.linkJournalEntries(dates, now);
  await recordImportedRows(context, 'journalEntries', entries, entry =>
    locatePreviousText(entry, previousByDate.get(entry.date)),
  );
}

/** Adds the notes of `rows` below the journal text of their days. */
export function writeImportedNotes(
  context: ImportContext,
  rows: readonly PlannedMood[],
  reportProgress: ReportProgress,
): Promise<void> {
  const rowsWithNotes = rows.filter(row => row.note !== null);
  const notes = [...groupRows(rowsWithNotes, row => row.localDate)].map(([date, dayRows]) => ({
    date,
    text: dayRows.map(row => row.note).join('\n\n'),
  }));
  return processInBatches(notes, reportProgress, batch => appendDayNotes(context, batch));
}
