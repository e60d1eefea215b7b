import type {BackupOverview, BackupStatus} from '@domain/backup/backupStatus';
import type {Services} from '@services/Services';

export async function loadBackupStatus({repository}: Services): Promise<BackupStatus> {
  return {
    lastBackupAt: await repository.metadata.findValue('lastBackupAt'),
    ...(await repository.backup.getPendingChanges()),
  };
}

export async function loadBackupOverview(services: Services): Promise<BackupOverview> {
  return {
    ...(await loadBackupStatus(services)),
    rowCounts: await services.repository.backup.countRows(),
  };
}
