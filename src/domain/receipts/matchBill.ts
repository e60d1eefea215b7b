import type {Bill, CurrencyCode, DecimalString} from '@domain/types';
import Decimal from 'decimal.js';

import {createPhraseMatcher} from './words';

const HEADER_LINE_COUNT = 6;
/** A metered bill varies, but a drink bought at the gym is not the membership. */
const MAX_RELATIVE_DIFFERENCE = 0.5;

interface BillEvidence {
  printedMerchant: string | null;
  lines: readonly string[];
  total: DecimalString;
  printedCurrency: CurrencyCode | null;
  /** The bills that the latest expenses at the merchant paid. */
  recentBillIds: readonly string[];
}

/** Lines with digits are addresses or items: `Water 1.20` does not name the water bill. */
function listHeadings({printedMerchant, lines}: BillEvidence): string[] {
  return lines
    .slice(0, HEADER_LINE_COUNT)
    .filter(line => !/\d/.test(line))
    .concat(printedMerchant ?? []);
}

/**
 * Returns the active bill that the receipt pays. A similar total suffices when a heading names the
 * bill or the merchant was paid for it before. A name on any other line needs the exact amount.
 */
export function matchBill(evidence: BillEvidence, bills: readonly Bill[]): Bill | null {
  const {lines, total, printedCurrency, recentBillIds} = evidence;
  const isInHeadings = createPhraseMatcher(listHeadings(evidence).join(' '));
  const isInLines = createPhraseMatcher(lines.join(' '));
  const getRelativeDifference = ({expectedAmount}: Bill) =>
    new Decimal(total).minus(expectedAmount).abs().dividedBy(expectedAmount);

  function isMatch(bill: Bill): boolean {
    const difference = getRelativeDifference(bill);
    return recentBillIds.includes(bill.id) || isInHeadings(bill.name)
      ? difference.lessThanOrEqualTo(MAX_RELATIVE_DIFFERENCE)
      : difference.isZero() && isInLines(bill.name);
  }

  const [closestBill = null] = bills
    .filter(bill => bill.active && (printedCurrency === null || printedCurrency === bill.currency))
    .filter(isMatch)
    .sort((first, second) =>
      getRelativeDifference(first).comparedTo(getRelativeDifference(second)),
    );
  return closestBill;
}
