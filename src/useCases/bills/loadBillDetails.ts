import {buildBillOverview} from '@domain/bills/billOverview';
import {findUnrecordedDueDate} from '@domain/bills/pastPayments';
import {TREND_PAYMENT_COUNT} from '@domain/bills/trend';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

export type BillDetails = NonNullable<Awaited<ReturnType<typeof loadBillDetails>>>;

/** Returns null when the bill does not exist, as when an old notification names a deleted one. */
export async function loadBillDetails(
  {repository}: Services,
  {billId, today}: {billId: string; today: CalendarDate},
) {
  const bill = await repository.bills.findById(billId);
  if (!bill) {
    return null;
  }
  const recentRows = await repository.bills.listRecentPayments(TREND_PAYMENT_COUNT, billId);
  const medianRows = await repository.bills.listMedianPayments(billId);
  const paidDueDates = new Set(await repository.bills.listPaidDueDates(billId));
  const rates = await repository.exchangeRates.getRateTable();
  return {
    ...buildBillOverview(bill, {recentRows, medianRows}, rates, today),
    recentRows,
    unrecordedDueDate: findUnrecordedDueDate(bill, paidDueDates, today),
  };
}
