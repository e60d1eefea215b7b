import {applyEdit} from '@domain/entity';
import type {StoredSummary} from '@domain/household/summary';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';

/** Returns the row that `restoreSummary` needs. */
export function removeSummary(services: Services, summaryId: string): Promise<StoredSummary> {
  return runWrite(services, async ({queries, now}) => {
    const storedSummary = await queries.household.summaries.getById(summaryId);
    await queries.household.summaries.deleteByIds([summaryId], now);
    return storedSummary;
  });
}

/** Keeps a summary of the same sender and month that was imported after the removal. */
export function restoreSummary(services: Services, removedSummary: StoredSummary): Promise<void> {
  return runWrite(services, async ({queries, now}) => {
    if (!(await queries.household.summaries.findById(removedSummary.id))) {
      await queries.household.summaries.save(applyEdit(removedSummary, {}, now));
    }
  });
}
