import type {Cadence, DecimalString} from '@domain/types';
import {monthsInYear} from 'date-fns/constants';
import Decimal from 'decimal.js';

const OCCURRENCES_PER_YEAR: Record<Cadence, number> = {
  weekly: 52,
  monthly: 12,
  quarterly: 4,
  yearly: 1,
};

export function calculateYearlyEquivalent(amount: DecimalString, cadence: Cadence): DecimalString {
  return Decimal.mul(amount, OCCURRENCES_PER_YEAR[cadence]).toFixed();
}

/** Rounds half-up to 2 places, or to 3 when `amount` has 3. */
export function calculateMonthlyEquivalent(amount: DecimalString, cadence: Cadence): DecimalString {
  const decimalPlaces = Math.max(2, new Decimal(amount).decimalPlaces());
  return Decimal.div(calculateYearlyEquivalent(amount, cadence), monthsInYear).toFixed(
    decimalPlaces,
  );
}
