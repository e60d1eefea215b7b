import {buildInsight, type Insight} from '@domain/insights/insight';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {readInsightDrafts} from './readInsightDrafts';

function hasSameContent(row: Insight, stored: Insight | undefined): boolean {
  return row.evidence === stored?.evidence && row.refIds === stored.refIds;
}

/**
 * Makes the stored cards match the journal, and preserves their states. It is idempotent.
 * Returns true when it wrote a row.
 */
export async function generateInsights(services: Services, today: CalendarDate): Promise<boolean> {
  const drafts = await readInsightDrafts(services, today);
  const draftIds = drafts.map(({id}) => id);
  const now = services.clock.now();

  return services.repository.runTransaction(async ({insights}) => {
    const storedById = new Map((await insights.listByIds(draftIds)).map(row => [row.id, row]));
    const changedRows = drafts
      .map(draft => buildInsight(draft, storedById.get(draft.id), now))
      .filter(row => !hasSameContent(row, storedById.get(row.id)));
    const obsoleteIds = await insights.listVisibleIdsExcept(draftIds);
    await insights.saveAll(changedRows);
    if (obsoleteIds.length > 0) {
      await insights.withdrawByIds(obsoleteIds);
    }
    return changedRows.length > 0 || obsoleteIds.length > 0;
  });
}
