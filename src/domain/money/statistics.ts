import type {DecimalString} from '@domain/types';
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

export function sumTotals(items: readonly {total: DecimalString}[]): DecimalString {
  return sumAmounts(items.map(({total}) => total)).toFixed();
}

/** Returns `part / whole` as a number, for a percentage or a bar length. 0 when `whole` is 0. */
export function calculateShare(part: Decimal.Value, whole: Decimal.Value): number {
  return new Decimal(whole).isZero() ? 0 : Decimal.div(part, whole).toNumber();
}

/** Returns the first item with the largest `total`, or null when no total is above 0. */
export function findLargestTotal<Item extends {total: DecimalString}>(
  items: readonly Item[],
): Item | null {
  return items.reduce<Item | null>(
    (largest, item) => (new Decimal(item.total).greaterThan(largest?.total ?? 0) ? item : largest),
    null,
  );
}
