import type {BackupStatus} from '@domain/backup/backupStatus';
import {
  buildMissingRateFindings,
  partitionFindings,
  type RepairFinding,
} from '@domain/repair/repairFindings';
import type {Timestamp} from '@domain/types';
import type {Services} from '@services/Services';

import {loadBackupStatus} from '../backup/loadBackupStatus';

export interface DataStatus extends BackupStatus {
  lastRateRefreshAt: Timestamp | null;
  /** The open `missingRate` findings. They affect totals, so they are listed without a full check. */
  missingRateFindings: RepairFinding[];
}

export async function loadDataStatus(services: Services): Promise<DataStatus> {
  const {repair, metadata} = services.repository;
  const findings = buildMissingRateFindings(await repair.listMissingRates());
  return {
    ...(await loadBackupStatus(services)),
    lastRateRefreshAt: await metadata.findValue('lastRateRefreshAt'),
    missingRateFindings: partitionFindings(findings, await repair.listAll()).openFindings,
  };
}
