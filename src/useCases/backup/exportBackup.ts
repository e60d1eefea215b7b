import type {Queries} from '@db/repository';
import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {ReportProgress} from '@domain/progress';
import type {Timestamp} from '@domain/types';
import type {ArchiveHeader} from '@fileFormats/archive/archiveFormat';
import type {ExportMethod, TransferResult} from '@services/FileTransfer';
import type {Services} from '@services/Services';

import {type ExportedChanges, writeBackupFile} from './writeBackupFile';

interface ExportRequest {
  method: ExportMethod;
  reportProgress: ReportProgress;
}

function buildFileName(now: Date): string {
  return `spentiment-backup-${toCalendarDate(now)}-${toTimeOfDay(now).replace(':', '')}.json`;
}

/** The first backup gives the journal its id. */
async function prepareHeader(
  {settingsStorage, generateId}: Services,
  {metadata}: Queries,
  createdAt: Timestamp,
): Promise<ArchiveHeader> {
  const journalId = (await metadata.findValue('journalId')) ?? generateId();
  await metadata.saveValue('journalId', journalId);
  return {
    createdAt,
    journalId,
    lastRateRefreshAt: await metadata.findValue('lastRateRefreshAt'),
    settings: await settingsStorage.loadSettings(),
  };
}

async function recordCompletedBackup(
  {backup, metadata}: Queries,
  {pages, tombstones}: ExportedChanges,
  createdAt: Timestamp,
): Promise<void> {
  for (const {tableName, versions} of pages) {
    await backup.markRowsClean(tableName, versions);
  }
  await backup.markTombstonesClean(tombstones);
  await metadata.saveValue('lastBackupAt', createdAt);
}

/** Writes a full backup, then shares or saves it. Changes stay pending unless that completes. */
export async function exportBackup(
  services: Services,
  {method, reportProgress}: ExportRequest,
): Promise<TransferResult> {
  const {repository, fileStorage, fileTransfer, clock} = services;
  const now = clock.now();
  const fileName = buildFileName(now);
  const fileUri = await fileStorage.createTemporaryFile(fileName);
  const changes = await repository
    .runTransaction(async queries => {
      const header = await prepareHeader(services, queries, now.toISOString());
      await queries.backup.saveCurrentJournalVersions();
      return writeBackupFile(queries, {fileStorage, fileUri, header, reportProgress});
    })
    .catch(async error => {
      // Truncates the partial file, which may be what filled the storage.
      await Promise.allSettled([fileStorage.createTemporaryFile(fileName)]);
      throw error;
    });

  const result = await fileTransfer[method]({
    uri: fileUri,
    name: fileName,
    mimeType: 'application/json',
  });
  if (result === 'completed') {
    await repository.runTransaction(queries =>
      recordCompletedBackup(queries, changes, now.toISOString()),
    );
  }
  return result;
}
