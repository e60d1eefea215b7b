import {createHash} from 'node:crypto';

import {MAX_ARCHIVE_BYTE_COUNT} from '@domain/backup/limits';
import {ignoreProgress} from '@domain/progress';
import {createReceiptDraft} from '@domain/receipts/receiptDraft';
import {exportBackup} from '@useCases/backup/exportBackup';
import {importBackup, previewBackup} from '@useCases/backup/importBackup';
import {loadExpense} from '@useCases/expenses/loadExpense';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {generateTestId, TEST_DATE} from './builders';
import {createTestServices} from './createTestServices';

let elapsedMs = 0;

/** Returns Services on a clock that all of them share, and that advances at every reading. */
export async function createJournal(options = {}) {
  const now = () => new Date(new Date(`${TEST_DATE}T13:05`).getTime() + (elapsedMs += 10));
  return {...(await createTestServices(options)), clock: {now}};
}

export function startExport(services, overrides = {}) {
  return exportBackup(services, {method: 'saveFile', reportProgress: ignoreProgress, ...overrides});
}

export async function exportArchive(services) {
  await startExport(services);
  return services.fileTransfer.getLastExportedText();
}

async function buildImportRequest({fileTransfer}, content, overrides) {
  fileTransfer.setPickedFile('backup.bin', content);
  const file = await fileTransfer.pickFile(MAX_ARCHIVE_BYTE_COUNT);
  return {file, shouldRestoreDeleted: false, reportProgress: ignoreProgress, ...overrides};
}

export async function importArchive(services, content, overrides = {}) {
  return importBackup(services, await buildImportRequest(services, content, overrides));
}

export async function previewArchive(services, content, overrides = {}) {
  return previewBackup(services, await buildImportRequest(services, content, overrides));
}

/** Returns a new journal into which `content` has been imported. */
export async function restoreArchive(content) {
  const services = await createJournal();
  await importArchive(services, content);
  return services;
}

export async function cloneJournal(services) {
  return restoreArchive(await exportArchive(services));
}

/** Both journals export first, and then each imports the other's archive. */
export async function exchangeArchives(firstJournal, secondJournal) {
  const firstArchive = await exportArchive(firstJournal);
  const secondArchive = await exportArchive(secondJournal);
  await importArchive(firstJournal, secondArchive);
  await importArchive(secondJournal, firstArchive);
}

/** Returns `archive` after `editRecords` has changed its parsed records in place. */
export function editArchive(archive, editRecords) {
  const records = JSON.parse(archive);
  editRecords(records);
  return `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;
}

export function editFirstRow(archive, tableName, changes) {
  return editArchive(archive, records =>
    Object.assign(records.find(({table}) => table === tableName).rows[0], changes),
  );
}

export async function editExpense(services, expenseId, changes) {
  return saveExpense(services, {...(await loadExpense(services, expenseId)), ...changes});
}

/** Stores a photo and returns its receipt, for the `receipt` field of an expense. */
export async function storeReceipt({fileStorage}, content = Buffer.from([0xff, 0xd8, 0x00, 0x80])) {
  const receipt = createReceiptDraft(generateTestId());
  await fileStorage.writePhotoBase64(receipt.imageUri, content.toString('base64'));
  return receipt;
}

export function writeText(services, text, date = TEST_DATE) {
  return saveJournalText(services, {date, text});
}

export function findEntry({repository}, date = TEST_DATE) {
  return repository.journalEntries.findByDate(date);
}

export async function listTableNames({database}) {
  const tables = await database.driver.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return tables.map(({name}) => name);
}

/** Returns every column of every table, read with plain SQL instead of the code under test. */
export async function readTables(services) {
  const tables = {};
  for (const name of await listTableNames(services)) {
    tables[name] = await services.database.driver.execute(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return tables;
}

export async function hashPhotos({fileStorage}) {
  const hashes = {};
  for (const [fileName, blob] of fileStorage.photos) {
    hashes[fileName] = createHash('sha256')
      .update(Buffer.from(await blob.arrayBuffer()))
      .digest('hex');
  }
  return hashes;
}

export async function readStoredState(services) {
  return {
    tables: await readTables(services),
    photoHashes: await hashPhotos(services),
    settings: await services.settingsStorage.loadSettings(),
  };
}
