import {createAmountParser} from './cells/amountCell';
import {parseDateCandidates, splitDateTime} from './cells/dateCell';
import {parseHeaderCell} from './cells/headerCell';
import {createCsvError} from './csvError';
import {type CsvRecord, parseRecords} from './records';
import {HEADER_SYNONYMS} from './tables/headerSynonyms';

interface TableLocation {
  delimiter: string;
  /** Empty strings when the table has no header row. */
  headers: string[];
  /** The index of the first line below the header. */
  dataIndex: number;
}

export interface CsvTable extends TableLocation {
  lines: string[];
}

interface Candidate extends TableLocation {
  score: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_LINE_COUNT = 100;
/** Bounds the search in a file that is one long line, such as minified JSON. */
const SEARCHED_LINE_LENGTH = 5000;
const KNOWN_KEYS = new Set(Object.values(HEADER_SYNONYMS).flat());
const VALUE_KEYS = [...HEADER_SYNONYMS.amount, ...HEADER_SYNONYMS.outflow, ...HEADER_SYNONYMS.mood];

function isDate(cell: string): boolean {
  return parseDateCandidates(splitDateTime(cell.trim()).dateText) !== null;
}

function getEndIndex({lineNumber, cells}: CsvRecord): number {
  return lineNumber - 1 + cells.join('').split('\n').length;
}

/** Lists the rows that name a date column and a value column, scored by their known headers. */
function listKnownHeaders(records: CsvRecord[], delimiter: string): Candidate[] {
  return records.flatMap(record => {
    const keys = record.cells
      .filter(cell => !/\d/.test(cell))
      .map(cell => parseHeaderCell(cell).key)
      .filter(key => KNOWN_KEYS.has(key));
    const isHeader =
      keys.some(key => HEADER_SYNONYMS.date.includes(key)) &&
      keys.some(key => VALUE_KEYS.includes(key)) &&
      !record.cells.some(isDate);
    return isHeader
      ? [{delimiter, headers: record.cells, dataIndex: getEndIndex(record), score: keys.length}]
      : [];
  });
}

/** Locates a table by its first row with a date and a number, scored by that row's width. */
function listUnknownTables(records: CsvRecord[], delimiter: string): Candidate[] {
  const parseAmount = createAmountParser();
  const firstRow = records.find(
    ({cells}) =>
      cells.some(isDate) && cells.some(cell => !isDate(cell) && parseAmount(cell.trim())),
  );
  if (!firstRow) {
    return [];
  }
  const columnCount = firstRow.cells.length;
  const header = records
    .slice(0, records.indexOf(firstRow))
    .reverse()
    .find(
      ({cells}) => cells.length >= columnCount && !cells.some(cell => parseAmount(cell.trim())),
    );
  const headers = header?.cells ?? firstRow.cells.map(() => '');
  return [{delimiter, headers, dataIndex: header ? getEndIndex(header) : 0, score: columnCount}];
}

function findBestCandidate(
  lines: string[],
  listCandidates: (records: CsvRecord[], delimiter: string) => Candidate[],
): Candidate | undefined {
  const candidates = DELIMITERS.flatMap(delimiter =>
    listCandidates(parseRecords(lines, delimiter, 0, lines.length).records, delimiter),
  );
  const bestScore = Math.max(...candidates.map(({score}) => score));
  return candidates.find(({score}) => score === bestScore);
}

/** Finds the delimiter and the header, which may be below title rows, unknown or absent. */
export function findTable(lines: string[]): CsvTable {
  const firstLines = lines
    .slice(0, SEARCHED_LINE_COUNT)
    .map(line => line.slice(0, SEARCHED_LINE_LENGTH));
  const candidate =
    findBestCandidate(firstLines, listKnownHeaders) ??
    findBestCandidate(firstLines, listUnknownTables);
  if (!candidate) {
    throw createCsvError(
      'csvTableNotFound',
      `The file is not a CSV table in UTF-8, UTF-16 with a byte order mark or Latin-1: its first ${SEARCHED_LINE_COUNT} lines have no date and amount columns`,
    );
  }
  const {delimiter, headers, dataIndex} = candidate;
  // papaparse recognizes a quotation mark only directly after the delimiter.
  const hasSpaceAfterDelimiter = headers.slice(1).some(header => header.startsWith(' '));
  return {
    delimiter,
    dataIndex,
    headers: headers.map(header => header.trim()),
    lines: hasSpaceAfterDelimiter
      ? lines.map(line => line.split(`${delimiter} "`).join(`${delimiter}"`))
      : lines,
  };
}
