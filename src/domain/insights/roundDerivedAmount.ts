import type {DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

/** One more than any currency displays. */
const DECIMAL_PLACES = 4;

/** Shortens a quotient. It rounds down, so that the rounding for display is not applied twice. */
export function roundDerivedAmount(amount: Decimal): DecimalString {
  return amount.toDecimalPlaces(DECIMAL_PLACES, Decimal.ROUND_DOWN).toFixed();
}
