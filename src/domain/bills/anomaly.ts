import type {DecimalString} from '@domain/types';
import type Decimal from 'decimal.js';

const ANOMALY_THRESHOLD = 0.25;

export interface BillAnomaly {
  amount: DecimalString;
  /** The median of every earlier payment. */
  medianAmount: DecimalString;
  priorPaymentCount: number;
  /** The signed difference as a fraction of `medianAmount`. */
  relativeDifference: number;
}

/** Returns the anomaly when `amount` differs from `medianAmount` by more than 25%, or else null. */
export function detectAnomaly(
  amount: Decimal,
  medianAmount: Decimal,
  priorPaymentCount: number,
): BillAnomaly | null {
  const relativeDifference = amount.minus(medianAmount).dividedBy(medianAmount).toNumber();
  if (Math.abs(relativeDifference) <= ANOMALY_THRESHOLD) {
    return null;
  }
  return {
    amount: amount.toFixed(),
    medianAmount: medianAmount.toFixed(),
    priorPaymentCount,
    relativeDifference,
  };
}
