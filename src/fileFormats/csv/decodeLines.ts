import {MAX_CSV_BYTE_COUNT} from '@domain/csvImport/limits';
import {assertFileSize} from '@domain/fileSize';
import {ensureString} from 'ensure-string';

import {createCsvError} from './csvError';

/** xlsx, ods and numbers files are ZIP archives. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const XLS_SIGNATURE = '\u00d0\u00cf\u0011\u00e0';
/** Many banks export an HTML or XML table under the extension xls. */
const MARKUP_WORKBOOK = /<(table|Workbook|office:spreadsheet)\b/i;

function assertNotWorkbook(text: string): void {
  const isZipArchive = text.startsWith(ZIP_SIGNATURE);
  if (isZipArchive && text.includes('.csv')) {
    throw createCsvError('csvIsZipArchive', 'The file is a ZIP archive; extract the CSV file');
  }
  const isMarkupWorkbook = /^\s*</.test(text) && MARKUP_WORKBOOK.test(text);
  if (isZipArchive || isMarkupWorkbook || text.startsWith(XLS_SIGNATURE)) {
    throw createCsvError('csvIsWorkbook', 'The file is a spreadsheet workbook; save it as CSV');
  }
}

/** Returns the physical lines of the file. CRLF lines keep their CR, as quoted text must. */
export function decodeLines(bytes: Uint8Array): string[] {
  assertFileSize(bytes.byteLength, MAX_CSV_BYTE_COUNT);
  const text = ensureString(bytes);
  assertNotWorkbook(text);
  if (!/[^\s,;"]/.test(text)) {
    throw createCsvError('csvEmpty', 'The file is empty');
  }
  const firstLineEnding = /\r\n?|\n/.exec(text)?.[0];
  return text.split(firstLineEnding === '\r' ? /\r\n?|\n/ : '\n');
}
