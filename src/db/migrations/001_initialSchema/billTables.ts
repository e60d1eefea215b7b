import {buildEntityTableStatements} from './entityTable';

export const BILL_STATEMENTS = buildEntityTableStatements(
  'bills',
  `name TEXT NOT NULL,
  type TEXT NOT NULL,
  expectedAmount TEXT NOT NULL,
  currency TEXT NOT NULL,
  cadence TEXT NOT NULL,
  anchorDate TEXT NOT NULL,
  nextDueDate TEXT NOT NULL,
  reminderDaysBefore INTEGER NOT NULL CHECK (reminderDaysBefore BETWEEN 0 AND 14),
  lastUsedAt TEXT,
  active INTEGER NOT NULL,
  autopay INTEGER NOT NULL,
  categoryId TEXT NOT NULL REFERENCES categories DEFERRABLE INITIALLY DEFERRED`,
);
