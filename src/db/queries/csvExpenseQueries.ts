import type {StoredExpense} from '@domain/csvImport/duplicates';
import type {CsvExportRow} from '@domain/csvImport/types';
import type {ExpenseCursor} from '@domain/expenses/expenseList';
import type {DateRange} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {buildExpenseCondition, EXPENSE_MOOD} from './expenseFilterSql';

type PageVisitor<Row> = (rows: Row[]) => Promise<void>;

const PAGE_ROW_COUNT = 1000;
const COMPARED_COLUMNS = 'amount, currency, merchant, billId, billDueDate';

/** The payment of a deleted bill gets a name too, so that it imports as a bill payment. */
const EXPORTED_COLUMNS = `localTime, amount, currency, homeAmount, homeCurrency, merchant, note,
  ${EXPENSE_MOOD} AS mood,
  (SELECT name FROM categories WHERE id = expenses.categoryId) AS categoryName,
  (SELECT name FROM spendingKinds WHERE id = expenses.kindId) AS kindName,
  (SELECT name FROM payWithSources WHERE id = expenses.payWithId) AS accountName,
  iif(billDueDate IS NULL, NULL,
    coalesce((SELECT name FROM bills WHERE id = expenses.billId), merchant, 'Bill')) AS billName`;

export function createCsvExpenseQueries(executor: SqlExecutor) {
  /** Calls `visitPage` with the expenses in `range`, oldest first, one page at a time. */
  async function visitPages<Row>(
    columns: string,
    range: Partial<DateRange>,
    visitPage: PageVisitor<Row>,
  ): Promise<void> {
    const {sql, parameters} = buildExpenseCondition({endDate: range.endDate});
    let cursor: ExpenseCursor | undefined = {
      localDate: range.startDate ?? '',
      occurredAt: '',
      id: '',
    };
    while (cursor) {
      const rows: (Row & ExpenseCursor)[] = await executor.selectAll(
        `SELECT localDate, occurredAt, id, ${columns} FROM expenses
        WHERE ${sql} AND (localDate, occurredAt, id) > (?, ?, ?)
        ORDER BY localDate, occurredAt, id LIMIT ?`,
        [...parameters, cursor.localDate, cursor.occurredAt, cursor.id, PAGE_ROW_COUNT],
      );
      if (rows.length > 0) {
        await visitPage(rows);
      }
      cursor = rows[PAGE_ROW_COUNT - 1];
    }
  }

  return {
    visitExportPages: (range: Partial<DateRange>, visitPage: PageVisitor<CsvExportRow>) =>
      visitPages(EXPORTED_COLUMNS, range, visitPage),

    visitExpensePages: (range: DateRange, visitPage: PageVisitor<StoredExpense>) =>
      visitPages(COMPARED_COLUMNS, range, visitPage),

    listBillPayments: () =>
      executor.selectAll<StoredExpense>(
        `SELECT id, localDate, ${COMPARED_COLUMNS} FROM expenses WHERE billId IS NOT NULL`,
      ),
  };
}
