import type {ScreenMap} from '../types';

export type BackupRouteParams = {
  CreateBackup: undefined;
  RestoreBackup: undefined;
};

export const BACKUP_SCREENS: ScreenMap<BackupRouteParams> = {};
