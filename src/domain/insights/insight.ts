import {EPOCH_TIMESTAMP} from '@domain/entity';
import type {Entity, Timestamp} from '@domain/types';

import type {InsightEvidence} from './evidence';

export const INSIGHT_KINDS = [
  'moodSpend',
  'billTrend',
  'billAnomaly',
  'priceChange',
  'waste',
  'renewal',
  'overspend',
  'estimate',
] as const;
export const INSIGHT_STATES = ['unread', 'read', 'dismissed'] as const;

export type InsightState = (typeof INSIGHT_STATES)[number];

/**
 * A stored inbox card. Generation writes it `clean` with the epoch as `updatedAt`, so it is never a
 * pending change and never wins a merge. Only a change of `state` stamps it.
 */
export interface Insight extends Entity {
  kind: (typeof INSIGHT_KINDS)[number];
  /** JSON text that matches `insightRefIdsSchema`: the supporting expense ids or dates. */
  refIds: string;
  /**
   * JSON text that matches `insightEvidenceSchema`. Null while the journal no longer supports the
   * card: it is then hidden, and the row only preserves `state`.
   */
  evidence: string | null;
  state: InsightState;
  createdAt: Timestamp;
}

/** A card that the journal supports now. `id` is the same every time that it is generated. */
export interface InsightDraft {
  id: string;
  refIds: string[];
  evidence: InsightEvidence;
}

/** Returns the row of `draft`. It keeps the state and the stamps of `stored`, if there is one. */
export function buildInsight(
  {id, refIds, evidence}: InsightDraft,
  stored: Insight | undefined,
  now: Date,
): Insight {
  return {
    state: 'unread',
    createdAt: now.toISOString(),
    updatedAt: EPOCH_TIMESTAMP,
    syncState: 'clean',
    ...stored,
    id,
    kind: evidence.kind,
    refIds: JSON.stringify(refIds),
    evidence: JSON.stringify(evidence),
  };
}
