import Papa from 'papaparse';

import {createCsvError} from './csvError';

export interface CsvRecord {
  /** The one-based physical line on which the record starts. */
  lineNumber: number;
  cells: string[];
}

interface RecordBatch {
  /** The complete, non-blank records. */
  records: CsvRecord[];
  /** The index of the first line that no record has consumed. */
  nextIndex: number;
}

const BATCH_LINE_COUNT = 1000;
const MAX_RECORD_LINE_COUNT = 20_000;

function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

/** Parses `lineCount` lines, and stops before a record whose quotation mark they do not close. */
export function parseRecords(
  lines: string[],
  delimiter: string,
  startIndex: number,
  lineCount: number,
): RecordBatch {
  const batchLines = lines.slice(startIndex, startIndex + lineCount);
  const {data, errors} = Papa.parse<string[]>(`${batchLines.join('\n')}\n`, {
    delimiter,
    newline: '\n',
  });
  // The last row is either unterminated or the empty one after the final line break.
  const rows = data.slice(0, -1);
  const hasMultilineRows = rows.length < batchLines.length;
  const malformedRows = new Set(errors.map(error => rows[error.row ?? -1]));

  const records: CsvRecord[] = [];
  let nextIndex = startIndex;
  for (const cells of rows) {
    const rowLineCount = hasMultilineRows ? cells.join('').split('\n').length : 1;
    // After a stray quotation mark, papaparse merges the following rows into one cell.
    if (rowLineCount > 1 && malformedRows.has(cells)) {
      break;
    }
    if (cells.some(hasContent)) {
      records.push({lineNumber: nextIndex + 1, cells});
    }
    nextIndex += rowLineCount;
  }
  return {records, nextIndex};
}

/** Parses about BATCH_LINE_COUNT lines from `startIndex`, and more when one record is longer. */
export function parseRecordBatch(
  lines: string[],
  delimiter: string,
  startIndex: number,
): RecordBatch {
  for (const lineCount of [BATCH_LINE_COUNT, MAX_RECORD_LINE_COUNT]) {
    const batch = parseRecords(lines, delimiter, startIndex, lineCount);
    if (batch.nextIndex > startIndex) {
      return batch;
    }
  }
  const lineNumber = startIndex + 1;
  throw createCsvError(
    'csvQuoteUnclosed',
    `The row on line ${lineNumber} has an unclosed quotation mark`,
    {lineNumber},
  );
}
