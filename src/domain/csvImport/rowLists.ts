import {compareText} from '@domain/text';
import type {CalendarDate, DateRange} from '@domain/types';

interface DatedRow {
  localDate: CalendarDate;
}

/** Orders rows oldest first. */
export function compareRowDates(first: DatedRow, second: DatedRow): number {
  return compareText(first.localDate, second.localDate);
}

/** Returns the smallest range that contains `range` and the dates of `rows`. */
export function extendDateRange(
  range: DateRange | null,
  rows: readonly DatedRow[],
): DateRange | null {
  const [firstRow] = rows;
  if (!firstRow) {
    return range;
  }
  let startDate = range?.startDate ?? firstRow.localDate;
  let endDate = range?.endDate ?? firstRow.localDate;
  rows.forEach(({localDate}) => {
    startDate = localDate < startDate ? localDate : startDate;
    endDate = localDate > endDate ? localDate : endDate;
  });
  return {startDate, endDate};
}

export function listDistinctDates(rows: readonly DatedRow[]): CalendarDate[] {
  return [...new Set(rows.map(row => row.localDate))];
}

/** Keeps the last entry of each date. */
export function indexByDate<Entry extends {date: CalendarDate}>(
  entries: readonly Entry[],
): Map<CalendarDate, Entry> {
  return new Map(entries.map(entry => [entry.date, entry]));
}
