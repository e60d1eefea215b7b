import type {Entity} from '@domain/types';

export const REPAIR_ISSUE_KINDS = [
  'duplicateSource',
  'orphanLink',
  'pendingChange',
  'missingRate',
] as const;
export const REPAIR_ISSUE_STATUSES = ['open', 'fixed', 'ignored'] as const;

/**
 * The stored status of an issue that Cleanup & Repair found. Its `syncState` is always `clean`:
 * fixing or ignoring an issue must not raise a pending change.
 */
export interface RepairIssue extends Entity {
  kind: (typeof REPAIR_ISSUE_KINDS)[number];
  /** The comma-separated ids that the issue referred to when `status` was set. */
  refIds: string;
  status: (typeof REPAIR_ISSUE_STATUSES)[number];
}
