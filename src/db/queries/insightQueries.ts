import {EPOCH_TIMESTAMP} from '@domain/entity';
import type {Insight} from '@domain/insights/insight';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {JSON_LIST} from '../sqlFragments';
import {insightTable} from '../tables/insightTable';
import {createEntityQueries} from './entityQueries';

export function createInsightQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, insightTable),

    /** Returns the cards that have evidence, newest first. */
    listVisible: () =>
      executor.selectAll<Pick<Insight, 'id' | 'state' | 'refIds'> & {evidence: string}>(
        `SELECT id, state, refIds, evidence FROM insights WHERE evidence IS NOT NULL
        ORDER BY createdAt DESC, rowid`,
      ),

    listVisibleIdsExcept(ids: readonly string[]): Promise<string[]> {
      return selectColumn(
        executor,
        'id',
        `SELECT id FROM insights WHERE evidence IS NOT NULL AND id NOT IN ${JSON_LIST}`,
        [JSON.stringify(ids)],
      );
    },

    async countUnread(): Promise<number> {
      const row = await executor.selectFirst<{unreadCount: number}>(
        "SELECT count(*) AS unreadCount FROM insights WHERE evidence IS NOT NULL AND state = 'unread'",
      );
      return row?.unreadCount ?? 0;
    },

    /** Deletes the cards without a tombstone. One whose state was changed keeps only that state. */
    async withdrawByIds(ids: readonly string[]): Promise<void> {
      const idList = JSON.stringify(ids);
      await executor.execute(`DELETE FROM insights WHERE id IN ${JSON_LIST} AND updatedAt = ?`, [
        idList,
        EPOCH_TIMESTAMP,
      ]);
      await executor.execute(
        `UPDATE insights SET evidence = NULL, refIds = '[]' WHERE id IN ${JSON_LIST}`,
        [idList],
      );
    },
  };
}
