import {createEditStamp} from '@domain/entity';
import {buildSummaryId, type HouseholdSummary, type StoredSummary} from '@domain/household/summary';

import type {WriteContext} from '../writeContext';

/** Stores `summary` in place of any other of the same sender and month. */
export async function writeSummary(
  {queries, now}: WriteContext,
  summary: HouseholdSummary,
  direction: StoredSummary['direction'],
): Promise<void> {
  const id = buildSummaryId(summary.senderId, summary.month);
  const storedSummary = await queries.household.summaries.findById(id);
  await queries.household.summaries.save({
    ...summary,
    id,
    direction,
    lines: JSON.stringify(summary.lines),
    ...createEditStamp(now, storedSummary),
  });
}
