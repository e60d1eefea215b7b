import type {CsvExportRow} from '@domain/csvImport/types';
import Papa from 'papaparse';

import {FORMULA_START} from './cells/textCell';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';

const COLUMNS: {header: string; key: keyof CsvExportRow}[] = [
  {header: 'Date', key: 'localDate'},
  {header: 'Time', key: 'localTime'},
  {header: 'Amount', key: 'amount'},
  {header: 'Currency', key: 'currency'},
  {header: 'Home amount', key: 'homeAmount'},
  {header: 'Home currency', key: 'homeCurrency'},
  {header: 'Merchant', key: 'merchant'},
  {header: 'Category', key: 'categoryName'},
  {header: 'Kind', key: 'kindName'},
  {header: 'Pay with', key: 'accountName'},
  {header: 'Mood', key: 'mood'},
  {header: 'Bill', key: 'billName'},
  {header: 'Note', key: 'note'},
  {header: 'Spentiment ID', key: 'id'},
];

/** Returns the start of an export file. Encode it and every page as UTF-8. */
export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + COLUMNS.map(({header}) => header).join(',') + LINE_ENDING;
}

/** Returns the text to append for one page of `rows`. */
export function formatCsvRows(rows: CsvExportRow[]): string {
  if (rows.length === 0) {
    return '';
  }
  const records = rows.map(row => COLUMNS.map(({key}) => row[key]));
  return Papa.unparse(records, {newline: LINE_ENDING, escapeFormulae: FORMULA_START}) + LINE_ENDING;
}
