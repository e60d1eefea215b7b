import type {Queries} from '@db/repository';
import type {ImportSummary} from '@domain/backup/importSummary';
import {type ReportProgress, scaleProgress} from '@domain/progress';
import {type ArchiveReader, openArchive} from '@fileFormats/archive/archiveReader';
import type {PickedFile} from '@services/FileTransfer';
import type {Services} from '@services/Services';

import {reconvertExpenses} from '../rates/reconvertExpenses';
import {classifyTarget, restoreMetadata, restoreSettings} from './importTarget';
import {mergeArchive} from './mergeArchive';
import type {PhotoDirectory} from './photoImporter';

/** The part of the progress bar for reading the file. The rest is for converting amounts. */
const READING_FRACTION = 0.9;

export interface ImportRequest {
  file: PickedFile;
  /** Restores the archive's rows that have been deleted in this journal. */
  shouldRestoreDeleted: boolean;
  reportProgress: ReportProgress;
}

interface ImportResult {
  summary: ImportSummary;
  /** True when the rows were committed, but storing the archive's settings was rejected. */
  hasSettingsError: boolean;
  /** True when the settings after the import call for notifications. */
  hasReminders: boolean;
}

interface ImportJob extends ImportRequest {
  archive: ArchiveReader;
  writePhotoBase64: PhotoDirectory['writePhotoBase64'];
}

/** Thrown to roll back the transaction of a preview. */
class PreviewRollback extends Error {
  constructor(readonly summary: ImportSummary) {
    super('A preview is always rolled back');
  }
}

function openArchiveFile({fileStorage}: Services, {file, reportProgress}: ImportRequest) {
  return openArchive({
    byteCount: file.byteCount,
    async readBase64(byteOffset, byteCount) {
      await reportProgress((READING_FRACTION * byteOffset) / file.byteCount);
      return fileStorage.readBase64(file.uri, byteOffset, byteCount);
    },
  });
}

async function writeImport(
  {settingsStorage, fileStorage, clock}: Services,
  queries: Queries,
  {archive, shouldRestoreDeleted, reportProgress, writePhotoBase64}: ImportJob,
): Promise<ImportSummary> {
  const localSettings = await settingsStorage.loadSettings();
  const target = await classifyTarget(queries, localSettings, archive.header);
  const photoDirectory = {listPhotoFileNames: fileStorage.listPhotoFileNames, writePhotoBase64};
  const summary = await mergeArchive(archive, {
    queries,
    now: clock.now(),
    shouldRestoreDeleted,
    target,
    photoDirectory,
  });
  if (target === 'emptyJournal') {
    await restoreMetadata(queries, archive.header);
  }
  const {homeCurrency} = target === 'emptyJournal' ? archive.header.settings : localSettings;
  await reconvertExpenses(
    queries,
    homeCurrency,
    scaleProgress(reportProgress, READING_FRACTION, 1),
  );
  await reportProgress(1);
  return summary;
}

/** Runs the import without its photo writes and rolls it back, so the counts are the import's own. */
export async function previewBackup(
  services: Services,
  request: ImportRequest,
): Promise<ImportSummary> {
  const archive = await openArchiveFile(services, request);
  const job = {...request, archive, writePhotoBase64: async () => {}};
  try {
    return await services.repository.runTransaction(async queries => {
      throw new PreviewRollback(await writeImport(services, queries, job));
    });
  } catch (error) {
    if (error instanceof PreviewRollback) {
      return error.summary;
    }
    throw error;
  }
}

/** Merges an archive into the journal. After a rejection no row, photo or setting has changed. */
export async function importBackup(
  services: Services,
  request: ImportRequest,
): Promise<ImportResult> {
  const {repository, fileStorage, settingsStorage} = services;
  const archive = await openArchiveFile(services, request);
  const previousFileNames = new Set(await fileStorage.listPhotoFileNames());
  const newFileNames: string[] = [];

  function writePhotoBase64(fileName: string, base64: string) {
    if (!previousFileNames.has(fileName)) {
      newFileNames.push(fileName);
    }
    return fileStorage.writePhotoBase64(fileName, base64);
  }

  const summary = await repository
    .runTransaction(queries =>
      writeImport(services, queries, {...request, archive, writePhotoBase64}),
    )
    .catch(async error => {
      // A photo that cannot be deleted has no receipt, so the next photo cleanup removes it.
      await Promise.allSettled(newFileNames.map(fileName => fileStorage.deletePhoto(fileName)));
      throw error;
    });
  const hasSettingsError =
    summary.target === 'emptyJournal' &&
    !(await restoreSettings(services, archive.header.settings));
  const {dailyReminderTime, areBillRemindersEnabled} = await settingsStorage.loadSettings();
  const hasBillReminders = areBillRemindersEnabled && summary.archiveRowCounts.bills > 0;
  return {summary, hasSettingsError, hasReminders: dailyReminderTime !== null || hasBillReminders};
}
