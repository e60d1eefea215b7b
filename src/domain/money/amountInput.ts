import {getFractionDigits} from '@data/currencies';
import {AppError} from '@domain/AppError';
import type {CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {normalizeNumberInput, parseUnsignedNumber} from './numberInput';

export const MAX_AMOUNT = new Decimal('1e9');

type AmountErrorCode =
  'amountRequired' | 'amountInvalid' | 'amountNotPositive' | 'amountTooLarge' | 'amountTooPrecise';

type AmountParseResult =
  {isValid: true; amount: DecimalString} | {isValid: false; errorCode: AmountErrorCode};

function findAmountError(amount: Decimal, currency: CurrencyCode): AmountErrorCode | null {
  if (!amount.isPositive() || amount.isZero()) {
    return 'amountNotPositive';
  }
  if (amount.greaterThan(MAX_AMOUNT)) {
    return 'amountTooLarge';
  }
  return amount.decimalPlaces() > getFractionDigits(currency) ? 'amountTooPrecise' : null;
}

/** Parses typed or pasted `input` in any locale's notation. */
export function parseAmountInput(input: string, currency: CurrencyCode): AmountParseResult {
  const text = normalizeNumberInput(input);
  if (text === '') {
    return {isValid: false, errorCode: 'amountRequired'};
  }
  const fractionDigits = getFractionDigits(currency);
  const unsignedText = text.replace(/^[-−]/, '');
  const magnitude = parseUnsignedNumber(unsignedText, fractionDigits === 3);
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
