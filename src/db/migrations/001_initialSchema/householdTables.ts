import {buildEntityTableStatements} from './entityTable';

export const HOUSEHOLD_STATEMENTS = [
  ...buildEntityTableStatements(
    'householdProfiles',
    `senderId TEXT NOT NULL,
    displayName TEXT NOT NULL,
    selection TEXT NOT NULL`,
  ),

  ...buildEntityTableStatements(
    'householdSummaries',
    `direction TEXT NOT NULL,
    senderId TEXT NOT NULL,
    senderName TEXT NOT NULL,
    month TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    currency TEXT NOT NULL,
    usdRate TEXT,
    unconvertedCount INTEGER NOT NULL,
    lines TEXT NOT NULL`,
  ),
  'CREATE INDEX householdSummariesByMonth ON householdSummaries (month)',
];
