import {createTableRecord, type RowCounts} from '@domain/backup/archivedTables';

import type {ContentRecord} from './archiveFormat';

/** The content of the end record, with which a reader detects a missing record. */
export interface RecordCounts extends RowCounts {
  photos: number;
}

export function createRecordCounts(): RecordCounts {
  return {...createTableRecord(() => 0), tombstones: 0, journalVersions: 0, photos: 0};
}

export function countRecord(counts: RecordCounts, record: ContentRecord): void {
  if (record.type === 'photo') {
    counts.photos += 1;
  } else {
    counts[record.table] += record.rows.length;
  }
}
