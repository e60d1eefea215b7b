import type {CalendarMonth} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {householdProfileTable} from '../tables/householdProfileTable';
import {householdSummaryTable} from '../tables/householdSummaryTable';
import {createEntityQueries, selectRows} from './entityQueries';

export function createHouseholdQueries(executor: SqlExecutor) {
  return {
    profiles: createEntityQueries(executor, householdProfileTable),
    summaries: createEntityQueries(executor, householdSummaryTable),

    listSummariesByMonth: (month: CalendarMonth) =>
      selectRows(executor, householdSummaryTable, 'WHERE month = ? ORDER BY senderName, id', [
        month,
      ]),

    /** Returns the months that have a received summary, latest first. */
    listReceivedMonths(): Promise<CalendarMonth[]> {
      return selectColumn(
        executor,
        'month',
        `SELECT DISTINCT month FROM householdSummaries
        WHERE direction = 'received' ORDER BY month DESC`,
      );
    },
  };
}
