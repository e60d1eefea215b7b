import type {CsvSkipReason} from '@domain/csvImport/types';
import {memoize} from '@domain/memoize';
import type {CurrencyCode} from '@domain/types';

import {type AmountCell, createAmountParser} from './cells/amountCell';
import {type DateCandidates, parseDateCandidates, splitDateTime} from './cells/dateCell';
import {normalizeCell} from './cells/textCell';
import {parseTimeCell, type TimeCell} from './cells/timeCell';
import {type CsvLayout, getCell} from './layout';
import {createMarkerMatcher} from './markerMatcher';
import type {CsvRecord} from './records';
import {findCurrency, isUnknownCurrency} from './tables/currencySymbols';
import {type Direction, findDirection} from './tables/rowMarkers';

/** A row as far as it can be read without the conventions of the whole file. */
export interface ParsedRow extends CsvRecord {
  dates: DateCandidates | null;
  time: TimeCell | null;
  amount: AmountCell | null;
  /** From the currency column, else from the amount's symbol, else from its header. */
  currency: CurrencyCode | null;
  hasUnknownCurrency: boolean;
  /** Null when only the sign of the amount tells spending from income. */
  direction: Direction | null;
  markerReason: CsvSkipReason | null;
}

/** An empty cell, or the dash that accounting formats show for zero. */
const NO_AMOUNT = /^[-–$€£\s]*$/;

export function createRowParser(layout: CsvLayout): (record: CsvRecord) => ParsedRow {
  const {mapping} = layout;
  const findMarkerReason = createMarkerMatcher(layout);
  const parseAmount = createAmountParser();
  const parseDates = memoize(parseDateCandidates);
  const parseTime = memoize(parseTimeCell);
  const parseCurrency = memoize(findCurrency);
  const isUnknownCurrencyCell = memoize(isUnknownCurrency);
  const parseDirection = memoize(type => findDirection(normalizeCell(type)));

  function parseAmountColumns(cells: string[]): Pick<ParsedRow, 'amount' | 'direction'> {
    const amountText = getCell(cells, mapping.outflow ?? mapping.amount);
    const amount = parseAmount(amountText);
    if (amount ? amount.isZero : NO_AMOUNT.test(amountText)) {
      return {amount: parseAmount(getCell(cells, mapping.inflow)) ?? amount, direction: 'inflow'};
    }
    if (mapping.outflow !== undefined) {
      return {amount, direction: 'outflow'};
    }
    const direction = amount?.affixes.direction ?? parseDirection(getCell(cells, mapping.type));
    return {amount, direction};
  }

  return ({lineNumber, cells}) => {
    const {dateText, timeText} = splitDateTime(getCell(cells, mapping.date));
    const time = parseTime(getCell(cells, mapping.time)) ?? parseTime(timeText);
    // An unreadable time after the date may name a time zone, which would change the day.
    const dates = timeText !== '' && time === null ? null : parseDates(dateText);
    const {amount, direction} = parseAmountColumns(cells);
    const currencyText = getCell(cells, mapping.currency);
    return {
      lineNumber,
      cells,
      dates,
      time,
      amount,
      direction,
      currency: parseCurrency(currencyText) ?? amount?.affixes.currency ?? layout.headerCurrency,
      hasUnknownCurrency: isUnknownCurrencyCell(currencyText),
      markerReason: findMarkerReason(cells),
    };
  };
}
