import {getFractionDigits} from '@data/currencies';
import type {
  CsvAmbiguity,
  CsvExample,
  CsvReadOptions,
  DateOrder,
  DecimalSeparator,
  SpendingSign,
} from '@domain/csvImport/types';
import {countDaysBetween} from '@domain/dates/calendarDate';

import {type CsvLayout, getCell} from './layout';
import type {ParsedRow} from './parseRow';

/** The rules that hold for a whole file. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  spendingSign: SpendingSign;
  /** False when every time is midnight, which is how many programs write a plain date. */
  hasTimes: boolean;
  /** True when no amount has a sign, so that only the type column identifies spending. */
  requiresDirection: boolean;
  /** The merchant names that denote a transfer to one of the user's accounts. */
  accountPayees: Set<string>;
  ambiguities: CsvAmbiguity[];
}

interface Resolution<Value> {
  value: Value;
  ambiguity?: CsvAmbiguity;
}

const DOTTED_DATE = /^\d+\./;

function countSpannedDays(rows: ParsedRow[], order: DateOrder): number {
  const dates = [...new Set(rows.flatMap(row => row.dates?.[order] ?? []))].sort();
  return countDaysBetween(dates[0] ?? '', dates[dates.length - 1] ?? '');
}

function getAmountExample(row: ParsedRow): CsvExample {
  return {lineNumber: row.lineNumber, exampleValue: row.amount?.text ?? ''};
}

function isNegative(row: ParsedRow): boolean {
  return row.amount !== null && row.amount.affixes.isNegative;
}

function resolveDateOrder(
  rows: ParsedRow[],
  {format, mapping}: CsvLayout,
  options: CsvReadOptions,
): Resolution<DateOrder> {
  const dayFirstRow = rows.find(({dates}) => dates?.mdy === null);
  const monthFirstRow = rows.find(({dates}) => dates?.dmy === null);
  if (Boolean(dayFirstRow) !== Boolean(monthFirstRow)) {
    return {value: dayFirstRow ? 'dmy' : 'mdy'};
  }
  const exampleRow =
    rows.find(({dates}) => dates?.dmy && dates.mdy && dates.dmy !== dates.mdy) ?? monthFirstRow;
  if (options.dateOrder || !exampleRow) {
    return {value: options.dateOrder ?? 'dmy'};
  }
  const exampleValue = getCell(exampleRow.cells, mapping.date);
  const hasBothOrders = dayFirstRow !== undefined;
  const defaultOrder = DOTTED_DATE.test(exampleValue) ? 'dmy' : format.dateOrder;
  if (defaultOrder && !hasBothOrders) {
    return {value: defaultOrder};
  }
  // The wrong order spreads consecutive days over months.
  const value = countSpannedDays(rows, 'mdy') < countSpannedDays(rows, 'dmy') ? 'mdy' : 'dmy';
  const {lineNumber} = exampleRow;
  return {value, ambiguity: {option: 'dateOrder', assumedValue: value, lineNumber, exampleValue}};
}

function resolveDecimalSeparator(
  rows: ParsedRow[],
  {format}: CsvLayout,
  options: CsvReadOptions,
): Resolution<DecimalSeparator> {
  const exampleRow = rows.find(({amount}) => amount?.magnitude.isAmbiguous);
  if (!exampleRow) {
    return {value: '.'};
  }
  const isProven = (separator: DecimalSeparator) =>
    rows.some(
      ({amount}) =>
        amount?.magnitude.decimalSeparator === separator && !amount.magnitude.isAmbiguous,
    );
  const isPointProven = isProven('.');
  if (isPointProven !== isProven(',')) {
    return {value: isPointProven ? '.' : ','};
  }
  const hasPoint = exampleRow.amount?.magnitude.decimalSeparator === '.';
  const knownSeparator = options.decimalSeparator ?? (hasPoint ? format.decimalSeparator : null);
  if (knownSeparator) {
    return {value: knownSeparator};
  }
  const hasThreeDecimals = getFractionDigits(exampleRow.currency ?? options.currency ?? '') === 3;
  const value = hasPoint === hasThreeDecimals ? '.' : ',';
  return {
    value,
    ambiguity: {option: 'decimalSeparator', assumedValue: value, ...getAmountExample(exampleRow)},
  };
}

function resolveSpendingSign(
  rows: ParsedRow[],
  {format}: CsvLayout,
  options: CsvReadOptions,
): Resolution<SpendingSign> {
  const knownSign = options.spendingSign ?? format.spendingSign;
  if (knownSign) {
    return {value: knownSign};
  }
  const readableRows = rows.filter(row => row.dates && row.amount && row.direction !== 'inflow');
  const outflowRows = readableRows.filter(({direction}) => direction === 'outflow');
  const countedRows = outflowRows.length > 0 ? outflowRows : readableRows;
  const negativeRows = countedRows.filter(isNegative);
  const positiveCount = countedRows.length - negativeRows.length;
  const [exampleRow] = negativeRows;
  if (!exampleRow || positiveCount === 0) {
    return {value: exampleRow ? 'negative' : 'positive'};
  }
  // Among rows that the file calls spending, those with the rarer sign are refunds.
  if (outflowRows.length > 0 && positiveCount !== negativeRows.length) {
    return {value: positiveCount > negativeRows.length ? 'positive' : 'negative'};
  }
  // Negative spending is the usual convention, so only a large majority suggests the opposite.
  const value = positiveCount > 2 * negativeRows.length ? 'positive' : 'negative';
  return {
    value,
    ambiguity: {option: 'spendingSign', assumedValue: value, ...getAmountExample(exampleRow)},
  };
}

export function resolveConventions(
  rows: ParsedRow[],
  layout: CsvLayout,
  options: CsvReadOptions,
): Conventions {
  const {format, mapping} = layout;
  const dateOrder = resolveDateOrder(rows, layout, options);
  const decimalSeparator = resolveDecimalSeparator(rows, layout, options);
  const spendingSign = resolveSpendingSign(rows, layout, options);
  const accountNames = format.hasAccountsAsPayees
    ? rows.map(({cells}) => getCell(cells, mapping.account)).filter(Boolean)
    : [];
  return {
    dateOrder: dateOrder.value,
    decimalSeparator: decimalSeparator.value,
    spendingSign: spendingSign.value,
    hasTimes: format.hasExactTimes ?? rows.some(({time}) => time && time.timeOfDay !== '00:00'),
    requiresDirection: !rows.some(isNegative) && rows.some(row => row.direction === 'outflow'),
    accountPayees: new Set(accountNames),
    ambiguities: [dateOrder, decimalSeparator, spendingSign].flatMap(
      ({ambiguity}) => ambiguity ?? [],
    ),
  };
}
