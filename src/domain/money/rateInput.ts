import {AppError} from '@domain/AppError';
import type {DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {normalizeNumberInput, parseUnsignedNumber} from './numberInput';

const MIN_RATE = new Decimal('0.000001');
const MAX_RATE = new Decimal('1e9');
const MAX_RATE_DECIMAL_PLACES = 8;

type RateErrorCode = 'rateInvalid' | 'rateOutOfRange' | 'rateTooPrecise';

type RateParseResult =
  {isValid: true; rate: DecimalString} | {isValid: false; errorCode: RateErrorCode};

function findRateError(rate: Decimal): RateErrorCode | null {
  if (rate.lessThan(MIN_RATE) || rate.greaterThan(MAX_RATE)) {
    return 'rateOutOfRange';
  }
  return rate.decimalPlaces() > MAX_RATE_DECIMAL_PLACES ? 'rateTooPrecise' : null;
}

/**
 * Parses typed or pasted `input` in any locale's notation. Both readings of `1,425` are plausible
 * rates, so it has decimals only when its separator is the device's `decimalSeparator`.
 */
export function parseRateInput(input: string, decimalSeparator: string): RateParseResult {
  const text = normalizeNumberInput(input);
  const rate = parseUnsignedNumber(text, text.includes(decimalSeparator));
  if (rate === null) {
    return {isValid: false, errorCode: 'rateInvalid'};
  }
  const errorCode = findRateError(rate);
  return errorCode ? {isValid: false, errorCode} : {isValid: true, rate: rate.toFixed()};
}

/** Throws an AppError with a RateErrorCode unless `rate` is within the limits. */
export function assertValidRate(rate: DecimalString): void {
  const errorCode = findRateError(new Decimal(rate));
  if (errorCode) {
    throw new AppError(
      errorCode,
      `rate must be in [1e-6, 1e9] with at most 8 decimal places, received ${rate}`,
    );
  }
}
