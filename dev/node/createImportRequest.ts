import {MAX_ARCHIVE_BYTE_COUNT} from '@domain/backup/limits';
import {ignoreProgress} from '@domain/progress';
import type {ImportRequest} from '@useCases/backup/importBackup';

import {describeFile} from './nodeFileTransfer';

/** Returns the request that the app makes after the user picks the archive at `filePath`. */
export async function createImportRequest(filePath: string): Promise<ImportRequest> {
  return {
    file: await describeFile(filePath, MAX_ARCHIVE_BYTE_COUNT),
    shouldRestoreDeleted: false,
    reportProgress: ignoreProgress,
  };
}
