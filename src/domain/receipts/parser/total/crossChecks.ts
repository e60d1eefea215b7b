import type {AmountRow} from './amountRows';
import type {MinorUnits} from './amounts';
import {PAYMENT_ROLES, type RowRole, SUM_ROLES, TOTAL_ROLES} from './rowRoles';

const MAX_ADJUSTMENT_ROW_COUNT = 7;
export const CASH_ROUNDING_STEP = 5;

/** The signs with which a row between two sums can contribute. Printed signs are often lost. */
const ADJUSTMENT_SIGNS: Partial<Record<RowRole, number[]>> = {
  subtotal: [1],
  total: [1],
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
  return adjustments
    .filter(row => row.amount !== amount)
    .reduce(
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

function canSupersede(source: AmountRow, result: AmountRow, rowsBetween: AmountRow[]): boolean {
  const hasRowBetween = (roles: RowRole[]) => rowsBetween.some(({role}) => roles.includes(role));
  const isIncrease = result.amount > source.amount;
  if (TOTAL_ROLES.includes(result.role)) {
    return isIncrease || !hasRowBetween(PAYMENT_ROLES);
  }
  // A total whose label or amount is misread still shows after the subtotal or as the charge.
  const followsSubtotal = source.role === 'subtotal' && !hasRowBetween(TOTAL_ROLES);
  return isIncrease && !hasRowBetween(PAYMENT_ROLES) && (followsSubtotal || result.role === 'card');
}

function isAdjustedSum(source: AmountRow, result: AmountRow, rowsBetween: AmountRow[]): boolean {
  return (
    canSupersede(source, result, rowsBetween) &&
    !isRoundedSum(result, source) &&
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

/** Returns each payment, and all payments together, minus the change. */
function listNetPayments(rows: AmountRow[]): MinorUnits[] {
  const changeRow = rows.find(({role}) => role === 'change');
  const payments = [
    ...new Set(
      rows.filter(({role}) => role === 'tendered' || role === 'card').map(row => row.amount),
    ),
  ];
  return changeRow
    ? [...payments, addAmounts(payments)].map(amount => amount - changeRow.amount)
    : [];
}

/** Cash minus change is the exact amount charged, as a card payment is. */
function convertCashToCharges(rows: AmountRow[]): AmountRow[] {
  const changeRow = rows.find(({role}) => role === 'change');
  return rows.map(row =>
    changeRow && row.role === 'tendered'
      ? {...row, role: 'card', amount: row.amount - changeRow.amount}
      : row,
  );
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
    adjustedSums: findDerivations(convertCashToCharges(rows), isAdjustedSum),
    roundedSums: findDerivations(rows, isRoundedSum),
    netPayments: listNetPayments(rows),
    itemSums: listItemSums(rows),
    taxSummarySums: [...grossAmounts, addAmounts(grossAmounts)],
  };
}
