import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import {MAX_CSV_BYTE_COUNT} from '@domain/csvImport/limits';
import type {CsvExpenseRow, CsvReadOptions, CsvReadResult} from '@domain/csvImport/types';
import {assertFileSize} from '@domain/fileSize';
import {readCsv} from '@fileFormats/csv/readCsv';
import Decimal from 'decimal.js';

const USAGE = 'Usage: npm run --silent inspect:csv -- FILE [--date-order dmy|mdy]';
const MAX_LISTED_ROW_COUNT = 20;

function parseCommandLine(): {filePath: string; options: CsvReadOptions} {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {'date-order': {type: 'string'}},
  });
  const [filePath] = positionals;
  const dateOrder = values['date-order'];
  const isValidOrder = dateOrder === undefined || dateOrder === 'dmy' || dateOrder === 'mdy';
  if (filePath === undefined || positionals.length > 1 || !isValidOrder) {
    throw new Error(USAGE);
  }
  return {filePath, options: {dateOrder}};
}

function countValues(values: string[]): Record<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return Object.fromEntries(counts);
}

function sumByCurrency(rows: CsvExpenseRow[]): Record<string, string> {
  const totals: Record<string, string> = {};
  for (const {amount, currency} of rows) {
    const key = currency ?? 'UNSPECIFIED';
    totals[key] = Decimal.add(totals[key] ?? 0, amount).toFixed();
  }
  return totals;
}

function summarizeResult({expenseRows, moodRows, skippedRows, ambiguities}: CsvReadResult) {
  const dates = [...expenseRows, ...moodRows].map(({localDate}) => localDate).sort();
  return {
    expenseCount: expenseRows.length,
    totalsByCurrency: sumByCurrency(expenseRows),
    moodEntryCount: moodRows.length,
    moodCounts: countValues(moodRows.map(({moodName}) => moodName)),
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
    skippedCounts: countValues(skippedRows.map(({reason}) => reason)),
    ambiguities,
  };
}

function assertColumnsMapped({ambiguities, columns}: CsvReadResult): void {
  const ambiguity = ambiguities.find(candidate => candidate.option === 'columnMapping');
  if (ambiguity) {
    const headers = JSON.stringify(columns.map(({header}) => header));
    throw new Error(`Cannot identify the ${ambiguity.field} column among the headers ${headers}`);
  }
}

/** Lists the unreadable rows on standard error, and throws when no row is left to import. */
function reportUnreadableRows({expenseRows, moodRows, skippedRows}: CsvReadResult): void {
  const unreadableRows = skippedRows.filter(row => row.reason === 'unreadable');
  for (const {lineNumber, errorCode, value} of unreadableRows.slice(0, MAX_LISTED_ROW_COUNT)) {
    console.error(`Line ${lineNumber}: ${errorCode} ${JSON.stringify(value)}`);
  }
  if (unreadableRows.length > 0 && expenseRows.length + moodRows.length === 0) {
    throw new Error(`No row can be imported; unreadable rows: ${unreadableRows.length}`);
  }
}

async function inspectCsv(): Promise<void> {
  const {filePath, options} = parseCommandLine();
  assertFileSize((await stat(filePath)).size, MAX_CSV_BYTE_COUNT);
  const result = await readCsv(await readFile(filePath), options);
  assertColumnsMapped(result);
  reportUnreadableRows(result);
  console.log(JSON.stringify(summarizeResult(result), null, 2));
}

inspectCsv().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
