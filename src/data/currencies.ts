import type {CurrencyCode} from '@domain/types';

import usdRates from './usdRates.json';

/** The ISO 4217 codes that the app offers, in alphabetical order. */
export const CURRENCY_CODES: readonly CurrencyCode[] = Object.keys(usdRates.rates);

const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** Returns the ISO 4217 minor unit of `currency`. */
export function getFractionDigits(currency: CurrencyCode): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}
