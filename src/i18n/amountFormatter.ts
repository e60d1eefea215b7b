import {getFractionDigits} from '@data/currencies';
import type {CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

/** Splits formatted text after its last digit. */
const NUMBER_AND_SUFFIX = /^(.*\p{Nd})(.*)$/u;
const MAGNITUDES = [
  {divisor: 1e12, symbol: 'T'},
  {divisor: 1e9, symbol: 'B'},
  {divisor: 1e6, symbol: 'M'},
  {divisor: 1e3, symbol: 'K'},
];
/** In Spanish a "billón" is 1e12, and 1e9 is "mil millones". */
const SPANISH_MAGNITUDES = [
  {divisor: 1e12, symbol: 'B'},
  {divisor: 1e9, symbol: 'mM'},
  {divisor: 1e6, symbol: 'M'},
  {divisor: 1e3, symbol: 'K'},
];
const MAX_CAPTION_AMOUNT_LENGTH = 14;

/** `$46.80` is `{whole: '$46', fraction: '.80', suffix: ''}`; `46,80 €` has the suffix ` €`. */
interface AmountParts {
  whole: string;
  fraction: string;
  suffix: string;
}

/**
 * Every `currency` parameter defaults to `homeCurrency`. Intl on Hermes accepts only doubles,
 * so the integer and fraction digits are formatted separately and no amount loses precision.
 */
export function createAmountFormatter(locale: string, homeCurrency: CurrencyCode) {
  const magnitudes = /^es\b/.test(locale) ? SPANISH_MAGNITUDES : MAGNITUDES;
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  function formatParts(roundedAmount: DecimalString, currency: CurrencyCode): AmountParts {
    const [integerDigits, fractionDigits = ''] = roundedAmount.split('.');
    const wholeText = formatNumber(Number(integerDigits), {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    const fractionText = formatNumber(Number(`0.${fractionDigits}`), {
      minimumFractionDigits: fractionDigits.length,
    });
    const [, whole = wholeText, suffix = ''] = NUMBER_AND_SUFFIX.exec(wholeText) ?? [];
    return {whole, fraction: fractionText.slice(1), suffix};
  }

  function splitAmount(amount: DecimalString, currency = homeCurrency): AmountParts {
    return formatParts(new Decimal(amount).toFixed(getFractionDigits(currency)), currency);
  }

  /** `$2,184.50` */
  function formatAmount(amount: DecimalString, currency = homeCurrency): string {
    const {whole, fraction, suffix} = splitAmount(amount, currency);
    return whole + fraction + suffix;
  }

  /** `$2,184` */
  function formatWholeAmount(amount: DecimalString, currency = homeCurrency): string {
    const {whole, suffix} = formatParts(new Decimal(amount).toFixed(0), currency);
    return whole + suffix;
  }

  /** `$96` or `$2.2K` */
  function formatCompactAmount(amount: DecimalString, currency = homeCurrency): string {
    const roundedAmount = new Decimal(amount).toSignificantDigits(3);
    const magnitude = magnitudes.find(({divisor}) => roundedAmount.greaterThanOrEqualTo(divisor));
    if (!magnitude) {
      return formatWholeAmount(amount, currency);
    }
    const scaledAmount = new Decimal(amount).dividedBy(magnitude.divisor);
    // A calendar cell has room for a decimal or for a two-letter symbol, but not for both.
    const decimalPlaces = scaledAmount.lessThan(10) && magnitude.symbol.length === 1 ? 1 : 0;
    const parts = formatParts(scaledAmount.toDecimalPlaces(decimalPlaces).toFixed(), currency);
    return parts.whole + parts.fraction + magnitude.symbol + parts.suffix;
  }

  function getCurrencySymbol(currency = homeCurrency): string {
    return formatWholeAmount('0', currency)
      .replace(/\p{Nd}/u, '')
      .trim();
  }

  return {
    splitAmount,
    formatAmount,
    formatWholeAmount,
    formatCompactAmount,
    getCurrencySymbol,

    /** The exact amount for a row's caption, or the compact one when it is too long for a line. */
    formatCaptionAmount(amount: DecimalString, currency = homeCurrency): string {
      const text = formatAmount(amount, currency);
      return text.length > MAX_CAPTION_AMOUNT_LENGTH ? formatCompactAmount(amount, currency) : text;
    },

    /** The compact amount for a calendar cell or chart column. It omits a long symbol. */
    formatNarrowAmount(amount: DecimalString, currency = homeCurrency): string {
      const text = formatCompactAmount(amount, currency);
      const symbol = getCurrencySymbol(currency);
      return symbol.length > 1 ? text.replace(symbol, '').trim() : text;
    },

    /** Returns `amount` as the user would type it: no symbol, no grouping, the locale's separator. */
    formatAmountInput(amount: DecimalString): string {
      return formatNumber(0.5, {}).includes(',') ? amount.replace('.', ',') : amount;
    },

    formatInteger: (value: number): string => formatNumber(value, {}),

    /** `0.25` is `25%`. A positive `fraction` that would round to `0%` is `<1%`. */
    formatPercent(fraction: number): string {
      return fraction > 0 && fraction < 0.005
        ? `<${formatNumber(0.01, {style: 'percent'})}`
        : formatNumber(fraction, {style: 'percent'});
    },
  };
}
