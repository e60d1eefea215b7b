import type {DecimalString} from '@domain/types';
import type Decimal from 'decimal.js';

const MIN_EQUAL_PAYMENT_COUNT = 3;

export interface PriceChange {
  previousAmount: DecimalString;
  amount: DecimalString;
}

/** Returns the change when the last of `paymentAmounts` differs from 3 equal ones before it. */
export function detectPriceChange(paymentAmounts: readonly Decimal[]): PriceChange | null {
  const amount = paymentAmounts.at(-1);
  const startIndex = -1 - MIN_EQUAL_PAYMENT_COUNT;
  const previousAmount = paymentAmounts.at(startIndex);
  if (!amount || !previousAmount || amount.equals(previousAmount)) {
    return null;
  }
  const wasConstant = paymentAmounts
    .slice(startIndex, -1)
    .every(prior => prior.equals(previousAmount));
  return wasConstant ? {previousAmount: previousAmount.toFixed(), amount: amount.toFixed()} : null;
}
