import type {RowVersion} from '@db/queries/backupQueries';
import type {Queries} from '@db/repository';
import {
  type ArchivedRows,
  type ArchivedTableName,
  ENTITY_TABLE_NAMES,
  type EntityRows,
  type EntityTableName,
  type Tombstone,
} from '@domain/backup/archivedTables';
import type {ReportProgress} from '@domain/progress';
import type {ArchiveHeader, ContentRecord, TableRecord} from '@fileFormats/archive/archiveFormat';
import {startArchive} from '@fileFormats/archive/archiveWriter';
import type {FileStorage} from '@services/FileStorage';

const PAGE_ROW_COUNT = 500;
/** A photo takes about as long to write as this many rows. */
const PHOTO_PROGRESS_WEIGHT = 100;

/** The changes that the file holds. They become clean once it has been shared or saved. */
export interface ExportedChanges {
  tombstones: Tombstone[];
  pages: {tableName: EntityTableName; versions: RowVersion[]}[];
}

interface BackupFileOptions {
  fileStorage: FileStorage;
  fileUri: string;
  header: ArchiveHeader;
  reportProgress: ReportProgress;
}

type WriteRecord = (record: ContentRecord) => Promise<void>;

async function visitPages<Name extends EntityTableName>(
  {backup}: Queries,
  tableName: Name,
  visitPage: (rows: EntityRows[Name][]) => Promise<void>,
): Promise<void> {
  let rows = await backup.listRowsAfter(tableName, null, PAGE_ROW_COUNT);
  let lastRow = rows.at(-1);
  while (lastRow) {
    await visitPage(rows);
    rows = await backup.listRowsAfter(tableName, lastRow.id, PAGE_ROW_COUNT);
    lastRow = rows.at(-1);
  }
}

async function writeRows<Name extends ArchivedTableName>(
  writeRecord: WriteRecord,
  table: Name,
  rows: ArchivedRows[Name][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += PAGE_ROW_COUNT) {
    await writeRecord({
      type: 'rows',
      table,
      rows: rows.slice(offset, offset + PAGE_ROW_COUNT),
    } as TableRecord);
  }
}

async function writeTables(queries: Queries, writeRecord: WriteRecord): Promise<ExportedChanges> {
  const changes: ExportedChanges = {tombstones: await queries.backup.listTombstones(), pages: []};
  await writeRows(writeRecord, 'tombstones', changes.tombstones);
  await writeRows(writeRecord, 'journalVersions', await queries.backup.listJournalVersions());
  for (const tableName of ENTITY_TABLE_NAMES) {
    await visitPages(queries, tableName, async rows => {
      await writeRows(writeRecord, tableName, rows);
      const pendingRows = rows.filter(row => row.syncState === 'pending');
      if (pendingRows.length > 0) {
        changes.pages.push({tableName, versions: pendingRows.map(row => [row.id, row.updatedAt])});
      }
    });
  }
  return changes;
}

/** Skips a receipt whose photo is missing, which must not prevent a backup of everything else. */
async function writePhotos(
  queries: Queries,
  fileStorage: FileStorage,
  writeRecord: WriteRecord,
): Promise<void> {
  const fileNames = new Set(await fileStorage.listPhotoFileNames());
  await visitPages(queries, 'receipts', async receipts => {
    for (const {id, imageUri} of receipts.filter(receipt => fileNames.has(receipt.imageUri))) {
      const base64 = await fileStorage.readPhotoBase64(imageUri);
      await writeRecord({type: 'photo', receiptId: id, base64});
    }
  });
}

/** Requires a transaction, so that the file holds one consistent state of the journal. */
export async function writeBackupFile(
  queries: Queries,
  {fileStorage, fileUri, header, reportProgress}: BackupFileOptions,
): Promise<ExportedChanges> {
  const writer = await startArchive(header, base64 => fileStorage.appendBase64(fileUri, base64));
  const rowCounts = await queries.backup.countRows();
  const rowCount = Object.values(rowCounts).reduce((total, count) => total + count);
  const totalWeight = rowCount + rowCounts.receipts * PHOTO_PROGRESS_WEIGHT;
  let writtenWeight = 0;

  async function writeRecord(record: ContentRecord) {
    await writer.writeRecord(record);
    writtenWeight += record.type === 'photo' ? PHOTO_PROGRESS_WEIGHT : record.rows.length;
    await reportProgress(writtenWeight / totalWeight);
  }

  const changes = await writeTables(queries, writeRecord);
  await writePhotos(queries, fileStorage, writeRecord);
  await writer.writeEnd();
  return changes;
}
