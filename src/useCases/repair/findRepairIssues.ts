import {
  buildDuplicateSourceFindings,
  buildMissingRateFindings,
  buildOrphanLinkFindings,
  buildPendingChangeFindings,
  partitionFindings,
} from '@domain/repair/repairFindings';
import type {Services} from '@services/Services';

import {loadBackupStatus} from '../backup/loadBackupStatus';

/** Checks the whole journal and writes nothing. */
export async function findRepairIssues(services: Services) {
  const {repair, payWithSources} = services.repository;
  const findings = [
    ...buildMissingRateFindings(await repair.listMissingRates()),
    ...buildDuplicateSourceFindings(await payWithSources.listAll()),
    ...buildOrphanLinkFindings(await repair.listOrphanLinks()),
    ...buildPendingChangeFindings(await loadBackupStatus(services)),
  ];
  return partitionFindings(findings, await repair.listAll());
}
