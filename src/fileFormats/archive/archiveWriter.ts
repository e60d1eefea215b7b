import {MAX_ARCHIVE_BYTE_COUNT} from '@domain/backup/limits';
import {assertFileSize, BYTES_PER_MEGABYTE} from '@domain/fileSize';

import {assertRecordLength} from './archiveErrors';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_FORMAT_VERSION,
  type ArchiveHeader,
  type ContentRecord,
  isAscii,
} from './archiveFormat';
import {countRecord, createRecordCounts} from './recordCounts';

const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const PREFERRED_RECORD_LENGTH = BYTES_PER_MEGABYTE;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** ASCII text passes through the native `btoa` and `atob` without transcoding in JavaScript. */
function encodeAsciiJson(value: object): string {
  const json = JSON.stringify(value);
  return isAscii(json) ? json : json.replace(NON_ASCII_CHARACTERS, escapeCharacter);
}

/** Returns one record, or several when `rows` hold long texts. */
function encodeRows(table: string, rows: readonly object[]): string[] {
  const json = encodeAsciiJson({type: 'rows', table, rows});
  if (json.length <= PREFERRED_RECORD_LENGTH || rows.length === 1) {
    return [json];
  }
  const middleIndex = Math.ceil(rows.length / 2);
  return [rows.slice(0, middleIndex), rows.slice(middleIndex)].flatMap(part =>
    encodeRows(table, part),
  );
}

export interface ArchiveWriter {
  writeRecord(record: ContentRecord): Promise<void>;
  writeEnd(): Promise<void>;
}

/**
 * Starts a JSON array with one record on each line. A write rejects with an AppError when the
 * archive or one record would be too large to import.
 */
export async function startArchive(
  header: ArchiveHeader,
  appendBase64: (base64: string) => Promise<void>,
): Promise<ArchiveWriter> {
  const counts = createRecordCounts();
  let byteCount = 0;

  async function appendText(text: string) {
    byteCount += text.length;
    assertFileSize(byteCount, MAX_ARCHIVE_BYTE_COUNT);
    await appendBase64(btoa(text));
  }

  const headerJson = encodeAsciiJson({
    format: ARCHIVE_FORMAT,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    ...header,
  });
  await appendText(`[\n${headerJson},\n`);
  return {
    async writeRecord(record) {
      countRecord(counts, record);
      const lines =
        record.type === 'rows' ? encodeRows(record.table, record.rows) : [encodeAsciiJson(record)];
      for (const line of lines) {
        assertRecordLength(line.length);
        await appendText(`${line},\n`);
      }
    },
    writeEnd: () => appendText(`${encodeAsciiJson({type: 'end', counts})}\n]\n`),
  };
}
