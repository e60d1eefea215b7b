import type {ArchivedRows, ArchivedTableName} from '@domain/backup/archivedTables';
import type {Settings} from '@domain/settings';
import type {Timestamp} from '@domain/types';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

export const ARCHIVE_FORMAT = 'spentiment-backup';
export const ARCHIVE_FORMAT_VERSION = 1;

export interface ArchiveHeader {
  createdAt: Timestamp;
  journalId: string;
  lastRateRefreshAt: Timestamp | null;
  settings: Settings;
}

/** Some rows of one table. */
export type TableRecord<Name extends ArchivedTableName = ArchivedTableName> = {
  [Table in Name]: {type: 'rows'; table: Table; rows: ArchivedRows[Table][]};
}[Name];

export interface PhotoRecord {
  type: 'photo';
  receiptId: string;
  base64: string;
}

export type ContentRecord = TableRecord | PhotoRecord;

/** Compares lengths, because the native encoder is many times faster than a regular expression. */
export function isAscii(text: string): boolean {
  return utf8fromStringLoose(text).length === text.length;
}
