import type {MedianPaymentRow, PaymentRow} from '@domain/bills/billOverview';
import type {PaymentCandidate} from '@domain/bills/pastPayments';
import {normalizeText} from '@domain/text';
import type {CalendarDate} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {EDIT_STAMP} from '../sqlFragments';
import {billTable} from '../tables/billTable';
import {createEntityQueries, selectRows} from './entityQueries';

const PAYMENT_COLUMNS = `expenses.id, billId, billDueDate, localDate, amount, expenses.currency,
  payWithId, usdRate, originalHomeCurrency, originalHomeUsdRate`;
/** The last two columns break ties, so that every query agrees on the latest payment. */
const OLDEST_FIRST = 'ORDER BY billDueDate, occurredAt, expenses.currency, amount';
const LATEST_FIRST =
  'ORDER BY billDueDate DESC, occurredAt DESC, expenses.currency DESC, amount DESC';
/** Takes one parameter: a bill id, or null for every bill. */
const SELECTED_BILLS = 'bills.id = ifnull(?, bills.id)';

/** A payment in its bill's currency, or null without a rate. As a float, it is only a sort key. */
const AMOUNT_SORT_KEY = `CAST(amount AS REAL) * iif(expenses.currency = bills.currency, 1,
  1.0 * ifnull(iif(originalHomeCurrency = bills.currency, originalHomeUsdRate, NULL),
    (SELECT rate FROM exchangeRates WHERE id = bills.currency))
  / ifnull(usdRate, (SELECT rate FROM exchangeRates WHERE id = expenses.currency)))`;

const SELECT_MEDIAN_PAYMENTS = `
  WITH priorPayments AS MATERIALIZED (
    SELECT (
      SELECT json_group_array(expenseRowId ORDER BY sortKey) FROM (
        SELECT rowid AS expenseRowId, ${AMOUNT_SORT_KEY} AS sortKey FROM expenses
        WHERE billId = bills.id AND billDueDate IS NOT NULL AND sortKey IS NOT NULL
        ${LATEST_FIRST} LIMIT -1 OFFSET 1
      )
    ) AS sortedRowIds
    FROM bills WHERE ${SELECTED_BILLS}
  )
  SELECT ${PAYMENT_COLUMNS}, json_array_length(sortedRowIds) AS priorPaymentCount
  FROM priorPayments CROSS JOIN expenses
  WHERE expenses.rowid IN (
    sortedRowIds ->> ((priorPaymentCount - 1) / 2), sortedRowIds ->> (priorPaymentCount / 2)
  )`;

export function createBillQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, billTable),

    listByDueDate: () => selectRows(executor, billTable, 'ORDER BY nextDueDate, name, id'),

    /** Returns the bills whose open occurrence is due for autopay or already has a payment. */
    async listIdsToAdvance(today: CalendarDate): Promise<string[]> {
      const rows = await executor.selectAll<{id: string}>(
        `SELECT id FROM bills WHERE (active AND autopay AND nextDueDate <= ?)
          OR EXISTS (SELECT 1 FROM expenses WHERE billId = bills.id AND billDueDate = nextDueDate)`,
        [today],
      );
      return rows.map(row => row.id);
    },

    /** Returns the last `rowCount` payments of every bill, or of `billId` alone, oldest first. */
    listRecentPayments: (rowCount: number, billId: string | null = null) =>
      executor.selectAll<PaymentRow>(
        `SELECT ${PAYMENT_COLUMNS} FROM bills CROSS JOIN expenses
        WHERE ${SELECTED_BILLS} AND expenses.rowid IN (
          SELECT rowid FROM expenses WHERE billId = bills.id AND billDueDate IS NOT NULL
          ${LATEST_FIRST} LIMIT ?
        )
        ${OLDEST_FIRST}`,
        [billId, rowCount],
      ),

    /** Returns the rows that give the median of the prior payments of every bill, or of `billId`. */
    listMedianPayments: (billId: string | null = null) =>
      executor.selectAll<MedianPaymentRow>(SELECT_MEDIAN_PAYMENTS, [billId]),

    /** Returns the id of a payment that settles the occurrence, or null when it has none. */
    async findPaymentId(billId: string, dueDate: CalendarDate): Promise<string | null> {
      const row = await executor.selectFirst<{id: string}>(
        'SELECT id FROM expenses WHERE billId = ? AND billDueDate = ? LIMIT 1',
        [billId, dueDate],
      );
      return row?.id ?? null;
    },

    /** Links each payment of a deleted bill to that bill, if it exists again. */
    relinkRestoredBills: (now: Date) =>
      executor.execute(
        `UPDATE expenses SET billId = deletedBillId, deletedBillId = NULL, ${EDIT_STAMP}
        WHERE deletedBillId IN (SELECT id FROM bills)`,
        [now.toISOString()],
      ),

    listPaidDueDates: (billId: string) =>
      selectColumn(executor, 'billDueDate', 'SELECT billDueDate FROM expenses WHERE billId = ?', [
        billId,
      ]),

    /** Returns the latest expenses at `merchant` that are linked to no bill, newest first. */
    listUnlinkedExpenses: (merchant: string, rowCount: number) =>
      executor.selectAll<PaymentCandidate>(
        `SELECT id, amount, currency, localDate FROM expenses
        WHERE normalizedMerchant = ? AND billId IS NULL ORDER BY occurredAt DESC LIMIT ?`,
        [normalizeText(merchant), rowCount],
      ),
  };
}
