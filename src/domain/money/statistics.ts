import Decimal from 'decimal.js';

export function sumAmounts(amounts: readonly Decimal.Value[]): Decimal {
  return amounts.reduce<Decimal>((sum, amount) => sum.plus(amount), new Decimal(0));
}

/** Throws a RangeError when `amounts` is empty. */
export function calculateMedian(amounts: readonly Decimal[]): Decimal {
  const sortedAmounts = [...amounts].sort((first, second) => first.comparedTo(second));
  const lowerMiddle = sortedAmounts[Math.floor((amounts.length - 1) / 2)];
  const upperMiddle = sortedAmounts[Math.floor(amounts.length / 2)];
  if (!lowerMiddle || !upperMiddle) {
    throw new RangeError('amounts must have at least 1 item, received 0');
  }
  return lowerMiddle.plus(upperMiddle).dividedBy(2);
}
