import {buildEntityTableStatements} from './entityTable';

export const INSIGHT_STATEMENTS = [
  ...buildEntityTableStatements(
    'insights',
    `kind TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    evidence TEXT,
    refIds TEXT NOT NULL`,
  ),
  'CREATE INDEX insightsWithEvidence ON insights (state) WHERE evidence IS NOT NULL',
];
