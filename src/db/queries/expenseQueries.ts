import type {ExpenseCursor, ExpenseFilter, ExpenseSummary} from '@domain/expenses/expenseList';
import type {CalendarDate, CurrencyCode} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {expenseTable} from '../tables/expenseTable';
import {createEntityQueries} from './entityQueries';
import {buildExpenseCondition, EXPENSE_MOOD} from './expenseFilterSql';

const SELECT_SUMMARIES = `SELECT id, localDate, occurredAt, localTime, amount, currency, homeAmount,
  merchant, categoryId, ${EXPENSE_MOOD} AS mood FROM expenses`;
const NEWEST_FIRST = 'ORDER BY localDate DESC, occurredAt DESC, id DESC';

export function createExpenseQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, expenseTable),

    listByDate: (date: CalendarDate) =>
      executor.selectAll<ExpenseSummary>(
        `${SELECT_SUMMARIES} WHERE localDate = ? ${NEWEST_FIRST}`,
        [date],
      ),

    listPage(filter: ExpenseFilter, cursor: ExpenseCursor | null, rowCount: number) {
      const {sql, parameters} = buildExpenseCondition(filter);
      const cursorSql = cursor ? 'AND (localDate, occurredAt, id) < (?, ?, ?)' : '';
      const cursorValues = cursor ? [cursor.localDate, cursor.occurredAt, cursor.id] : [];
      return executor.selectAll<ExpenseSummary>(
        `${SELECT_SUMMARIES} WHERE ${sql} ${cursorSql} ${NEWEST_FIRST} LIMIT ?`,
        [...parameters, ...cursorValues, rowCount],
      );
    },

    listJournalUnlinkedIds: (date: CalendarDate) =>
      selectColumn(
        executor,
        'id',
        'SELECT id FROM expenses WHERE localDate = ? AND isJournalUnlinked',
        [date],
      ),

    /** Returns the ids of the expenses that have no amount in `homeCurrency`. */
    listIdsToConvert: (homeCurrency: CurrencyCode) =>
      selectColumn(
        executor,
        'id',
        // Two ranges use the index; `<>` would scan the table.
        `SELECT id FROM expenses WHERE homeCurrency < ?
        UNION ALL SELECT id FROM expenses WHERE homeCurrency > ?
        UNION ALL SELECT id FROM expenses INDEXED BY expensesUnconverted
          WHERE homeAmount IS NULL AND homeCurrency = ?`,
        [homeCurrency, homeCurrency, homeCurrency],
      ),
  };
}
