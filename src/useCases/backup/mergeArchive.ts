import {ENTITY_TABLE_NAMES} from '@domain/backup/archivedTables';
import {hasChanges, type ImportSummary, sumMergeCounts} from '@domain/backup/importSummary';
import {EPOCH_TIMESTAMP} from '@domain/entity';
import type {TableRecord} from '@fileFormats/archive/archiveFormat';
import type {ArchiveReader} from '@fileFormats/archive/archiveReader';

import {
  createMergeContext,
  indexTombstones,
  type MergeContext,
  type MergeOptions,
} from './mergeContext';
import {mergeJournalEntries} from './mergeJournalEntries';
import {
  applyIncomingDeletions,
  mergeExpenses,
  mergeReceipts,
  mergeTableRows,
} from './mergeTableRows';
import {createPhotoImporter, type PhotoDirectory} from './photoImporter';

interface ArchiveMergeOptions extends MergeOptions {
  photoDirectory: PhotoDirectory;
}

async function mergeRecord(context: MergeContext, record: TableRecord): Promise<void> {
  switch (record.table) {
    case 'tombstones':
      return indexTombstones(context.incomingTombstones, record.rows);
    case 'journalVersions':
      return record.rows.forEach(version => context.incomingJournalVersions.push(version));
    case 'journalEntries':
      return record.rows.forEach(entry => context.incomingJournalEntries.push(entry));
    case 'expenses':
      return mergeExpenses(context, record.rows);
    case 'receipts':
      return mergeReceipts(context, record.rows);
    default:
      return mergeTableRows(context, record.table, record.rows);
  }
}

async function repairReferences({queries, countsByTable, target}: MergeContext): Promise<void> {
  await queries.backup.replaceMissingCategories();
  // A plain restore reproduces every link, even one that Cleanup & Repair has yet to report.
  const isPlainRestore =
    target === 'emptyJournal' && sumMergeCounts(countsByTable, 'deletedLocally') === 0;
  if (!isPlainRestore && hasChanges(countsByTable)) {
    await queries.backup.relinkDays();
    await queries.bills.relinkRestoredBills(new Date(EPOCH_TIMESTAMP));
  }
}

/** Merges the rows and photos of `archive` as it is read. Requires a transaction. */
export async function mergeArchive(
  archive: ArchiveReader,
  {photoDirectory, ...options}: ArchiveMergeOptions,
): Promise<ImportSummary> {
  const context = await createMergeContext(options);
  const importPhoto = await createPhotoImporter(context, photoDirectory);
  const archiveRowCounts = await archive.readContent(record =>
    record.type === 'photo' ? importPhoto(record) : mergeRecord(context, record),
  );
  const combinedEntryCount = await mergeJournalEntries(context);
  for (const tableName of ENTITY_TABLE_NAMES) {
    if (tableName !== 'journalEntries' && context.incomingTombstones[tableName].size > 0) {
      await applyIncomingDeletions(context, tableName);
    }
  }
  await repairReferences(context);
  return {
    createdAt: archive.header.createdAt,
    target: context.target,
    archiveRowCounts,
    countsByTable: context.countsByTable,
    combinedEntryCount,
  };
}
