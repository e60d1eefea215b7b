import type {CsvExpense, CsvRowErrorCode, CsvUnreadableRow} from '@domain/csvImport/types';
import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {CurrencyCode} from '@domain/types';

import type {Conventions} from './conventions';
import type {CsvLayout} from './layout';
import type {ParsedRow} from './parseRow';

/** Everything about a file that the conversion of one parsed row needs. */
export interface RowContext extends CsvLayout, Conventions {
  columnCount: number;
  defaultCurrency: CurrencyCode | null;
}

const MAX_REPORTED_VALUE_LENGTH = 80;
const SPLIT_AMOUNT = /^\D*(\d[\d.]*,\d\d?|\d{1,3},\d{3}(\.\d+)?)$/;

export function createUnreadableRow(
  {lineNumber}: ParsedRow,
  errorCode: CsvRowErrorCode,
  value: string,
): CsvUnreadableRow {
  return {
    lineNumber,
    reason: 'unreadable',
    errorCode,
    value: value.slice(0, MAX_REPORTED_VALUE_LENGTH),
  };
}

/** Returns null when the row has no date under the file's date order. */
export function resolveDateTime(
  {dates, time}: ParsedRow,
  {dateOrder, hasTimes}: RowContext,
): Pick<CsvExpense, 'localDate' | 'localTime'> | null {
  const date = dates?.[dateOrder];
  if (!date) {
    return null;
  }
  if (!time || !hasTimes) {
    return {localDate: date, localTime: null};
  }
  if (time.utcOffset === null) {
    return {localDate: date, localTime: time.timeOfDay};
  }
  const instant = new Date(`${date}T${time.timeOfDay}:00${time.utcOffset}`);
  return {localDate: toCalendarDate(instant), localTime: toTimeOfDay(instant)};
}

/** Cells past the header are harmless when empty, unless an unquoted `1,200.00` produced them. */
export function hasShiftedCells(
  {cells}: ParsedRow,
  {columnCount, format, mapping}: RowContext,
): boolean {
  if (cells.length <= columnCount + (format.extraCellCount ?? 0)) {
    return false;
  }
  const amountIndex = mapping.outflow ?? mapping.amount;
  const isAmountSplit =
    amountIndex !== undefined &&
    SPLIT_AMOUNT.test(cells.slice(amountIndex, amountIndex + 2).join(','));
  return isAmountSplit || cells.slice(columnCount).join('').trim() !== '';
}
