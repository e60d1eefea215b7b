import {
  LINK_FIELDS,
  type LinkField,
  type MissingRate,
  type OrphanLink,
} from '@domain/repair/repairFindings';

import type {SqlExecutor} from '../connection';
import {LATER_TIMESTAMP} from '../sqlFragments';
import {repairIssueTable} from '../tables/repairIssueTable';
import {createEntityQueries} from './entityQueries';

const ORPHAN_CONDITIONS: Record<LinkField, string> = {
  billId: 'billId IS NOT NULL AND billId NOT IN (SELECT id FROM bills)',
  journalEntryId:
    'journalEntryId IS NOT NULL AND journalEntryId NOT IN (SELECT id FROM journalEntries)',
};

const SELECT_ORPHAN_LINKS = LINK_FIELDS.map(
  linkField => `SELECT '${linkField}' AS linkField, ${linkField} AS targetId, count(*) AS expenseCount
    FROM expenses WHERE ${ORPHAN_CONDITIONS[linkField]} GROUP BY ${linkField}`,
).join(' UNION ALL ');

/**
 * An unconverted expense lacks the rate of its own currency, of the home currency, or both.
 * SQLite takes the bare column `id` from the row that supplies `min(createdAt)`.
 */
const SELECT_MISSING_RATES = `
  SELECT currency, count(*) AS expenseCount, id AS firstExpenseId, min(createdAt) FROM (
    SELECT currency, id, createdAt FROM expenses WHERE homeAmount IS NULL AND usdRate IS NULL
    UNION ALL
    SELECT homeCurrency, id, createdAt FROM expenses WHERE homeAmount IS NULL
      AND (homeCurrency <> originalHomeCurrency OR originalHomeUsdRate IS NULL)
  )
  WHERE currency NOT IN (SELECT currency FROM exchangeRates)
  GROUP BY currency ORDER BY currency`;

export function createRepairQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, repairIssueTable),

    listMissingRates: () => executor.selectAll<MissingRate>(SELECT_MISSING_RATES),

    listOrphanLinks: () => executor.selectAll<OrphanLink>(SELECT_ORPHAN_LINKS),

    clearOrphanLinks: (linkField: LinkField, now: Date) =>
      executor.execute(
        `UPDATE expenses
        SET ${linkField} = NULL, updatedAt = ${LATER_TIMESTAMP}, syncState = 'pending'
        WHERE ${ORPHAN_CONDITIONS[linkField]}`,
        [now.toISOString()],
      ),
  };
}
