import type {CalendarDate, DateRange, MoodEntry} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {buildLatestMoodSql, LATEST_MOOD_FIRST} from '../sqlFragments';
import {moodEntryTable} from '../tables/moodEntryTable';
import {createEntityQueries, selectRows} from './entityQueries';

export function createMoodQueries(executor: SqlExecutor) {
  /** Returns the entries of `date`, latest first. */
  function listByDate(date: CalendarDate): Promise<MoodEntry[]> {
    return selectRows(executor, moodEntryTable, `WHERE date = ? ${LATEST_MOOD_FIRST}`, [date]);
  }

  return {
    ...createEntityQueries(executor, moodEntryTable),
    listByDate,

    async findLatestByDate(date: CalendarDate): Promise<MoodEntry | null> {
      const [latestEntry] = await listByDate(date);
      return latestEntry ?? null;
    },

    /** Returns the latest mood of each day in `range` that has one, in date order. */
    listDailyMoods: ({startDate, endDate}: DateRange) =>
      executor.selectAll<Pick<MoodEntry, 'date' | 'mood'>>(
        `SELECT date, ${buildLatestMoodSql('mood', 'days.date')} AS mood
        FROM moodEntries AS days WHERE date BETWEEN ? AND ? GROUP BY date`,
        [startDate, endDate],
      ),
  };
}
