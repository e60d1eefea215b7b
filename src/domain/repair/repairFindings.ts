import type {BackupStatus} from '@domain/backup/backupStatus';
import {EPOCH_TIMESTAMP} from '@domain/entity';
import type {CurrencyCode, PayWithSource} from '@domain/types';

import {planSourceMerges} from './planSourceMerges';
import type {RepairIssue} from './repairIssue';

export const LINK_FIELDS = ['billId', 'journalEntryId'] as const;
export type LinkField = (typeof LINK_FIELDS)[number];

/** The expenses whose `linkField` holds `targetId`, which no row has. */
export interface OrphanLink {
  linkField: LinkField;
  targetId: string;
  expenseCount: number;
}

/** The expenses that have no `homeAmount` because `currency` has no rate. */
export interface MissingRate {
  currency: CurrencyCode;
  firstExpenseId: string;
  expenseCount: number;
}

type FindingDetails =
  | {kind: 'duplicateSource'; name: string; normalizedName: string; sourceCount: number}
  | {kind: 'orphanLink'; linkField: LinkField; expenseCount: number}
  | {kind: 'missingRate'; currency: CurrencyCode; expenseCount: number}
  | {kind: 'pendingChange'; changeCount: number};

/** An issue that the data has now. The same issue gets the same `id` in every run and journal. */
export type RepairFinding = Pick<RepairIssue, 'id' | 'refIds'> & FindingDetails;

function buildFinding(key: string, refIds: string[], details: FindingDetails): RepairFinding {
  return {id: `${details.kind}:${key}`, refIds: [...refIds].sort().join(','), ...details};
}

export function buildDuplicateSourceFindings(sources: readonly PayWithSource[]): RepairFinding[] {
  return planSourceMerges(sources).map(({keptSource, duplicateIds}) =>
    buildFinding(keptSource.id, [keptSource.id, ...duplicateIds], {
      kind: 'duplicateSource',
      name: keptSource.name,
      normalizedName: keptSource.normalizedName,
      sourceCount: duplicateIds.length + 1,
    }),
  );
}

/** Returns at most one finding for each link field. */
export function buildOrphanLinkFindings(orphanLinks: readonly OrphanLink[]): RepairFinding[] {
  return LINK_FIELDS.flatMap(linkField => {
    const links = orphanLinks.filter(link => link.linkField === linkField);
    const targetIds = links.map(link => link.targetId);
    const expenseCount = links.reduce((sum, link) => sum + link.expenseCount, 0);
    return expenseCount === 0
      ? []
      : buildFinding(linkField, targetIds, {kind: 'orphanLink', linkField, expenseCount});
  });
}

/** A finding refers to its first expense only, so later expenses do not reopen an ignored one. */
export function buildMissingRateFindings(missingRates: readonly MissingRate[]): RepairFinding[] {
  return missingRates.map(({currency, firstExpenseId, expenseCount}) =>
    buildFinding(currency, [firstExpenseId], {kind: 'missingRate', currency, expenseCount}),
  );
}

/** The finding refers to the last backup, so an ignored one reopens after the next backup. */
export function buildPendingChangeFindings({
  lastBackupAt,
  pendingChangeCount,
}: BackupStatus): RepairFinding[] {
  if (pendingChangeCount === 0) {
    return [];
  }
  const refIds = [lastBackupAt ?? EPOCH_TIMESTAMP];
  return [buildFinding('backup', refIds, {kind: 'pendingChange', changeCount: pendingChangeCount})];
}

/** A finding stays ignored until its `refIds` change, as when a third duplicate appears. */
export function partitionFindings(
  findings: readonly RepairFinding[],
  storedIssues: readonly RepairIssue[],
) {
  function isIgnored({id, refIds}: RepairFinding): boolean {
    return storedIssues.some(
      issue => issue.id === id && issue.refIds === refIds && issue.status === 'ignored',
    );
  }
  return {
    openFindings: findings.filter(finding => !isIgnored(finding)),
    ignoredFindings: findings.filter(isIgnored),
  };
}
