import type {SqlExecutor} from '../connection';
import {JSON_LIST} from '../sqlFragments';
import {insightTable} from '../tables/insightTable';
import {createEntityQueries, selectRows} from './entityQueries';

export function createInsightQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, insightTable),

    /** Returns the cards that have evidence, newest first. */
    listVisible: () =>
      selectRows(
        executor,
        insightTable,
        'WHERE evidence IS NOT NULL ORDER BY createdAt DESC, rowid',
      ),

    async countUnread(): Promise<number> {
      const row = await executor.selectFirst<{unreadCount: number}>(
        "SELECT count(*) AS unreadCount FROM insights WHERE evidence IS NOT NULL AND state = 'unread'",
      );
      return row?.unreadCount ?? 0;
    },

    /** Hides every card whose id is not in `ids`. It keeps `state`, `updatedAt` and `syncState`. */
    clearEvidenceExcept: (ids: readonly string[]) =>
      executor.execute(
        `UPDATE insights SET evidence = NULL, refIds = '[]'
        WHERE evidence IS NOT NULL AND id NOT IN ${JSON_LIST}`,
        [JSON.stringify(ids)],
      ),
  };
}
