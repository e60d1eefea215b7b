import {getFractionDigits} from '@data/currencies';
import type {CsvExpenseRow, CsvField, CsvSkippedRow, CsvSkipReason} from '@domain/csvImport/types';
import {MAX_AMOUNT} from '@domain/money/amountInput';
import {type DecimalString, type Mood, MOODS} from '@domain/types';

import {type AmountCell, resolveAmount} from './cells/amountCell';
import {collapseWhitespace, unescapeFormula} from './cells/textCell';
import {getCell} from './layout';
import type {ParsedRow} from './parseRow';
import {createUnreadableRow, hasShiftedCells, resolveDateTime, type RowContext} from './rowContext';

const TOTAL_LABEL = /^\s*((grand |sub)?totals?|sum|suma|summe|gesamt\w*|balance|saldo|solde)\b/i;
const MOOD_BY_NAME = new Map<string, Mood>(MOODS.map(mood => [mood, mood]));
/** Until its currency is known, an amount may have the precision of any currency. */
const MAX_FRACTION_DIGITS = 3;
const DEFAULT_FRACTION_DIGITS = 2;
/** Already in its stored form and below MAX_AMOUNT, so it needs no decimal arithmetic. */
const CANONICAL_AMOUNT = /^[1-9]\d{0,8}\.\d\d$/;

function findSkipReason(
  row: ParsedRow,
  {mapping, accountPayees}: RowContext,
): CsvSkipReason | null {
  const {cells, markerReason} = row;
  if (markerReason) {
    return markerReason;
  }
  // A dated row is never a total: Total is also the name of a merchant.
  if (
    !row.dates &&
    !/\d/.test(getCell(cells, mapping.date)) &&
    cells.some(cell => TOTAL_LABEL.test(cell))
  ) {
    return 'summary';
  }
  if (
    accountPayees.has(getCell(cells, mapping.merchant)) &&
    getCell(cells, mapping.category) === ''
  ) {
    return 'transfer';
  }
  return row.amount?.isZero ? 'zeroAmount' : null;
}

/** Returns the spent amount, or the reason why `amountCell` is not valid spending. */
function convertAmount(
  row: ParsedRow,
  amountCell: AmountCell,
  context: RowContext,
): DecimalString | CsvSkippedRow {
  const hasSpendingSign = amountCell.affixes.isNegative === (context.spendingSign === 'negative');
  if (row.direction === 'inflow' || !hasSpendingSign) {
    return {lineNumber: row.lineNumber, reason: 'income'};
  }
  if (context.requiresDirection && row.direction === null) {
    return createUnreadableRow(row, 'typeUnknown', getCell(row.cells, context.mapping.type));
  }
  if (row.hasUnknownCurrency) {
    return createUnreadableRow(
      row,
      'currencyUnknown',
      getCell(row.cells, context.mapping.currency),
    );
  }
  const currency = row.currency ?? context.defaultCurrency;
  const currencyDigits = currency === null ? null : getFractionDigits(currency);
  const {unsignedNumber} = amountCell.magnitude;
  if (currencyDigits === DEFAULT_FRACTION_DIGITS && CANONICAL_AMOUNT.test(unsignedNumber)) {
    return unsignedNumber;
  }
  const amount = resolveAmount(amountCell, context.decimalSeparator);
  if (amount.greaterThan(MAX_AMOUNT)) {
    return createUnreadableRow(row, 'amountTooLarge', amountCell.text);
  }
  const decimalPlaces = amount.decimalPlaces();
  if (decimalPlaces > (currencyDigits ?? MAX_FRACTION_DIGITS)) {
    return createUnreadableRow(row, 'amountTooPrecise', amountCell.text);
  }
  return amount.toFixed(currencyDigits ?? Math.max(decimalPlaces, DEFAULT_FRACTION_DIGITS));
}

function getText(
  {cells}: ParsedRow,
  field: CsvField,
  {mapping, format}: RowContext,
): string | null {
  const cell = getCell(cells, mapping[field]);
  // N26 writes a dash for no text. The export escapes a real dash with an apostrophe.
  if (cell === '' || cell === '-') {
    return null;
  }
  const text = unescapeFormula(cell);
  return format.isAppExport || field === 'note' ? text : collapseWhitespace(text);
}

export function convertExpenseRow(
  row: ParsedRow,
  context: RowContext,
): CsvExpenseRow | CsvSkippedRow {
  const {cells, lineNumber} = row;
  const {mapping} = context;
  if (hasShiftedCells(row, context)) {
    return createUnreadableRow(row, 'tooManyCells', cells.join(' | ').trim());
  }
  const reason = findSkipReason(row, context);
  if (reason) {
    return {lineNumber, reason};
  }
  const dateTime = resolveDateTime(row, context);
  if (!dateTime) {
    return createUnreadableRow(row, 'dateInvalid', getCell(cells, mapping.date));
  }
  if (!row.amount) {
    const amountText = getCell(cells, mapping.outflow ?? mapping.amount);
    return createUnreadableRow(row, 'amountInvalid', amountText);
  }
  const amount = convertAmount(row, row.amount, context);
  if (typeof amount !== 'string') {
    return amount;
  }
  return {
    lineNumber,
    localDate: dateTime.localDate,
    localTime: dateTime.localTime,
    amount,
    currency: row.currency ?? context.defaultCurrency,
    merchant: getText(row, 'merchant', context),
    note: getText(row, 'note', context),
    categoryName: getText(row, 'category', context),
    accountName: getText(row, 'account', context),
    kindName: getText(row, 'kind', context),
    billName: getText(row, 'bill', context),
    mood: MOOD_BY_NAME.get(getCell(cells, mapping.mood).toLowerCase()) ?? null,
    transactionId: getText(row, 'transactionId', context),
  };
}
