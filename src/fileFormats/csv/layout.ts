import type {ColumnOverrides, CsvColumnMapping, CsvField} from '@domain/csvImport/types';
import type {CurrencyCode} from '@domain/types';

import {parseHeaderCell} from './cells/headerCell';
import {APP_FORMATS} from './tables/appFormats';
import {BANK_FORMATS} from './tables/bankFormats';
import type {CsvFormat} from './tables/CsvFormat';
import {HEADER_SYNONYMS} from './tables/headerSynonyms';

/** What the header row says about the file. */
export interface CsvLayout {
  /** Empty when the header matches no known format. */
  format: Partial<CsvFormat>;
  mapping: CsvColumnMapping;
  /** The currency in the header of the amount column, as in `Amount (EUR)`. */
  headerCurrency: CurrencyCode | null;
}

const FIELDS = Object.keys(HEADER_SYNONYMS) as CsvField[];
const FORMATS = [...APP_FORMATS, ...BANK_FORMATS];

/** Returns the trimmed cell; empty when the column is unmapped or the row is short. */
export function getCell(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex]?.trim() ?? '');
}

/** Chooses among the `candidates` of `field`, best first, given the fields mapped before it. */
function chooseColumn(
  field: CsvField,
  candidates: number[],
  mapping: CsvColumnMapping,
): number | undefined {
  const {amount, inflow} = mapping;
  // Of Price, Cost and Total, only the user knows which one was paid.
  if (field === 'amount' && candidates.length > 1) {
    return undefined;
  }
  // Beside Amount, a lone Expense column holds the description.
  if (field === 'outflow' && amount !== undefined && inflow === undefined) {
    return undefined;
  }
  // A second Currency column belongs to the balance or to the converted amount.
  if (field === 'currency' && amount !== undefined) {
    return [amount + 1, amount - 1].find(index => candidates.includes(index)) ?? candidates[0];
  }
  return candidates[0];
}

function mapColumns(
  keys: string[],
  format: Partial<CsvFormat>,
  manualMapping: ColumnOverrides,
): CsvColumnMapping {
  const hasManualAmount = typeof manualMapping.amount === 'number';
  const overrides = hasManualAmount ? {outflow: null, ...manualMapping} : manualMapping;
  const usedIndexes = new Set(Object.values(overrides));
  const mapping: CsvColumnMapping = {};
  for (const field of FIELDS) {
    const candidates = (format.synonyms?.[field] ?? HEADER_SYNONYMS[field]).flatMap(synonym =>
      [...keys.keys()].filter(index => keys[index] === synonym && !usedIndexes.has(index)),
    );
    const override = overrides[field];
    const columnIndex =
      override === undefined ? chooseColumn(field, candidates, mapping) : override;
    if (typeof columnIndex === 'number') {
      mapping[field] = columnIndex;
      usedIndexes.add(columnIndex);
    }
  }
  if (mapping.outflow !== undefined) {
    delete mapping.amount;
  }
  return mapping;
}

export function detectLayout(headers: string[], manualMapping: ColumnOverrides = {}): CsvLayout {
  const headerCells = headers.map(parseHeaderCell);
  const keys = headerCells.map(({key}) => key);
  const format = FORMATS.find(({signature}) => signature.every(key => keys.includes(key))) ?? {};
  const mapping = mapColumns(keys, format, manualMapping);
  const amountHeader = headerCells[mapping.outflow ?? mapping.amount ?? -1];
  return {format, mapping, headerCurrency: amountHeader?.currency ?? null};
}
