import type {JournalExcerpt} from '@domain/journal/journalDay';
import {normalizeText} from '@domain/text';
import type {CalendarDate, DateRange, JournalEntry} from '@domain/types';

import type {SqlExecutor} from '../connection';
import type {SqlValue} from '../SqlDriver';
import {journalEntryTable} from '../tables/journalEntryTable';
import {createEntityQueries, selectRows} from './entityQueries';

const EXCERPT_LENGTH = 200;

export function createJournalQueries(executor: SqlExecutor) {
  async function selectExcerpts(
    clauses: string,
    parameters: SqlValue[],
  ): Promise<JournalExcerpt[]> {
    const rows = await executor.selectAll<Pick<JournalEntry, 'date' | 'text' | 'syncState'>>(
      `SELECT date, substr(text, 1, ${EXCERPT_LENGTH}) AS text, syncState FROM journalEntries
      WHERE searchText <> '' AND ${clauses}`,
      parameters,
    );
    return rows.map(({date, text, syncState}) => ({
      date,
      excerpt: text.replace(/\n+/g, ' ').trim(),
      hasConflict: syncState === 'conflict',
    }));
  }

  return {
    ...createEntityQueries(executor, journalEntryTable),

    async findByDate(date: CalendarDate): Promise<JournalEntry | null> {
      const [entry] = await selectRows(executor, journalEntryTable, 'WHERE date = ?', [date]);
      return entry ?? null;
    },

    /** Returns the start of each non-empty entry in `range`, newest first. */
    listExcerpts: ({startDate, endDate}: DateRange) =>
      selectExcerpts('date BETWEEN ? AND ? ORDER BY date DESC', [startDate, endDate]),

    /** Returns the start of each entry that contains `searchText`, newest first. */
    searchExcerpts: (searchText: string, rowCount: number) =>
      selectExcerpts('instr(searchText, ?) ORDER BY date DESC LIMIT ?', [
        normalizeText(searchText),
        rowCount,
      ]),
  };
}
