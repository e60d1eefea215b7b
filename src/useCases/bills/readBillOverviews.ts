import type {Queries} from '@db/repository';
import {type BillOverview, buildBillOverview} from '@domain/bills/billOverview';
import {TREND_PAYMENT_COUNT} from '@domain/bills/trend';
import type {CalendarDate} from '@domain/types';

function groupByBillId<Row extends {billId: string}>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.billId) ?? [];
    group.push(row);
    groups.set(row.billId, group);
  }
  return groups;
}

/** Returns every bill by next due date, inactive ones included, in four queries. */
export async function readBillOverviews(
  queries: Queries,
  today: CalendarDate,
): Promise<BillOverview[]> {
  const bills = await queries.bills.listByDueDate();
  const recentRows = groupByBillId(await queries.bills.listRecentPayments(TREND_PAYMENT_COUNT));
  const medianRows = groupByBillId(await queries.bills.listMedianPayments());
  const rates = await queries.exchangeRates.getRateTable();
  return bills.map(bill => {
    const history = {
      recentRows: recentRows.get(bill.id) ?? [],
      medianRows: medianRows.get(bill.id) ?? [],
    };
    return buildBillOverview(bill, history, rates, today);
  });
}
