import {findBillLinks, findDuplicatePayments} from '@domain/csvImport/billLinks';
import type {PlannedExpense} from '@domain/csvImport/importPlan';
import {getPayeeName, toPayeeKey} from '@domain/csvImport/payee';
import {findRecurringPayments, type RecurringPayment} from '@domain/csvImport/recurringPayments';
import {extendDateRange} from '@domain/csvImport/rowLists';
import {toCalendarDate} from '@domain/dates/calendarDate';
import {groupRows} from '@domain/groupRows';
import {memoize} from '@domain/memoize';
import {processInBatches, type ReportProgress, scaleProgress} from '@domain/progress';
import type {Services} from '@services/Services';

const MAX_OFFERED_BILL_COUNT = 40;

function compareRecurringPayments(first: RecurringPayment, second: RecurringPayment): number {
  return (
    Number(second.isLikelyBill) - Number(first.isLikelyBill) ||
    Number(second.bill.active) - Number(first.bill.active) ||
    second.payments.length - first.payments.length
  );
}

/**
 * Finds the rows that pay existing bills, those of them that are already recorded, and the
 * recurring payments to offer as new bills. `repeatedIds` are expenses that the file also contains.
 */
export async function planBills(
  {repository, clock}: Services,
  {rows, repeatedIds}: {rows: PlannedExpense[]; repeatedIds: ReadonlySet<string>},
  reportProgress: ReportProgress,
) {
  const getPayeeKey = memoize(toPayeeKey);
  const rowsByPayeeKey = new Map<string, PlannedExpense[]>();
  await processInBatches(rows, scaleProgress(reportProgress, 0, 0.5), batch =>
    groupRows(batch, row => getPayeeKey(getPayeeName(row)), rowsByPayeeKey),
  );
  rowsByPayeeKey.delete('');

  const today = toCalendarDate(clock.now());
  const fileEndDate = extendDateRange(null, rows)?.endDate ?? today;
  const payeeGroups = [...rowsByPayeeKey.values()].filter(payeeRows => payeeRows.length > 1);
  const allSeries: RecurringPayment[] = [];
  for (const [index, payeeRows] of payeeGroups.entries()) {
    allSeries.push(...findRecurringPayments(payeeRows, {today, fileEndDate}));
    await reportProgress((1 + index / payeeGroups.length) / 2);
  }

  const storedPayments = await repository.imports.listBillPayments();
  const paymentsByBillId = groupRows(storedPayments, payment => payment.billId);
  const storedBills = (await repository.bills.listAll()).map(bill => ({
    bill,
    storedPayments: paymentsByBillId.get(bill.id) ?? [],
  }));
  const billLinks = findBillLinks(storedBills, rowsByPayeeKey, allSeries);
  const linkedRows = new Set(billLinks.flatMap(link => link.payments));
  const otherPayments = storedPayments.filter(({id}) => !repeatedIds.has(id));
  return {
    billLinks,
    duplicatePayments: billLinks.flatMap(link => findDuplicatePayments(link, otherPayments)),
    recurringPayments: allSeries
      .filter(({payments}) => !payments.some(row => linkedRows.has(row)))
      .sort(compareRecurringPayments)
      .slice(0, MAX_OFFERED_BILL_COUNT),
  };
}
