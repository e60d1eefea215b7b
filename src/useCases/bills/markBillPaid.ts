import {buildPaymentDefaults} from '@domain/bills/paymentDefaults';
import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {CalendarDate, DecimalString, Expense} from '@domain/types';
import type {Services} from '@services/Services';

import {writeExpense} from '../expenses/writeExpense';
import {runWrite} from '../writeContext';

interface PaymentRequest {
  billId: string;
  /** The occurrence to settle. */
  dueDate: CalendarDate;
  /** In the bill's currency. Defaults to the expected amount. */
  amount?: DecimalString;
  /** Defaults to today. */
  date?: CalendarDate;
  payWithId?: string | null;
}

/** Returns the new payment, or the existing one when the occurrence is already settled. */
export function markBillPaid(services: Services, request: PaymentRequest): Promise<Expense> {
  return runWrite(services, async context => {
    const {queries, now, generateId} = context;
    const existingId = await queries.bills.findPaymentId(request.billId, request.dueDate);
    if (existingId) {
      return queries.expenses.getById(existingId);
    }
    const bill = await queries.bills.getById(request.billId);
    const today = toCalendarDate(now);
    const {amount = bill.expectedAmount, date = today, payWithId} = request;
    const input = {
      ...buildPaymentDefaults(bill, request.dueDate),
      id: generateId(),
      amount,
      payWithId,
      localDate: date,
      localTime: date === today ? toTimeOfDay(now) : null,
    };
    return writeExpense(context, input, null);
  });
}
