import type {CsvReadOptions, CsvReadResult} from '@domain/csvImport/types';
import {readCsv} from '@fileFormats/csv/readCsv';

export function readLines(lines: string[], options?: CsvReadOptions) {
  return readCsv(Buffer.from(lines.join('\n')), options);
}

export function listAmounts({expenseRows}: CsvReadResult) {
  return expenseRows.map(({amount}) => amount);
}

export function listDates({expenseRows}: CsvReadResult) {
  return expenseRows.map(({localDate}) => localDate);
}

export function listSkipReasons({skippedRows}: CsvReadResult) {
  return skippedRows.map(({reason}) => reason);
}
