import {AppError} from '@domain/AppError';
import type {CurrencyCode, DecimalString} from '@domain/types';

/** Every rate is quoted against this currency, so its own rate is always 1. */
export const BASE_CURRENCY = 'USD';

export interface CurrencyRate {
  currency: CurrencyCode;
  /** Null after the rate is removed. */
  rate: DecimalString | null;
  isManual: boolean;
  /** True for the home currency and for the currency of any expense or bill. */
  isInUse: boolean;
}

export function assertEditableRate(currency: CurrencyCode): void {
  if (currency === BASE_CURRENCY) {
    throw new AppError('rateFixed', `currency must not be the base currency ${BASE_CURRENCY}`);
  }
}
