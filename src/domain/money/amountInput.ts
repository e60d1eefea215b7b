import {getFractionDigits} from '@data/currencies';
import {AppError} from '@domain/AppError';
import type {CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

export const MAX_AMOUNT = new Decimal('1e9');

export type AmountErrorCode =
  'amountRequired' | 'amountInvalid' | 'amountNotPositive' | 'amountTooLarge' | 'amountTooPrecise';

type AmountParseResult =
  {isValid: true; amount: DecimalString} | {isValid: false; errorCode: AmountErrorCode};

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits, by code point of zero. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
/** Spaces, apostrophes and the Arabic thousands separator never mark decimals. */
const GROUPING_ONLY_CHARACTERS = /[\s'’\u066c]/g;
/** Groups of three digits, or of two before the last as in `1,23,456`, then optional decimals. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(zero => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function parseUnsignedNumber(text: string, fractionDigits: number): Decimal | null {
  const grouped = GROUPED_NUMBER.exec(text);
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  // `2,480` matches both patterns. It has decimals only in a three-decimal currency.
  if (ungrouped && (!grouped || fractionDigits === 3)) {
    return new Decimal(`${ungrouped[1] || 0}.${ungrouped[2] || 0}`);
  }
  if (grouped) {
    return new Decimal(`${grouped[1]?.replace(/[.,]/g, '')}.${grouped[3] || 0}`);
  }
  return null;
}

function findAmountError(amount: Decimal, currency: CurrencyCode): AmountErrorCode | null {
  if (!amount.greaterThan(0)) {
    return 'amountNotPositive';
  }
  if (amount.greaterThan(MAX_AMOUNT)) {
    return 'amountTooLarge';
  }
  return amount.decimalPlaces() > getFractionDigits(currency) ? 'amountTooPrecise' : null;
}

/** Parses typed or pasted `input` in any locale's notation. */
export function parseAmountInput(input: string, currency: CurrencyCode): AmountParseResult {
  const text = input
    .normalize('NFKC')
    .replace(GROUPING_ONLY_CHARACTERS, '')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/\D/g, toAsciiDigit);
  if (text === '') {
    return {isValid: false, errorCode: 'amountRequired'};
  }
  const fractionDigits = getFractionDigits(currency);
  const unsignedText = text.replace(/^[-−]/, '');
  const magnitude = parseUnsignedNumber(unsignedText, fractionDigits);
  if (magnitude === null) {
    return {isValid: false, errorCode: 'amountInvalid'};
  }
  const amount = unsignedText === text ? magnitude : magnitude.negated();
  const errorCode = findAmountError(amount, currency);
  return errorCode
    ? {isValid: false, errorCode}
    : {isValid: true, amount: amount.toFixed(fractionDigits)};
}

/** Throws an AppError with an AmountErrorCode unless `amount` is valid for `currency`. */
export function assertValidAmount(amount: DecimalString, currency: CurrencyCode): void {
  const errorCode = findAmountError(new Decimal(amount), currency);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `amount must be in (0, 1e9] with the precision of ${currency}, received ${amount}`,
    );
  }
}

/** Returns the amount in `input`, which a form has validated. Throws an AppError otherwise. */
export function requireAmount(input: string, currency: CurrencyCode): DecimalString {
  const result = parseAmountInput(input, currency);
  if (!result.isValid) {
    throw new AppError(result.errorCode, `input must be a ${currency} amount, received ${input}`);
  }
  return result.amount;
}
