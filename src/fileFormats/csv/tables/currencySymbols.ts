import {CURRENCY_CODES} from '@data/currencies';
import {normalizeText} from '@domain/text';
import type {CurrencyCode} from '@domain/types';

/** Symbols are written as `toSymbolKey` returns them. */
const SYMBOLS_BY_CURRENCY: Record<CurrencyCode, string[]> = {
  AUD: ['a$', 'au$'],
  BDT: ['৳'],
  BGN: ['лв'],
  BHD: ['دب'],
  BRL: ['r$'],
  CAD: ['ca$'],
  CNY: ['cn¥', 'rmb'],
  CZK: ['kc'],
  DZD: ['دج'],
  EGP: ['جم', 'e£'],
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£'],
  HKD: ['hk$'],
  HUF: ['ft'],
  IDR: ['rp'],
  ILS: ['₪'],
  INR: ['₹'],
  IQD: ['دع', 'عد'],
  JPY: ['円', 'jp¥'],
  KES: ['ksh'],
  KRW: ['₩'],
  KWD: ['دك'],
  KZT: ['₸'],
  MAD: ['دم'],
  MXN: ['mx$'],
  MYR: ['rm'],
  NGN: ['₦'],
  NZD: ['nz$'],
  OMR: ['رع'],
  PEN: ['s/'],
  PHP: ['₱'],
  PLN: ['zl'],
  QAR: ['رق'],
  RUB: ['₽'],
  SAR: ['رس'],
  SGD: ['s$'],
  THB: ['฿'],
  TRY: ['₺', 'tl'],
  TWD: ['nt$'],
  UAH: ['₴', 'грн'],
  USD: ['us$'],
  VND: ['₫'],
};

/** Several currencies use each of these. */
const SHARED_SYMBOLS = new Set('$ c$ ¥ 元 kr rs r fr lei bs р руб دا'.split(' '));

const CURRENCY_BY_SYMBOL = new Map(
  CURRENCY_CODES.flatMap(currency =>
    [currency.toLowerCase(), ...(SYMBOLS_BY_CURRENCY[currency] ?? [])].map(
      symbol => [symbol, currency] as const,
    ),
  ),
);

function toSymbolKey(symbol: string): string {
  return normalizeText(symbol).replace(/[. ]/g, '');
}

/** Returns the currency that an ISO code or a symbol names; null for a shared symbol such as `$`. */
export function findCurrency(symbol: string): CurrencyCode | null {
  return CURRENCY_BY_SYMBOL.get(toSymbolKey(symbol)) ?? null;
}

/** Returns true when `symbol` is neither empty, nor a known code or symbol. */
export function isUnknownCurrency(symbol: string): boolean {
  const key = toSymbolKey(symbol);
  return key !== '' && !CURRENCY_BY_SYMBOL.has(key) && !SHARED_SYMBOLS.has(key);
}
