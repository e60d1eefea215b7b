import {buildAutopayId, isDueForAutopay} from '@domain/bills/autopay';
import {getNextDueDate, getPreviousDueDate} from '@domain/bills/occurrences';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {applyEdit} from '@domain/entity';
import type {Bill, CalendarDate, Expense} from '@domain/types';

import type {WriteContext} from '../writeContext';

type Context = Pick<WriteContext, 'queries' | 'now'>;
type PaymentLink = Pick<Expense, 'id' | 'billId' | 'billDueDate'>;

/** Moves `bill` to its first occurrence from `startDueDate` on that has no payment. */
export async function moveToUnpaidDueDate(
  {queries, now}: Context,
  bill: Bill,
  startDueDate = bill.nextDueDate,
): Promise<Bill> {
  let nextDueDate = startDueDate;
  while (await queries.bills.findPaymentId(bill.id, nextDueDate)) {
    nextDueDate = getNextDueDate(bill, nextDueDate);
  }
  if (nextDueDate === bill.nextDueDate) {
    return bill;
  }
  const movedBill = applyEdit(bill, {nextDueDate}, now);
  await queries.bills.save(movedBill);
  return movedBill;
}

/**
 * Makes `dueDate` due again when it is the latest closed occurrence and has no payment.
 * An occurrence before the anchor was never open, so it stays closed.
 */
export async function reopenOccurrence(
  context: Context,
  billId: string,
  dueDate: CalendarDate,
): Promise<void> {
  const bill = await context.queries.bills.findById(billId);
  if (
    bill &&
    dueDate >= bill.anchorDate &&
    dueDate === getPreviousDueDate(bill, bill.nextDueDate)
  ) {
    await moveToUnpaidDueDate(context, bill, dueDate);
  }
}

/**
 * Reopens the occurrence that a payment settled. Removing an autopay payment counts as Skip
 * instead, and so does removing one that autopay would replace at once.
 */
async function releaseOccurrence(context: Context, {id, billId, billDueDate}: PaymentLink) {
  if (!billId || !billDueDate || id === buildAutopayId(billId, billDueDate)) {
    return;
  }
  const bill = await context.queries.bills.findById(billId);
  if (bill && !isDueForAutopay(bill, billDueDate, toCalendarDate(context.now))) {
    await reopenOccurrence(context, billId, billDueDate);
  }
}

/**
 * Updates the due dates of the bills concerned after an expense was written or deleted.
 * `previous` is null for a new expense, and `current` for a deleted one. After deleting several
 * payments, call it for each in descending order of `billDueDate`.
 */
export async function applyPaymentChange(
  context: Context,
  previous: PaymentLink | null,
  current: PaymentLink | null,
): Promise<void> {
  if (previous) {
    await releaseOccurrence(context, previous);
  }
  const bill = current?.billId ? await context.queries.bills.findById(current.billId) : null;
  if (bill) {
    await moveToUnpaidDueDate(context, bill);
  }
}
