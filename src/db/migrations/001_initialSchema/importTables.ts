import {buildEntityTableStatements} from './entityTable';

export const IMPORT_STATEMENTS = [
  ...buildEntityTableStatements(
    'csvImports',
    `fileName TEXT NOT NULL,
    expenseCount INTEGER NOT NULL,
    moodCount INTEGER NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL,
    createdAt TEXT NOT NULL`,
  ),
  ...buildEntityTableStatements(
    'csvImportBatches',
    `importId TEXT NOT NULL,
    tableName TEXT NOT NULL,
    items TEXT NOT NULL`,
  ),
];
