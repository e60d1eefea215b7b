import type {SqlExecutor} from '../../connection';
import {BACKUP_STATEMENTS} from './backupTables';
import {BILL_STATEMENTS} from './billTables';
import {DAILY_TOTAL_STATEMENTS} from './dailyTotalTables';
import {EXPENSE_STATEMENTS} from './expenseTables';
import {HOUSEHOLD_STATEMENTS} from './householdTables';
import {IMPORT_STATEMENTS} from './importTables';
import {INSIGHT_STATEMENTS} from './insightTables';
import {JOURNAL_STATEMENTS} from './journalTables';
import {REFERENCE_STATEMENTS} from './referenceTables';
import {REPAIR_STATEMENTS} from './repairTables';

const STATEMENTS = [
  ...BACKUP_STATEMENTS,
  ...REFERENCE_STATEMENTS,
  ...JOURNAL_STATEMENTS,
  ...BILL_STATEMENTS,
  ...EXPENSE_STATEMENTS,
  ...DAILY_TOTAL_STATEMENTS,
  ...INSIGHT_STATEMENTS,
  ...HOUSEHOLD_STATEMENTS,
  ...IMPORT_STATEMENTS,
  ...REPAIR_STATEMENTS,
];

export async function createInitialSchema(executor: SqlExecutor): Promise<void> {
  for (const statement of STATEMENTS) {
    await executor.execute(statement);
  }
}
