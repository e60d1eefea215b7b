import type {CsvAmbiguity, CsvColumn, CsvReadOptions, CsvReadResult} from '@domain/csvImport/types';
import {
  ignoreProgress,
  processInBatches,
  type ReportProgress,
  scaleProgress,
} from '@domain/progress';

import {resolveConventions} from './conventions';
import {createCsvError} from './csvError';
import {decodeLines} from './decodeLines';
import {convertExpenseRow} from './expenseRow';
import {type CsvTable, findTable} from './findTable';
import {type CsvLayout, detectLayout, getCell} from './layout';
import {convertMoodRow} from './moodRow';
import {createRowParser, type ParsedRow} from './parseRow';
import {type CsvRecord, parseRecordBatch} from './records';
import type {RowContext} from './rowContext';

type RowLists = Pick<CsvReadResult, 'expenseRows' | 'moodRows' | 'skippedRows'>;

const EXAMPLE_ROW_COUNT = 20;

async function parseRows(
  {lines, delimiter, dataIndex}: CsvTable,
  layout: CsvLayout,
  reportProgress: ReportProgress,
): Promise<ParsedRow[]> {
  const parseRow = createRowParser(layout);
  const rows: ParsedRow[] = [];
  let lineIndex = dataIndex;
  while (lineIndex < lines.length) {
    const {records, nextIndex} = parseRecordBatch(lines, delimiter, lineIndex);
    rows.push(...records.map(parseRow));
    lineIndex = nextIndex;
    await reportProgress(lineIndex / lines.length);
  }
  return rows;
}

async function convertRows(
  rows: ParsedRow[],
  context: RowContext,
  reportProgress: ReportProgress,
): Promise<RowLists> {
  const convertRow = context.format.isMoodDiary ? convertMoodRow : convertExpenseRow;
  const lists: RowLists = {expenseRows: [], moodRows: [], skippedRows: []};
  await processInBatches(rows, reportProgress, batch => {
    for (const parsedRow of batch) {
      const row = convertRow(parsedRow, context);
      if ('reason' in row) {
        lists.skippedRows.push(row);
      } else if ('moodName' in row) {
        lists.moodRows.push(row);
      } else {
        lists.expenseRows.push(row);
      }
    }
  });
  return lists;
}

function describeColumns(headers: string[], records: CsvRecord[]): CsvColumn[] {
  const exampleRecords = records.slice(0, EXAMPLE_ROW_COUNT);
  return headers.map((header, index) => ({
    header,
    exampleValue: exampleRecords.map(({cells}) => getCell(cells, index)).find(Boolean) ?? '',
  }));
}

function listColumnAmbiguities(
  {format, mapping}: CsvLayout,
  {lineNumber, cells}: CsvRecord,
): CsvAmbiguity[] {
  const isMapped = {
    date: 'date' in mapping,
    amount: format.isMoodDiary || 'amount' in mapping || 'outflow' in mapping,
  };
  const exampleValue = cells.join(' | ').trim();
  return (['date', 'amount'] as const)
    .filter(field => !isMapped[field])
    .map(field => ({option: 'columnMapping', field, lineNumber, exampleValue}));
}

function listCurrencyAmbiguities({expenseRows}: RowLists): CsvAmbiguity[] {
  const row = expenseRows.find(({currency}) => currency === null);
  return row ? [{option: 'currency', lineNumber: row.lineNumber, exampleValue: row.amount}] : [];
}

/**
 * Reads the expenses or the Daylio moods in a CSV file. Rejects with an AppError whose code is
 * `fileTooLarge` or a CsvErrorCode.
 */
export async function readCsv(
  bytes: Uint8Array,
  options: CsvReadOptions = {},
  reportProgress: ReportProgress = ignoreProgress,
): Promise<CsvReadResult> {
  const table = findTable(decodeLines(bytes));
  const layout = detectLayout(table.headers, options.columnMapping);
  const rows = await parseRows(table, layout, scaleProgress(reportProgress, 0, 0.5));
  const [firstRow] = rows;
  if (!firstRow) {
    throw createCsvError('csvEmpty', 'The file has a header and no rows');
  }
  const description = {
    formatName: layout.format.name ?? null,
    isAppExport: layout.format.isAppExport ?? false,
    columns: describeColumns(table.headers, rows),
    columnMapping: layout.mapping,
  };
  const columnAmbiguities = listColumnAmbiguities(layout, firstRow);
  if (columnAmbiguities.length > 0) {
    return {
      ...description,
      expenseRows: [],
      moodRows: [],
      skippedRows: [],
      ambiguities: columnAmbiguities,
    };
  }

  const conventions = resolveConventions(rows, layout, options);
  const context = {
    ...layout,
    ...conventions,
    columnCount: table.headers.length,
    defaultCurrency: options.currency ?? null,
  };
  const lists = await convertRows(rows, context, scaleProgress(reportProgress, 0.5, 1));
  const ambiguities = [...conventions.ambiguities, ...listCurrencyAmbiguities(lists)];
  return {...description, ...lists, ambiguities};
}
