import {groupRows} from '@domain/groupRows';
import type {DecimalString} from '@domain/types';

const MAX_DIGIT_COUNT = 20;

function toSortKey(amount: DecimalString): string {
  const [integerDigits = '', fractionDigits = ''] = amount.split('.');
  return integerDigits.padStart(MAX_DIGIT_COUNT, '0') + fractionDigits.padEnd(3, '0');
}

/**
 * Groups the items that have an equal `total`, in ascending order. It sorts padded digits, because
 * a Decimal comparator over two years of days takes longer than a frame without a JIT.
 */
export function groupByAscendingTotal<Item extends {total: DecimalString}>(
  items: readonly Item[],
): Item[][] {
  const groupsByKey = groupRows(items, item => toSortKey(item.total));
  return [...groupsByKey.keys()].sort().map(sortKey => groupsByKey.get(sortKey) ?? []);
}
