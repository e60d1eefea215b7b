import {buildEntityTableStatements} from './entityTable';

export const JOURNAL_STATEMENTS = [
  ...buildEntityTableStatements(
    'moodEntries',
    `date TEXT NOT NULL,
    mood TEXT NOT NULL,
    intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 5),
    createdAt TEXT NOT NULL`,
  ),
  'CREATE INDEX moodEntriesByDate ON moodEntries (date, createdAt, id, mood)',

  ...buildEntityTableStatements(
    'journalEntries',
    `date TEXT NOT NULL UNIQUE,
    moodEntryId TEXT,
    text TEXT NOT NULL,
    searchText TEXT NOT NULL`,
  ),
];
