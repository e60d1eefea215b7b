import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {EMPTY_TOTAL} from '@domain/expenses/totals';
import type {DailyTotal, DateRange, SpendingTotal} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {buildDecimalSql, SPENDING_TOTAL_COLUMNS} from '../sqlFragments';
import {buildExpenseCondition, EXPENSE_MOOD} from './expenseFilterSql';

const GROUP_EXPRESSIONS = {
  category: 'categoryId',
  kind: 'kindId',
  mood: EXPENSE_MOOD,
  bill: 'ifnull(billId, deletedBillId)',
  date: 'localDate',
};

export function createTotalQueries(executor: SqlExecutor) {
  return {
    async sumMatching(filter: ExpenseFilter): Promise<SpendingTotal> {
      const {sql, parameters} = buildExpenseCondition(filter);
      const total = await executor.selectFirst<SpendingTotal>(
        `SELECT ${SPENDING_TOTAL_COLUMNS} FROM expenses WHERE ${sql}`,
        parameters,
      );
      return total ?? EMPTY_TOTAL;
    },

    /** Returns one total for each value of `group`, largest first. `key` is null for "none". */
    sumByGroup(group: keyof typeof GROUP_EXPRESSIONS, filter: ExpenseFilter) {
      const {sql, parameters} = buildExpenseCondition(filter);
      return executor.selectAll<SpendingTotal & {key: string | null}>(
        `SELECT ${GROUP_EXPRESSIONS[group]} AS key, ${SPENDING_TOTAL_COLUMNS} FROM expenses
        WHERE ${sql} GROUP BY 1 ORDER BY sum(homeThousandths) DESC, 1`,
        parameters,
      );
    },

    /** Returns the days of `range` that have expenses, in date order. */
    listDailyTotals: ({startDate, endDate}: DateRange) =>
      executor.selectAll<DailyTotal>(
        `SELECT date, expenseCount, unconvertedCount, ${buildDecimalSql('thousandths')} AS total,
          ${buildDecimalSql('nonBillThousandths')} AS nonBillTotal
        FROM dailyTotals WHERE date BETWEEN ? AND ? ORDER BY date`,
        [startDate, endDate],
      ),
  };
}
