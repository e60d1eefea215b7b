import type {MoodTotal} from '@domain/insights/moodAverages';
import type {MoodDay} from '@domain/insights/rankSumTest';
import type {DateRange} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {buildDecimalSql} from '../sqlFragments';

/**
 * The condition that `days.date` counts in daily statistics: it is within the two bound dates, not
 * before the first expense, and in a month that has expenses.
 */
export const TRACKED_DAY_CONDITION = `
  days.date BETWEEN max(?, (SELECT min(date) FROM dailyTotals)) AND ?
  AND EXISTS (SELECT 1 FROM dailyTotals AS monthDays
    WHERE monthDays.date BETWEEN substr(days.date, 1, 8) AND substr(days.date, 1, 8) || '31')`;

/** With max(), SQLite takes the bare column `mood` from the latest entry of the day. */
const DAILY_MOODS = `SELECT date, mood, max(createdAt || id) FROM moodEntries AS days
  WHERE ${TRACKED_DAY_CONDITION} GROUP BY date`;

/** The date lists are comma-separated. */
interface MoodTotalRow extends Omit<MoodTotal, 'dates' | 'lowSpendDates'> {
  dates: string;
  lowSpendDates: string | null;
}

export function createMoodDayQueries(executor: SqlExecutor) {
  return {
    async countMoodDays({startDate, endDate}: DateRange): Promise<number> {
      const row = await executor.selectFirst<{dayCount: number}>(
        `SELECT count(DISTINCT date) AS dayCount FROM moodEntries AS days
        WHERE ${TRACKED_DAY_CONDITION}`,
        [startDate, endDate],
      );
      return row?.dayCount ?? 0;
    },

    /** Returns `dayCount` mood days of `range` in date order, skipping the first `offset`. */
    listMoodDays: ({startDate, endDate}: DateRange, offset: number, dayCount: number) =>
      executor.selectAll<MoodDay>(
        `SELECT date, mood, ${buildDecimalSql('ifnull(nonBillThousandths, 0)')} AS total
        FROM (${DAILY_MOODS} ORDER BY date LIMIT ? OFFSET ?)
        LEFT JOIN dailyTotals USING (date) ORDER BY date`,
        [startDate, endDate, dayCount, offset],
      ),

    /** A day with an unconverted expense has an unknown total, so it is never a low-spend day. */
    async sumByDayMood({startDate, endDate}: DateRange): Promise<MoodTotal[]> {
      const rows = await executor.selectAll<MoodTotalRow>(
        `WITH moodDays AS (
          SELECT date, mood, ifnull(nonBillThousandths, 0) AS thousandths,
            ifnull(unconvertedCount, 0) AS unconvertedCount
          FROM (${DAILY_MOODS}) LEFT JOIN dailyTotals USING (date))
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
