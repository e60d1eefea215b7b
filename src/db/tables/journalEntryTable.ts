import {normalizeText} from '@domain/text';
import type {JournalEntry} from '@domain/types';

import {defineTable} from './defineTable';

export const journalEntryTable = defineTable<JournalEntry>({
  name: 'journalEntries',
  columns: ['date', 'text', 'moodEntryId'],
  derivedColumns: {searchText: ({text}) => normalizeText(text)},
});
