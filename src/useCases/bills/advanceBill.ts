import {buildAutopayId, isDueForAutopay} from '@domain/bills/autopay';
import {getNextDueDate} from '@domain/bills/occurrences';
import {buildPaymentDefaults} from '@domain/bills/paymentDefaults';
import {toCalendarDate, toLocalInstant} from '@domain/dates/calendarDate';
import {incrementTimestamp} from '@domain/entity';
import type {Bill, CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {writeExpense} from '../expenses/writeExpense';
import {runWrite, type WriteContext} from '../writeContext';

export function listBillIdsToAdvance(
  {repository}: Services,
  today: CalendarDate,
): Promise<string[]> {
  return repository.bills.listIdsToAdvance(today);
}

async function recordAutopayPayment(context: WriteContext, bill: Bill, dueDate: CalendarDate) {
  const id = buildAutopayId(bill.id, dueDate);
  // The id is used when the user has unlinked or deleted this payment.
  if (!(await context.queries.expenses.isIdUsed(id))) {
    const dueDateContext = {...context, now: toLocalInstant(dueDate, '00:00')};
    await writeExpense(dueDateContext, {...buildPaymentDefaults(bill, dueDate), id}, null);
  }
}

/**
 * Moves the bill past the occurrences that already have a payment, as after merging a backup.
 * With autopay, it also records each occurrence up to today on its due date.
 * No row is stamped with the current time, so none wins a merge against an edit by the user.
 */
export function advanceBill(services: Services, billId: string): Promise<void> {
  return runWrite(services, async context => {
    const {bills} = context.queries;
    const today = toCalendarDate(context.now);
    let bill = await bills.getById(billId);
    while (true) {
      const dueDate = bill.nextDueDate;
      const isPaid = (await bills.findPaymentId(billId, dueDate)) !== null;
      if (!isPaid && !isDueForAutopay(bill, dueDate, today)) {
        return;
      }
      bill = {
        ...bill,
        nextDueDate: getNextDueDate(bill, dueDate),
        updatedAt: incrementTimestamp(bill.updatedAt),
      };
      await bills.save(bill);
      if (!isPaid) {
        await recordAutopayPayment(context, bill, dueDate);
      }
    }
  });
}
