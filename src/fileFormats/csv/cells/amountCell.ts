import type {DecimalSeparator} from '@domain/csvImport/types';
import {memoize} from '@domain/memoize';
import type {CurrencyCode} from '@domain/types';
import Decimal from 'decimal.js';

import {findCurrency, isUnknownCurrency} from '../tables/currencySymbols';
import {type Direction, findDirection} from '../tables/rowMarkers';

interface Magnitude {
  /** Digits with an optional decimal point and exponent. */
  unsignedNumber: string;
  /** The decimal separator that `unsignedNumber` assumes; null when the text has no separator. */
  decimalSeparator: DecimalSeparator | null;
  /** True for `1.450`, whose separator may instead group thousands. */
  isAmbiguous: boolean;
}

interface Affixes {
  isNegative: boolean;
  currency: CurrencyCode | null;
  direction: Direction | null;
}

export interface AmountCell {
  text: string;
  isZero: boolean;
  magnitude: Magnitude;
  affixes: Affixes;
}

const PLAIN_AMOUNT = /^([-$€£]*)(\d(?:[\d.,]*\d)?)$/;
const DECORATED_AMOUNT = /^(\D*)(\d(?:[\d.,' ]*\d)?(?:e[-+]?\d{1,2})?)(\D*)$/i;
const UNGROUPED_NUMBER = /^(\d+)(?:([.,])(\d+))?(e[-+]?\d+)?$/i;
/** Groups of three digits, or of two before the last as in `1,23,456`, then optional decimals. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d+))?$/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NEGATIVE_SIGNS = ['-', '()'];
const POSITIVE_SIGNS = ['', '+'];
const DECIMAL_SEPARATOR_BY_GROUPING: Partial<Record<string, DecimalSeparator>> = {
  '.': ',',
  ',': '.',
};
const MAX_AMOUNT_LENGTH = 60;
/** Digits past these are binary floating-point error, as in `12.300000000000001`. */
const MAX_SIGNIFICANT_DIGITS = 14;

function toDecimalSeparator(character: string | undefined): DecimalSeparator | null {
  return character === '.' || character === ',' ? character : null;
}

function parseMagnitude(text: string): Magnitude | null {
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped) {
    return {
      unsignedNumber: text.replace(',', '.'),
      decimalSeparator: toDecimalSeparator(ungrouped[2]),
      isAmbiguous: ungrouped[3]?.length === 3 && GROUPED_NUMBER.test(text),
    };
  }
  const grouped = GROUPED_NUMBER.exec(text);
  if (!grouped) {
    return null;
  }
  const [, integerPart = '', grouping = '', separator, fractionPart = '0'] = grouped;
  return {
    unsignedNumber: `${integerPart.replace(/\D/g, '')}.${fractionPart}`,
    decimalSeparator: toDecimalSeparator(separator ?? DECIMAL_SEPARATOR_BY_GROUPING[grouping]),
    isAmbiguous: false,
  };
}

/** Parses the text around a number. Returns null unless it is a sign, a currency, `DR` or `CR`. */
function parseAffixes(text: string): Affixes | null {
  const sign = text.replace(/[^-+()]/g, '');
  const unsignedText = text
    .replace(/[-+()]/g, '')
    .trim()
    .toLowerCase();
  const directionWord = /\b[cd]r$/.exec(unsignedText)?.[0] ?? '';
  const symbol = unsignedText.slice(0, unsignedText.length - directionWord.length);
  const currency = findCurrency(symbol);
  const isNegative = NEGATIVE_SIGNS.includes(sign);
  const isValidSign = isNegative || POSITIVE_SIGNS.includes(sign);
  return isValidSign && !isUnknownCurrency(symbol)
    ? {isNegative, currency, direction: findDirection(directionWord)}
    : null;
}

/** Rewrites typographic characters, the German `12,-` and the abbreviated `.50`. */
function normalizeAmount(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/(\d)[.,]-+/, '$1')
    .replace(/^(\D*[-+($€£ ])?(?=[.,]\d)/, prefix => `${prefix}0`);
}

/** Returns a parser that gives null for text that is not an amount. Use one parser per file. */
export function createAmountParser(): (text: string) => AmountCell | null {
  const getAffixes = memoize(parseAffixes);
  return memoize(text => {
    if (text.length > MAX_AMOUNT_LENGTH) {
      return null;
    }
    const match = PLAIN_AMOUNT.exec(text) ?? DECORATED_AMOUNT.exec(normalizeAmount(text));
    const magnitude = match && parseMagnitude(match[2] ?? '');
    const affixes = match && getAffixes(`${match[1]} ${match[3] ?? ''}`);
    if (!magnitude || !affixes) {
      return null;
    }
    return {text, magnitude, affixes, isZero: !/^[0.]*[1-9]/.test(magnitude.unsignedNumber)};
  });
}

/** Returns the absolute value of `cell` in a file that uses `decimalSeparator`. */
export function resolveAmount(
  {magnitude}: AmountCell,
  decimalSeparator: DecimalSeparator,
): Decimal {
  const {unsignedNumber, isAmbiguous} = magnitude;
  if (isAmbiguous && magnitude.decimalSeparator !== decimalSeparator) {
    return new Decimal(unsignedNumber.replace('.', ''));
  }
  const amount = new Decimal(unsignedNumber);
  return unsignedNumber.length > MAX_SIGNIFICANT_DIGITS
    ? amount.toSignificantDigits(MAX_SIGNIFICANT_DIGITS)
    : amount;
}
