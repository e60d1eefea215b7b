import {CreateBackupScreen} from '@screens/CreateBackupScreen';
import {RestoreBackupScreen} from '@screens/RestoreBackupScreen';

import type {ScreenMap} from '../types';

export type BackupRouteParams = {
  CreateBackup: undefined;
  RestoreBackup: undefined;
};

export const BACKUP_SCREENS: ScreenMap<BackupRouteParams> = {
  CreateBackup: CreateBackupScreen,
  RestoreBackup: RestoreBackupScreen,
};
