import {applyEdit} from '@domain/entity';
import type {InsightEvidence} from '@domain/insights/evidence';
import type {InsightDraft, InsightState} from '@domain/insights/insight';
import type {Services} from '@services/Services';

import {readExcerpt} from './readDayDetails';

export interface InboxCard extends InsightDraft {
  state: InsightState;
  /** The journal text of an overspend day, which is read here and never stored with the card. */
  excerpt: string;
}

/** Returns the visible cards in every state, newest first. */
export async function loadInbox({repository}: Services): Promise<InboxCard[]> {
  const cards: InboxCard[] = [];
  for (const row of await repository.insights.listVisible()) {
    const evidence: InsightEvidence = JSON.parse(row.evidence);
    const journal =
      evidence.kind === 'overspend' ? await readExcerpt(repository, evidence.date) : null;
    cards.push({...row, refIds: JSON.parse(row.refIds), evidence, excerpt: journal?.excerpt ?? ''});
  }
  return cards;
}

export function countUnreadInsights({repository}: Services): Promise<number> {
  return repository.insights.countUnread();
}

/** Ignores an id whose card has been withdrawn. */
export function setInsightState(
  {repository, clock}: Services,
  {ids, state}: {ids: string[]; state: InsightState},
): Promise<void> {
  return repository.runTransaction(async ({insights}) => {
    const rows = await insights.listByIds(ids);
    await insights.saveAll(rows.map(row => applyEdit(row, {state}, clock.now())));
  });
}
