import type {CsvMoodRow, CsvSkippedRow} from '@domain/csvImport/types';
import {trimToNull} from '@domain/text';

import {collapseWhitespace, convertHtmlToText} from './cells/textCell';
import {getCell} from './layout';
import type {ParsedRow} from './parseRow';
import {createUnreadableRow, hasShiftedCells, resolveDateTime, type RowContext} from './rowContext';

export function convertMoodRow(row: ParsedRow, context: RowContext): CsvMoodRow | CsvSkippedRow {
  const {cells, lineNumber} = row;
  const {mapping} = context;
  if (hasShiftedCells(row, context)) {
    return createUnreadableRow(row, 'tooManyCells', cells.join(' | ').trim());
  }
  const dateTime = resolveDateTime(row, context);
  if (!dateTime) {
    return createUnreadableRow(row, 'dateInvalid', getCell(cells, mapping.date));
  }
  const moodName = collapseWhitespace(getCell(cells, mapping.mood)).normalize('NFKC').toLowerCase();
  if (moodName === '') {
    return createUnreadableRow(row, 'moodMissing', '');
  }
  const html = `${getCell(cells, mapping.noteTitle)}\n${getCell(cells, mapping.note)}`;
  return {lineNumber, ...dateTime, moodName, note: trimToNull(convertHtmlToText(html))};
}
