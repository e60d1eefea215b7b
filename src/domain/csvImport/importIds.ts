import type {CalendarDate} from '@domain/types';

import {createChecksumCalculator} from './checksum';
import type {CsvExpenseRow, CsvReadResult} from './types';

const IMPORTED_ID_PREFIX = 'csv-';

export function isImportedId(id: string): boolean {
  return id.startsWith(IMPORTED_ID_PREFIX);
}

/**
 * Returns a function that derives an id from a row's content, so the row has the same id in every
 * file that contains it. Identical rows of one file are numbered, and so stay distinct.
 */
export function createIdDeriver() {
  const calculateChecksum = createChecksumCalculator();
  const countByKey = new Map<string, number>();
  return (date: CalendarDate, values: readonly (string | null)[]): string => {
    const key = `${IMPORTED_ID_PREFIX}${date}-${calculateChecksum(values)}`;
    const count = (countByKey.get(key) ?? 0) + 1;
    countByKey.set(key, count);
    return `${key}-${count}`;
  };
}

/** A row of this app's export keeps its id, unless an earlier row of the file has that id. */
export function createExpenseIdDeriver({
  formatName,
  isAppExport,
}: Pick<CsvReadResult, 'formatName' | 'isAppExport'>) {
  const deriveId = createIdDeriver();
  const exportedIds = new Set<string>();
  return (row: CsvExpenseRow): string => {
    if (isAppExport && row.transactionId !== null && !exportedIds.has(row.transactionId)) {
      exportedIds.add(row.transactionId);
      return row.transactionId;
    }
    // Notes and categories are often edited between two exports, so they are only a fallback.
    const reference = row.transactionId ?? row.merchant ?? row.note ?? row.categoryName;
    const {localDate, localTime, amount, currency, accountName} = row;
    return deriveId(localDate, [formatName, accountName, localTime, amount, currency, reference]);
  };
}
