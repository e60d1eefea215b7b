import {addCalendarMonths} from '@domain/dates/calendarDate';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveBill} from '@useCases/bills/saveBill';

import {generateTestId} from './builders';

function buildBillInput(overrides = {}) {
  return {
    id: generateTestId(),
    name: 'Electricity',
    type: 'bill',
    expectedAmount: '45.00',
    currency: 'USD',
    cadence: 'monthly',
    nextDueDate: '2027-01-23',
    ...overrides,
  };
}

/** Returns a stored bill for the pure rules. Its anchor defaults to its next due date. */
export function buildStoredBill(overrides = {}) {
  const input = buildBillInput(overrides);
  return {
    anchorDate: input.nextDueDate,
    reminderDaysBefore: 3,
    lastUsedAt: null,
    active: true,
    autopay: false,
    categoryId: 'other',
    ...input,
  };
}

export function addBill(services, overrides = {}) {
  return saveBill(services, buildBillInput(overrides));
}

/** Pays the months before the next due date of a monthly `bill`. `amounts` is oldest first. */
export async function addPastPayments(services, bill, amounts) {
  const payments = [];
  for (const [index, amount] of amounts.entries()) {
    const dueDate = addCalendarMonths(bill.nextDueDate, index - amounts.length);
    payments.push(await markBillPaid(services, {billId: bill.id, dueDate, date: dueDate, amount}));
  }
  return payments;
}

export async function readNextDueDate({repository}, bill) {
  const {nextDueDate} = await repository.bills.getById(bill.id);
  return nextDueDate;
}
