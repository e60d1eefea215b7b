import type {DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {hasKeyword} from '../keywords/matchKeywords';
import {
  AMBIGUOUS_CONFIDENCE,
  convertToConfidence,
  MISSING_FIELD,
  type ParsedField,
  rankCandidates,
  type ScoringRules,
} from '../scoring';
import {type AmountRow, readAmountRows} from './amountRows';
import type {MinorUnits} from './amounts';
import {calculateCrossChecks, CASH_ROUNDING_STEP, type CrossChecks} from './crossChecks';
import {PAYMENT_ROLES, type RowRole, TOTAL_ROLES} from './rowRoles';

/** More than any label scores alone: a total is trusted only when something else confirms it. */
const SUFFICIENT_SCORE = 5;
/** The share of the runner-up's score that counts against the winner's confidence. */
const RUNNER_UP_PENALTY = 0.5;

interface TotalCandidate {
  amount: MinorUnits;
  /** The rows whose label refers to `amount`. */
  ownRows: AmountRow[];
  allRows: AmountRow[];
  checks: CrossChecks;
}

function hasRole({ownRows}: TotalCandidate, ...roles: RowRole[]): boolean {
  return ownRows.some(({role}) => roles.includes(role));
}

/** Ignores a total far below the largest one, which is a total of tax or of discounts. */
function isLastTotalBeforePayment({amount, allRows}: TotalCandidate): boolean {
  const paymentLineIndex =
    allRows.find(({role}) => PAYMENT_ROLES.includes(role))?.lineIndex ?? Infinity;
  const totals = allRows
    .filter(row => TOTAL_ROLES.includes(row.role) && row.lineIndex < paymentLineIndex)
    .map(row => row.amount);
  const largestTotal = Math.max(...totals);
  return totals.filter(total => total > largestTotal / 2).at(-1) === amount;
}

function isLargestCharge({amount, allRows}: TotalCandidate): boolean {
  return allRows.every(
    row => row.amount <= amount || row.role === 'informational' || PAYMENT_ROLES.includes(row.role),
  );
}

function isIntermediateSum({amount, checks}: TotalCandidate): boolean {
  return [...checks.adjustedSums, ...checks.roundedSums].some(({source}) => source === amount);
}

const TOTAL_RULES: ScoringRules<TotalCandidate> = {
  totalLabel: {weight: 3, appliesTo: candidate => hasRole(candidate, ...TOTAL_ROLES)},
  finalTotalLabel: {weight: 0.5, appliesTo: candidate => hasRole(candidate, 'finalTotal')},
  lastTotalBeforePayment: {weight: 0.75, appliesTo: isLastTotalBeforePayment},
  largestCharge: {weight: 0.5, appliesTo: isLargestCharge},
  subtotalLabel: {weight: 1, appliesTo: candidate => hasRole(candidate, 'subtotal')},
  subtotalWithoutTotal: {
    weight: 1,
    appliesTo: candidate =>
      hasRole(candidate, 'subtotal') &&
      !candidate.allRows.some(({role}) => TOTAL_ROLES.includes(role)),
  },
  paymentLabel: {weight: 1, appliesTo: candidate => hasRole(candidate, 'tendered', 'card')},
  cardLabel: {weight: 1, appliesTo: candidate => hasRole(candidate, 'card')},
  repeated: {
    weight: 1,
    appliesTo: ({amount, allRows}) =>
      allRows.filter(row => row.allAmounts.includes(amount)).length > 1,
  },
  onlyAmount: {weight: 1, appliesTo: ({ownRows, allRows}) => ownRows.length === allRows.length},
  paymentMinusChange: {
    weight: 3,
    appliesTo: ({amount, checks}) => checks.netPayments.includes(amount),
  },
  subtotalPlusAdjustments: {
    weight: 3,
    appliesTo: ({amount, checks}) => checks.adjustedSums.some(({result}) => result === amount),
  },
  roundedTotal: {
    weight: 3,
    appliesTo: ({amount, checks}) => checks.roundedSums.some(({result}) => result === amount),
  },
  sumOfItems: {weight: 1.5, appliesTo: ({amount, checks}) => checks.itemSums.includes(amount)},
  sumOfTaxSummary: {
    weight: 1.5,
    appliesTo: ({amount, checks}) => checks.taxSummarySums.includes(amount),
  },
  intermediateSum: {weight: -4, appliesTo: isIntermediateSum},
  taxOrChangeLabel: {weight: -1.5, appliesTo: candidate => hasRole(candidate, 'tax', 'change')},
  notClearlyPrinted: {weight: -1, appliesTo: ({ownRows}) => ownRows.every(row => row.isUncertain)},
};

/** Returns true when a rounding line follows the last row of an amount that is not rounded. */
function precedesRounding({amount, ownRows}: TotalCandidate, lines: string[]): boolean {
  const laterLines = lines.slice((ownRows.at(-1)?.lineIndex ?? lines.length) + 1);
  return amount % CASH_ROUNDING_STEP !== 0 && laterLines.some(line => hasKeyword(line, 'rounding'));
}

/** Returns the amount with the most evidence of being what was paid. `lines` are normalised. */
export function findTotal(lines: string[], languageTag: string): ParsedField<DecimalString> {
  const {rows, fractionDigits} = readAmountRows(lines, languageTag);
  const checks = calculateCrossChecks(rows);
  const printedAmounts = rows.filter(({role}) => role !== 'informational').map(row => row.amount);
  const candidates = [...new Set([...printedAmounts, ...checks.netPayments])]
    .filter(amount => amount > 0)
    .sort((first, second) => second - first)
    .map(amount => ({
      amount,
      ownRows: rows.filter(row => row.amount === amount),
      allRows: rows,
      checks,
    }));

  const [best, runnerUp] = rankCandidates(candidates, TOTAL_RULES);
  if (best === undefined) {
    return MISSING_FIELD;
  }
  const margin = best.score - RUNNER_UP_PENALTY * Math.max(0, runnerUp?.score ?? 0);
  const maxConfidence = precedesRounding(best, lines) ? AMBIGUOUS_CONFIDENCE : 1;
  return {
    value: new Decimal(best.amount).dividedBy(10 ** fractionDigits).toFixed(fractionDigits),
    confidence: Math.min(convertToConfidence(margin, SUFFICIENT_SCORE), maxConfidence),
  };
}
