import type {ExpenseFilter} from '@domain/expenses/expenseList';
import type {GroupTotal} from '@domain/insights/breakdown';
import {DAY_PERIODS, type DayPeriodName} from '@domain/insights/periods';
import type {CalendarDate, CalendarMonth, DateRange, Mood, SpendingTotal} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {buildDecimalSql, buildLatestMoodSql} from '../sqlFragments';
import {buildExpenseCondition} from './expenseFilterSql';
import {createMoodDayQueries, TRACKED_DAY_CLAUSES} from './moodDayQueries';

const DAY_PERIOD_CASES = DAY_PERIODS.map(({name, startTime, endTime}) => {
  const operator = startTime <= endTime ? 'AND' : 'OR';
  return `WHEN localTime >= '${startTime}' ${operator} localTime <= '${endTime}' THEN '${name}'`;
}).join(' ');

/** A day's latest mood and its spending without bill payments. */
interface DaySummary extends SpendingTotal {
  date: CalendarDate;
  mood: Mood | null;
  mainCategoryId: string | null;
}

export function createAnalyticsQueries(executor: SqlExecutor) {
  return {
    ...createMoodDayQueries(executor),

    async findFirstExpenseDate(): Promise<CalendarDate | null> {
      const row = await executor.selectFirst<{date: CalendarDate}>(
        'SELECT date FROM dailyTotals ORDER BY date LIMIT 1',
      );
      return row?.date ?? null;
    },

    /** Returns the months of `range` that have expenses. */
    sumByMonth: ({startDate, endDate}: DateRange) =>
      executor.selectAll<GroupTotal<CalendarMonth>>(
        `SELECT substr(date, 1, 7) AS key, ${buildDecimalSql('sum(thousandths)')} AS total
        FROM dailyTotals WHERE date BETWEEN ? AND ? GROUP BY 1`,
        [startDate, endDate],
      ),

    /** `key` is null for the expenses whose time is unknown. */
    sumByDayPeriod(filter: ExpenseFilter) {
      const {sql, parameters} = buildExpenseCondition(filter);
      return executor.selectAll<GroupTotal<DayPeriodName | null>>(
        `SELECT CASE ${DAY_PERIOD_CASES} END AS key,
          ${buildDecimalSql('sum(homeThousandths)')} AS total
        FROM expenses WHERE ${sql} GROUP BY 1`,
        parameters,
      );
    },

    /** Returns one summary for each of `dates`, in the same order. */
    listDaySummaries: (dates: readonly CalendarDate[]) =>
      executor.selectAll<DaySummary>(
        `SELECT days.value AS date, ${buildDecimalSql('sum(homeThousandths)')} AS total,
          count(localDate) AS expenseCount,
          count(localDate) - count(homeThousandths) AS unconvertedCount,
          ${buildLatestMoodSql('mood', 'days.value')} AS mood,
          (SELECT categoryId FROM expenses WHERE localDate = days.value AND billDueDate IS NULL
            GROUP BY categoryId ORDER BY sum(homeThousandths) DESC, categoryId LIMIT 1) AS mainCategoryId
        FROM json_each(?) AS days
        LEFT JOIN expenses ON localDate = days.value AND billDueDate IS NULL
        GROUP BY days.key ORDER BY days.key`,
        [JSON.stringify(dates)],
      ),

    /** Returns the dates in `range` that have journal text, ordered by spending without bills. */
    listJournalDatesBySpending(
      {startDate, endDate}: DateRange,
      sortOrder: 'ASC' | 'DESC',
      rowCount: number,
    ): Promise<CalendarDate[]> {
      return selectColumn(
        executor,
        'date',
        `SELECT date FROM journalEntries AS days ${TRACKED_DAY_CLAUSES}
          AND searchText <> '' AND ifnull(unconvertedCount, 0) = 0
        ORDER BY ifnull(nonBillThousandths, 0) ${sortOrder}, date DESC LIMIT ?`,
        [startDate, endDate, rowCount],
      );
    },
  };
}
