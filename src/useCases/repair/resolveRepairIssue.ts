import {createEditStamp, createLaterTimestamp} from '@domain/entity';
import {planSourceMerges} from '@domain/repair/planSourceMerges';
import type {RepairFinding} from '@domain/repair/repairFindings';
import type {RepairIssue} from '@domain/repair/repairIssue';
import type {Services} from '@services/Services';

import {runWrite, type WriteContext} from '../writeContext';

/** The other kinds need the user: a rate to type, or a destination for the backup. */
type AutoFixableFinding = Extract<RepairFinding, {kind: 'duplicateSource' | 'orphanLink'}>;

interface StatusChange {
  finding: RepairFinding;
  status: RepairIssue['status'];
}

async function writeStatus({queries, now}: WriteContext, {finding, status}: StatusChange) {
  const {id, kind, refIds} = finding;
  const storedIssue = await queries.repair.findById(id);
  const updatedAt = createLaterTimestamp(now, storedIssue?.updatedAt);
  await queries.repair.save({id, kind, refIds, status, updatedAt, syncState: 'clean'});
}

async function mergeDuplicateSources({queries, now}: WriteContext, normalizedName: string) {
  const sources = await queries.payWithSources.listAll();
  const duplicates = sources.filter(source => source.normalizedName === normalizedName);
  for (const {keptSource, duplicateIds} of planSourceMerges(duplicates)) {
    for (const payWithId of duplicateIds) {
      await queries.expenses.updateMatching({payWithId}, {payWithId: keptSource.id}, now);
    }
    await queries.payWithSources.deleteByIds(duplicateIds, now);
    await queries.payWithSources.save({...keptSource, ...createEditStamp(now, keptSource)});
  }
}

export function fixRepairIssue(services: Services, finding: AutoFixableFinding): Promise<void> {
  return runWrite(services, async context => {
    if (finding.kind === 'duplicateSource') {
      await mergeDuplicateSources(context, finding.normalizedName);
    } else {
      await context.queries.repair.clearOrphanLinks(finding.linkField, context.now);
    }
    await writeStatus(context, {finding, status: 'fixed'});
  });
}

export function setRepairIssueStatus(services: Services, change: StatusChange): Promise<void> {
  return runWrite(services, context => writeStatus(context, change));
}
