import type {MoodTotal} from '@domain/insights/moodAverages';
import type {MoodDay} from '@domain/insights/rankSumTest';
import type {DateRange} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {buildDecimalSql} from '../sqlFragments';

/**
 * Follows `FROM table AS days`. It joins each day's totals, and keeps the days that count in daily
 * statistics: between two bound dates, from the first expense on, and in a month with expenses.
 */
export const TRACKED_DAY_CLAUSES = `LEFT JOIN dailyTotals USING (date)
  WHERE days.date BETWEEN max(?, (SELECT min(date) FROM dailyTotals)) AND ?
    AND (expenseCount IS NOT NULL OR EXISTS (SELECT 1 FROM dailyTotals AS monthDays
      WHERE monthDays.date BETWEEN substr(days.date, 1, 8) AND substr(days.date, 1, 8) || '31'))`;

/** With max(), SQLite takes the bare column `mood` from the latest entry of the day. */
const SELECT_MOOD_DAYS = `SELECT date, mood, max(createdAt || id),
    ifnull(nonBillThousandths, 0) AS thousandths, ifnull(unconvertedCount, 0) AS unconvertedCount
  FROM moodEntries AS days ${TRACKED_DAY_CLAUSES} GROUP BY date`;

/** The date lists are comma-separated. */
interface MoodTotalRow extends Omit<MoodTotal, 'dates' | 'lowSpendDates'> {
  dates: string;
  lowSpendDates: string | null;
}

export function createMoodDayQueries(executor: SqlExecutor) {
  return {
    async countMoodDays({startDate, endDate}: DateRange): Promise<number> {
      const row = await executor.selectFirst<{dayCount: number}>(
        `SELECT count(DISTINCT date) AS dayCount FROM moodEntries AS days ${TRACKED_DAY_CLAUSES}`,
        [startDate, endDate],
      );
      return row?.dayCount ?? 0;
    },

    /** Returns, in date order, the `dayCount` mood days before the last `omittedDayCount`. */
    listMoodDays: ({startDate, endDate}: DateRange, dayCount: number, omittedDayCount: number) =>
      executor.selectAll<MoodDay>(
        `SELECT date, mood, ${buildDecimalSql('thousandths')} AS total
        FROM (${SELECT_MOOD_DAYS} ORDER BY date DESC LIMIT ? OFFSET ?) ORDER BY date`,
        [startDate, endDate, dayCount, omittedDayCount],
      ),

    /** A day with an unconverted expense has an unknown total, so it is never a low-spend day. */
    async sumByDayMood({startDate, endDate}: DateRange): Promise<MoodTotal[]> {
      const rows = await executor.selectAll<MoodTotalRow>(
        `WITH moodDays AS (${SELECT_MOOD_DAYS})
        SELECT mood, group_concat(date) AS dates, ${buildDecimalSql('sum(thousandths)')} AS total,
          sum(unconvertedCount) AS unconvertedCount,
          sum(unconvertedCount = 0 AND thousandths = 0) AS noSpendDayCount,
          group_concat(date) FILTER (WHERE unconvertedCount = 0 AND thousandths <=
            (SELECT sum(thousandths) / count(*) / 2 FROM moodDays)) AS lowSpendDates
        FROM moodDays GROUP BY mood`,
        [startDate, endDate],
      );
      return rows.map(row => ({
        ...row,
        dates: row.dates.split(',').sort(),
        lowSpendDates: row.lowSpendDates?.split(',') ?? [],
      }));
    },
  };
}
