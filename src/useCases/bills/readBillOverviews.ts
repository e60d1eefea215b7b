import type {Queries} from '@db/repository';
import {type BillOverview, buildBillOverview} from '@domain/bills/billOverview';
import {TREND_PAYMENT_COUNT} from '@domain/bills/trend';
import {groupRows} from '@domain/groupRows';
import type {CalendarDate} from '@domain/types';

const getBillId = (row: {billId: string}) => row.billId;

/**
 * Returns every bill by next due date, inactive ones included, in four queries. The anomalies
 * need every past payment; without `includesAnomalies` they are null.
 */
export async function readBillOverviews(
  queries: Queries,
  today: CalendarDate,
  {includesAnomalies = true} = {},
): Promise<BillOverview[]> {
  const bills = await queries.bills.listByDueDate();
  const recentRows = groupRows(
    await queries.bills.listRecentPayments(TREND_PAYMENT_COUNT),
    getBillId,
  );
  const medianRows = groupRows(
    includesAnomalies ? await queries.bills.listMedianPayments() : [],
    getBillId,
  );
  const rates = await queries.exchangeRates.getRateTable();
  return bills.map(bill => {
    const history = {
      recentRows: recentRows.get(bill.id) ?? [],
      medianRows: medianRows.get(bill.id) ?? [],
    };
    return buildBillOverview(bill, history, rates, today);
  });
}
