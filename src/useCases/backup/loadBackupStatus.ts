import type {BackupStatus} from '@domain/backup/backupStatus';
import type {Services} from '@services/Services';

export async function loadBackupStatus({repository}: Services): Promise<BackupStatus> {
  return {
    lastBackupAt: await repository.metadata.findValue('lastBackupAt'),
    ...(await repository.backup.getPendingChanges()),
  };
}
