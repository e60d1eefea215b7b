import type {BackupOverview, BackupStatus} from '@domain/backup/backupStatus';
import type {Timestamp} from '@domain/types';
import type {Services} from '@services/Services';

export async function loadBackupStatus({repository}: Services): Promise<BackupStatus> {
  return {
    lastBackupAt: await repository.metadata.findValue('lastBackupAt'),
    pendingChangeCount: await repository.backup.countPendingChanges(),
    oldestPendingAt: await repository.backup.findOldestPendingTimestamp(),
  };
}

export async function loadBackupOverview(services: Services): Promise<BackupOverview> {
  return {
    ...(await loadBackupStatus(services)),
    rowCounts: await services.repository.backup.countRows(),
  };
}

/** Unlike the count in BackupStatus, this does not read every pending row. */
export function findOldestPendingTimestamp({repository}: Services): Promise<Timestamp | null> {
  return repository.backup.findOldestPendingTimestamp();
}
