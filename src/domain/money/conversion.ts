import {AppError} from '@domain/AppError';
import type {Conversion, CurrencyCode, DecimalString, RateSnapshot} from '@domain/types';
import Decimal from 'decimal.js';

/** Units of each currency for one USD. */
export type RateTable = Partial<Record<CurrencyCode, DecimalString>>;

interface ConvertibleAmount extends Partial<RateSnapshot> {
  amount: DecimalString;
  currency: CurrencyCode;
}

const MAX_HOME_AMOUNT = new Decimal('1e13');
const RATE_SIGNIFICANT_DIGITS = 12;
/** 40 digits hold the exact product of any valid amount and rate. */
const PreciseDecimal = Decimal.clone({precision: 40});

const crossRateByKey = new Map<string, DecimalString>();

/** Cached, because a bulk conversion repeats a few pairs of rates. */
function getCrossRate(homeUsdRate: DecimalString, usdRate: DecimalString): DecimalString {
  const key = `${homeUsdRate}/${usdRate}`;
  const crossRate =
    crossRateByKey.get(key) ??
    Decimal.div(homeUsdRate, usdRate).toSignificantDigits(RATE_SIGNIFICANT_DIGITS).toFixed();
  crossRateByKey.set(key, crossRate);
  return crossRate;
}

/**
 * Converts `source.amount` to `homeCurrency`. Rates already in the snapshot of `source` take
 * precedence over `rates`, so a later rate change never alters history.
 */
export function convertToHomeCurrency(
  source: ConvertibleAmount,
  homeCurrency: CurrencyCode,
  rates: RateTable,
): Conversion {
  const usdRate = source.usdRate ?? rates[source.currency] ?? null;
  const originalHomeCurrency = source.originalHomeCurrency ?? homeCurrency;
  const originalHomeUsdRate = source.originalHomeUsdRate ?? rates[originalHomeCurrency] ?? null;
  const homeUsdRate =
    homeCurrency === originalHomeCurrency ? originalHomeUsdRate : rates[homeCurrency];

  let homeAmount: DecimalString | null = null;
  let rateUsed: DecimalString | null = null;
  if (source.currency === homeCurrency) {
    homeAmount = source.amount;
    rateUsed = '1';
  } else if (usdRate && homeUsdRate) {
    homeAmount = new PreciseDecimal(source.amount)
      .times(homeUsdRate)
      .dividedBy(usdRate)
      .toFixed(2, Decimal.ROUND_HALF_UP);
    rateUsed = getCrossRate(homeUsdRate, usdRate);
  }
  return {homeAmount, homeCurrency, rateUsed, usdRate, originalHomeCurrency, originalHomeUsdRate};
}

/** Returns true when `homeAmount` is above 1e13, the limit that keeps SQL sums within 64 bits. */
export function isHomeAmountTooLarge(homeAmount: DecimalString | null): boolean {
  return homeAmount !== null && MAX_HOME_AMOUNT.lessThan(homeAmount);
}

export function assertValidHomeAmount(homeAmount: DecimalString | null): void {
  if (isHomeAmountTooLarge(homeAmount)) {
    throw new AppError(
      'homeAmountTooLarge',
      `homeAmount must be at most 1e13, received ${homeAmount}`,
    );
  }
}
