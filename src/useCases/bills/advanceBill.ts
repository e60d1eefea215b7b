import {buildAutopayId, isDueForAutopay} from '@domain/bills/autopay';
import {getNextDueDate} from '@domain/bills/occurrences';
import {buildPaymentDefaults} from '@domain/bills/paymentDefaults';
import {toCalendarDate} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {writeExpense} from '../expenses/writeExpense';
import {runWrite} from '../writeContext';
import {moveToUnpaidDueDate} from './dueDates';

export function listBillIdsToAdvance(
  {repository}: Services,
  today: CalendarDate,
): Promise<string[]> {
  return repository.bills.listIdsToAdvance(today);
}

/**
 * Moves the bill past the occurrences that already have a payment, as after merging a backup.
 * With autopay, it also records each occurrence up to today on its due date.
 */
export function advanceBill(services: Services, billId: string): Promise<void> {
  return runWrite(services, async context => {
    const {queries, now} = context;
    const today = toCalendarDate(now);
    let bill = await moveToUnpaidDueDate(context, await queries.bills.getById(billId));
    while (isDueForAutopay(bill, bill.nextDueDate, today)) {
      const dueDate = bill.nextDueDate;
      const id = buildAutopayId(billId, dueDate);
      // The id exists when the user unlinked this payment. That expense must not be overwritten.
      if (!(await queries.expenses.findById(id))) {
        await writeExpense(context, {...buildPaymentDefaults(bill, dueDate), id}, null);
      }
      bill = await moveToUnpaidDueDate(context, bill, getNextDueDate(bill, dueDate));
    }
  });
}
