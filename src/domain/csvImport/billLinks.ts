import {getNextDueDate} from '@domain/bills/occurrences';
import {selectLikelyPaymentIds} from '@domain/bills/pastPayments';
import {countDaysBetween} from '@domain/dates/calendarDate';
import {normalizeText} from '@domain/text';
import type {Bill} from '@domain/types';
import Decimal from 'decimal.js';

import type {LikelyDuplicate, StoredExpense} from './duplicates';
import {isImportedId} from './importIds';
import type {PlannedExpense} from './importPlan';
import {containsPayeeKey, toPayeeKey} from './payee';
import {CADENCE_PATTERNS, type RecurringPayment} from './recurringPayments';
import {extendDateRange} from './rowLists';

/** The rows that pay an existing bill. */
export interface BillLink {
  bill: Bill;
  payments: PlannedExpense[];
}

interface StoredBill {
  bill: Bill;
  storedPayments: StoredExpense[];
}

/** The greatest relative difference from the expected amount. */
const AMOUNT_TOLERANCES = {frequentPayee: 0, partialName: 0.25, fullName: 0.5};

function isSameOccurrence({cadence}: Bill, row: PlannedExpense, stored: StoredExpense): boolean {
  const distanceDays = Math.abs(countDaysBetween(row.localDate, stored.localDate));
  return distanceDays < CADENCE_PATTERNS[cadence].dayCount / 2;
}

/** Returns at most one of `payeeRows` for each occurrence of `bill`. */
function selectPayments(bill: Bill, payeeRows: PlannedExpense[], hasFullName: boolean) {
  const range = extendDateRange(null, payeeRows);
  if (!range) {
    return [];
  }
  const spanDays = countDaysBetween(range.startDate, range.endDate);
  const isFrequentPayee = payeeRows.length > spanDays / CADENCE_PATTERNS[bill.cadence].dayCount + 2;
  const nameMatch = hasFullName ? 'fullName' : 'partialName';
  const tolerance = AMOUNT_TOLERANCES[isFrequentPayee ? 'frequentPayee' : nameMatch];
  const maxDifference = Decimal.mul(bill.expectedAmount, tolerance);
  const candidates = payeeRows.filter(({amount}) =>
    Decimal.sub(amount, bill.expectedAmount).abs().lessThanOrEqualTo(maxDifference),
  );
  // With an open occurrence after the last row, each row is assigned to its nearest occurrence.
  const nextDueDate = getNextDueDate(bill, range.endDate);
  const paymentIds = new Set(selectLikelyPaymentIds(candidates, {...bill, nextDueDate}));
  return candidates.filter(({id}) => paymentIds.has(id));
}

/**
 * Returns the rows that name `bill` in a Bill column, and the likely payments among the rows whose
 * payee contains its name or is the merchant of a stored payment.
 */
function findPayments(
  {bill, storedPayments}: StoredBill,
  rowsByPayeeKey: ReadonlyMap<string, PlannedExpense[]>,
): PlannedExpense[] {
  const nameKey = toPayeeKey(bill.name);
  const merchants = new Set(storedPayments.map(({merchant}) => merchant ?? bill.name));
  const fullKeys = new Set([nameKey, ...[...merchants].map(toPayeeKey)]);
  const importedPayments = storedPayments.filter(({id}) => isImportedId(id));
  const payeeKeys = [...rowsByPayeeKey.keys()].filter(
    key => fullKeys.has(key) || containsPayeeKey(key, nameKey),
  );
  const rows = payeeKeys.flatMap(key => rowsByPayeeKey.get(key) ?? []);
  const namedRows = rows.filter(
    ({billName}) => billName !== null && normalizeText(billName) === normalizeText(bill.name),
  );
  if (namedRows.length > 0) {
    return namedRows;
  }
  const unnamedRows = rows.filter(({billName}) => billName === null);
  return selectPayments(
    bill,
    unnamedRows,
    payeeKeys.every(key => fullKeys.has(key)),
  ).filter(row => !importedPayments.some(stored => isSameOccurrence(bill, row, stored)));
}

function hasSameTerms(bill: Bill, {bill: terms}: RecurringPayment): boolean {
  return (
    bill.cadence === terms.cadence &&
    bill.currency === terms.currency &&
    new Decimal(bill.expectedAmount).equals(terms.expectedAmount)
  );
}

/**
 * Links rows to bills, each row to at most one. A bill that no payee matches takes the recurring
 * payment with its cadence and amount: `Rent` is rarely the landlord's name. Subscriptions do not,
 * because their prices often coincide.
 */
export function findBillLinks(
  storedBills: readonly StoredBill[],
  rowsByPayeeKey: ReadonlyMap<string, PlannedExpense[]>,
  recurringPayments: readonly RecurringPayment[],
): BillLink[] {
  const links: BillLink[] = [];
  const linkedIds = new Set<string>();
  function addLink(bill: Bill, rows: PlannedExpense[]) {
    const payments = rows.filter(({id}) => !linkedIds.has(id));
    if (payments.length > 0 && !links.some(link => link.bill === bill)) {
      payments.forEach(({id}) => linkedIds.add(id));
      links.push({bill, payments});
    }
  }

  for (const storedBill of storedBills) {
    addLink(storedBill.bill, findPayments(storedBill, rowsByPayeeKey));
  }
  for (const {bill} of storedBills) {
    recurringPayments
      .filter(series => bill.type !== 'subscription' && hasSameTerms(bill, series))
      .forEach(({payments}) => addLink(bill, payments));
  }
  return links;
}

/** Pairs linked rows with `storedPayments` of the same occurrence, whatever their amounts. */
export function findDuplicatePayments(
  {bill, payments}: BillLink,
  storedPayments: readonly StoredExpense[],
): LikelyDuplicate[] {
  const billPayments = storedPayments.filter(
    ({id, billId}) => billId === bill.id && !isImportedId(id),
  );
  return payments.flatMap(expense => {
    const storedExpense = billPayments.find(stored => isSameOccurrence(bill, expense, stored));
    return storedExpense ? {expense, storedExpense} : [];
  });
}
