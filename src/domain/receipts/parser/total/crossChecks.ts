import type {AmountRow} from './amountRows';
import type {MinorUnits} from './amounts';
import {PAYMENT_ROLES, type RowRole, SUM_ROLES, TOTAL_ROLES} from './rowRoles';

const MAX_ADJUSTMENT_ROW_COUNT = 7;
const CASH_ROUNDING_STEP = 5;

/** The signs with which a row between two sums can contribute. Printed signs are often lost. */
const ADJUSTMENT_SIGNS: Partial<Record<RowRole, number[]>> = {
  tax: [1],
  surcharge: [1],
  discount: [-1],
  informational: [-1],
  rounding: [1, -1],
  unlabelled: [1, -1],
};

/** A printed amount that follows by arithmetic from an earlier, different one. */
interface Derivation {
  source: MinorUnits;
  result: MinorUnits;
}

/** What the receipt's own arithmetic says that the total is. */
export interface CrossChecks {
  adjustedSums: Derivation[];
  roundedSums: Derivation[];
  netPayments: MinorUnits[];
  itemSums: MinorUnits[];
  taxSummarySums: MinorUnits[];
}

function addAmounts(amounts: MinorUnits[]): MinorUnits {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Any adjustment may be skipped, because a printed tax may already be in `amount`. */
function listReachableAmounts(amount: MinorUnits, adjustments: AmountRow[]): MinorUnits[] {
  return adjustments.reduce(
    (amounts, row) =>
      [0, ...(ADJUSTMENT_SIGNS[row.role] ?? [])].flatMap(sign =>
        amounts.map(sum => sum + sign * row.amount),
      ),
    [amount],
  );
}

/** Pairs each sum with the following rows that `isDerived` accepts. */
function findDerivations(
  rows: AmountRow[],
  isDerived: (source: AmountRow, result: AmountRow, rowsBetween: AmountRow[]) => boolean,
): Derivation[] {
  return rows.flatMap((source, index) => {
    const followingRows =
      SUM_ROLES.includes(source.role) && source.amount > 0
        ? rows.slice(index + 1, index + 2 + MAX_ADJUSTMENT_ROW_COUNT)
        : [];
    return followingRows
      .filter(
        (result, offset) =>
          result.amount !== source.amount &&
          isDerived(source, result, followingRows.slice(0, offset)),
      )
      .map(result => ({source: source.amount, result: result.amount}));
  });
}

function isAdjustedSum(source: AmountRow, result: AmountRow, rowsBetween: AmountRow[]): boolean {
  // After a subtotal the result needs no label, so a total with an unreadable label is found.
  const canBeResult =
    TOTAL_ROLES.includes(result.role) ||
    (source.role === 'subtotal' &&
      !rowsBetween.some(({role}) => TOTAL_ROLES.includes(role)) &&
      result.amount > source.amount);
  return (
    canBeResult &&
    !rowsBetween.some(({role}) => PAYMENT_ROLES.includes(role)) &&
    listReachableAmounts(source.amount, rowsBetween).includes(result.amount)
  );
}

function isRoundedSum(source: AmountRow, result: AmountRow): boolean {
  return (
    source.amount % CASH_ROUNDING_STEP !== 0 &&
    result.amount % CASH_ROUNDING_STEP === 0 &&
    Math.abs(result.amount - source.amount) < CASH_ROUNDING_STEP
  );
}

/** Returns each payment minus the change. */
function listNetPayments(rows: AmountRow[]): MinorUnits[] {
  const changeRow = rows.find(({role}) => role === 'change');
  const payments = rows.filter(({role}) => role === 'tendered' || role === 'card');
  return changeRow ? payments.map(({amount}) => amount - changeRow.amount) : [];
}

/** The first item is unknown, so this adds up the rows above the first sum from every start. */
function listItemSums(rows: AmountRow[]): MinorUnits[] {
  const itemCount = Math.max(
    0,
    rows.findIndex(({role}) => SUM_ROLES.includes(role) || PAYMENT_ROLES.includes(role)),
  );
  const amounts = rows
    .slice(0, itemCount)
    .map(({role, amount}) => (role === 'discount' ? -amount : amount));
  return amounts.map((_amount, index) => addAmounts(amounts.slice(index)));
}

export function calculateCrossChecks(rows: AmountRow[]): CrossChecks {
  const grossAmounts = rows
    .filter(({role}) => role === 'taxSummary')
    .map(({allAmounts}) => addAmounts(allAmounts.slice(-2)));
  return {
    adjustedSums: findDerivations(rows, isAdjustedSum),
    roundedSums: findDerivations(rows, isRoundedSum),
    netPayments: listNetPayments(rows),
    itemSums: listItemSums(rows),
    taxSummarySums: [...grossAmounts, addAmounts(grossAmounts)],
  };
}
