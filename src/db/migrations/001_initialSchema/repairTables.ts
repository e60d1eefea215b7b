import {buildEntityTableStatements} from './entityTable';

export const REPAIR_STATEMENTS = buildEntityTableStatements(
  'repairIssues',
  `kind TEXT NOT NULL,
  refIds TEXT NOT NULL,
  status TEXT NOT NULL`,
);
