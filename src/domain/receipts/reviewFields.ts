import {getFractionDigits} from '@data/currencies';
import type {CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import type {MerchantName} from './merchantName';
import type {ReviewField} from './receiptReview';

export const MIN_CLEAR_CONFIDENCE = 0.5;

export function buildReviewField<Value>(
  value: Value | null,
  confidence: number,
): ReviewField<Value> {
  if (value === null) {
    return {status: 'missing', value: undefined};
  }
  return {status: confidence < MIN_CLEAR_CONFIDENCE ? 'flagged' : 'clear', value};
}

/** A known merchant confirms the reading. A known prefix may be another business. */
export function buildMerchantField(
  merchant: MerchantName | null,
  confidence: number,
): ReviewField<string> {
  const confidenceByMatch = {exact: 1, prefix: 0, none: confidence};
  return buildReviewField(merchant?.name ?? null, confidenceByMatch[merchant?.match ?? 'none']);
}

/** Flags a total that has to be rounded to the fraction digits of `currency`. */
export function buildTotalField(
  total: DecimalString | null,
  confidence: number,
  currency: CurrencyCode,
): ReviewField<DecimalString> {
  if (total === null) {
    return {status: 'missing', value: undefined};
  }
  const amount = new Decimal(total).toFixed(getFractionDigits(currency));
  return buildReviewField(amount, new Decimal(total).equals(amount) ? confidence : 0);
}
