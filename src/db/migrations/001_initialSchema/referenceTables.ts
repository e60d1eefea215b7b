import {buildEntityTableStatements} from './entityTable';

export const REFERENCE_STATEMENTS = [
  ...buildEntityTableStatements(
    'categories',
    `name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    isDefault INTEGER NOT NULL,
    archived INTEGER NOT NULL`,
  ),
  ...buildEntityTableStatements('spendingKinds', 'name TEXT NOT NULL, archived INTEGER NOT NULL'),
  // normalizedName is not unique: an import can bring duplicates, which Cleanup & Repair merges.
  ...buildEntityTableStatements(
    'payWithSources',
    `name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    type TEXT NOT NULL,
    archived INTEGER NOT NULL`,
  ),
  ...buildEntityTableStatements(
    'exchangeRates',
    `base TEXT NOT NULL,
    currency TEXT NOT NULL,
    rate TEXT NOT NULL,
    fetchedAt TEXT NOT NULL,
    manual INTEGER NOT NULL`,
  ),
];
