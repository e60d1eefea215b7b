import type {DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

export const TREND_PAYMENT_COUNT = 6;
const MIN_TREND_PAYMENT_COUNT = 3;
const TREND_THRESHOLD = 0.03;

export type TrendDirection = 'rising' | 'falling' | 'flat';

export interface BillTrend {
  direction: TrendDirection;
  /** The change per payment, in the bill's currency. Negative when the amounts fall. */
  slope: DecimalString;
  /** `slope` as a fraction of the mean payment: 0.0617 is +6.17%. */
  relativeSlope: number;
}

/** For n equally spaced points, the least-squares slope is Σ (2i − n + 1) yᵢ ÷ (n (n² − 1) ÷ 6). */
function calculateSlope(amounts: readonly Decimal[]): Decimal {
  const count = amounts.length;
  const weightedAmounts = amounts.map((amount, index) => amount.times(2 * index - count + 1));
  return Decimal.sum(...weightedAmounts).dividedBy((count * (count ** 2 - 1)) / 6);
}

function classifySlope(relativeSlope: number): TrendDirection {
  if (Math.abs(relativeSlope) <= TREND_THRESHOLD) {
    return 'flat';
  }
  return relativeSlope > 0 ? 'rising' : 'falling';
}

/**
 * Fits a least-squares line to the last 6 of `paymentAmounts`, oldest first, with the index as x.
 * Returns null when there are fewer than MIN_TREND_PAYMENT_COUNT.
 */
export function calculateBillTrend(paymentAmounts: readonly Decimal[]): BillTrend | null {
  const amounts = paymentAmounts.slice(-TREND_PAYMENT_COUNT);
  const count = amounts.length;
  if (count < MIN_TREND_PAYMENT_COUNT) {
    return null;
  }
  const slope = calculateSlope(amounts);
  const relativeSlope = slope
    .times(count)
    .dividedBy(Decimal.sum(...amounts))
    .toNumber();
  return {direction: classifySlope(relativeSlope), slope: slope.toFixed(), relativeSlope};
}
