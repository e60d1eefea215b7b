import type {SerializedAppError} from '@domain/AppError';
import type {CsvImport} from '@domain/csvImport/importHistory';
import type {ExcludedRow} from '@domain/csvImport/importPlan';
import type {CsvColumn, CsvErrorCode} from '@domain/csvImport/types';
import type {TFunction} from 'i18next';

const READ_ERROR_CODES = [
  'fileTooLarge',
  'csvIsWorkbook',
  'csvIsZipArchive',
  'csvEmpty',
  'csvTableNotFound',
  'csvQuoteUnclosed',
] satisfies (CsvErrorCode | 'fileTooLarge')[];

export function describeReadError({code, details}: SerializedAppError, t: TFunction): string {
  const knownCode = READ_ERROR_CODES.find(readErrorCode => readErrorCode === code);
  return t(`csv.errors.${knownCode ?? 'unexpected'}`, {replace: details});
}

export function describeImportedCount({expenseCount, moodCount}: CsvImport, t: TFunction): string {
  return moodCount > 0
    ? t('csv.moods.count', {count: moodCount})
    : t('expenses.count', {count: expenseCount});
}

/** A null in `labelIds` is a label that the import creates. */
export function describeNewLabels(labelIds: (string | null)[], t: TFunction): string {
  const newCount = labelIds.filter(id => id === null).length;
  return newCount === 0 ? t('csv.labels.allMatched') : t('csv.labels.newCount', {newCount});
}

export function describeColumn(columns: CsvColumn[], index: number, t: TFunction): string {
  return columns[index]?.header || t('csv.columns.numbered', {number: index + 1});
}

export interface LineRange {
  firstRow: ExcludedRow;
  lastLineNumber: number;
}

/** Merges consecutive lines. An unreadable row stays alone, because it has a cause of its own. */
export function mergeLineRanges(rows: readonly ExcludedRow[]): LineRange[] {
  const ranges: LineRange[] = [];
  for (const row of rows) {
    const lastRange = ranges[ranges.length - 1];
    if (row.reason !== 'unreadable' && lastRange?.lastLineNumber === row.lineNumber - 1) {
      lastRange.lastLineNumber = row.lineNumber;
    } else {
      ranges.push({firstRow: row, lastLineNumber: row.lineNumber});
    }
  }
  return ranges;
}

export function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) {
    toggledIds.add(id);
  }
  return toggledIds;
}
