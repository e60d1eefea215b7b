import type {CurrencyCode, DecimalString} from '@domain/types';

/** Omits signs that several currencies share, such as `$`, and codes that are words, such as PEN. */
const CURRENCY_MARKERS: Record<CurrencyCode, readonly string[]> = {
  AUD: ['AUD'],
  BRL: ['BRL', 'R$'],
  CAD: ['CAD'],
  CHF: ['CHF'],
  CZK: ['CZK'],
  DKK: ['DKK'],
  EUR: ['EUR', 'EURO', 'EUROS', '€'],
  GBP: ['GBP', '£'],
  INR: ['INR', '₹'],
  JPY: ['JPY', '円'],
  MXN: ['MXN'],
  MYR: ['MYR', 'RM'],
  NOK: ['NOK'],
  NZD: ['NZD'],
  PLN: ['PLN'],
  SEK: ['SEK'],
  SGD: ['SGD'],
  USD: ['USD', 'US$'],
};
const NUMBER = /\d(?:[\d.,']*\d)?/g;
const MARKER_DELIMITERS = /[\s\d.,:'()]+/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the currency on the lines that print `total`, or null when they name none or several. */
export function findPrintedCurrency(
  lines: readonly string[],
  total: DecimalString,
): CurrencyCode | null {
  const tokens = lines
    .filter(line => line.match(NUMBER)?.map(extractDigits).includes(extractDigits(total)))
    .flatMap(line => line.toUpperCase().split(MARKER_DELIMITERS));
  const [currency = null, ...otherCurrencies] = Object.entries(CURRENCY_MARKERS)
    .filter(([, markers]) => markers.some(marker => tokens.includes(marker)))
    .map(([code]) => code);
  return otherCurrencies.length === 0 ? currency : null;
}
