import type {PaymentCandidate} from '@domain/bills/pastPayments';
import {sumUnpaidOccurrences} from '@domain/bills/unpaidTotal';
import {getMonthRange, toCalendarMonth} from '@domain/dates/calendarMonth';
import type {Bill, CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {readBillOverviews} from './readBillOverviews';

const MAX_CANDIDATE_COUNT = 60;

export type BillsSummary = Awaited<ReturnType<typeof loadBillsSummary>>;

/** Returns every bill with its analyses, and the paid and unpaid totals of the month of `today`. */
export async function loadBillsSummary(
  {repository, settingsStorage}: Services,
  today: CalendarDate,
) {
  const {homeCurrency} = await settingsStorage.loadSettings();
  const monthRange = getMonthRange(toCalendarMonth(today));
  const paidFilter = {...monthRange, isBillPayment: true};
  const overviews = await readBillOverviews(repository, today);
  const bills = overviews.map(overview => overview.bill);
  const rates = await repository.exchangeRates.getRateTable();
  return {
    overviews,
    paidFilter,
    paid: await repository.totals.sumMatching(paidFilter),
    unpaid: sumUnpaidOccurrences(bills, monthRange.endDate, homeCurrency, rates),
  };
}

export function loadBill({repository}: Services, billId: string): Promise<Bill> {
  return repository.bills.getById(billId);
}

/** Returns every bill by next due date, without its payments. */
export function listBills({repository}: Services): Promise<Bill[]> {
  return repository.bills.listByDueDate();
}

/** Returns the expenses that a new bill called `name` can take as its past payments. */
export function listPaymentCandidates(
  {repository}: Services,
  name: string,
): Promise<PaymentCandidate[]> {
  return repository.bills.listUnlinkedExpenses(name, MAX_CANDIDATE_COUNT);
}

export function findPaymentId(
  {repository}: Services,
  {billId, dueDate}: {billId: string; dueDate: CalendarDate},
): Promise<string | null> {
  return repository.bills.findPaymentId(billId, dueDate);
}
