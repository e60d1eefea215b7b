import type {BillLink} from '@domain/csvImport/billLinks';
import {
  type ExpenseImportPlan,
  type ImportChoices,
  listIncludedDuplicates,
  type PlannedExpense,
} from '@domain/csvImport/importPlan';
import type {RecurringPayment} from '@domain/csvImport/recurringPayments';
import {indexByDate, listDistinctDates} from '@domain/csvImport/rowLists';
import {buildExpense} from '@domain/expenses/buildExpense';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import type {ExpenseLabelIds} from '@domain/expenses/suggestions';
import {processInBatches, type ReportProgress, scaleProgress} from '@domain/progress';
import type {Bill, Expense} from '@domain/types';

import {linkExpensesToBill} from '../bills/linkExpensesToBill';
import {writeBill} from '../bills/saveBill';
import {type ImportContext, omitStoredRows, recordImportedRows} from './importContext';
import {writeExpenseMoods} from './writeExpenseMoods';
import {type GetLabelIds, writeImportedLabels} from './writeImportedLabels';

function toExpenseInput(row: PlannedExpense, labelIds: ExpenseLabelIds, bill?: Bill): ExpenseInput {
  return {
    id: row.id,
    amount: row.amount,
    currency: row.currency,
    localDate: row.localDate,
    localTime: row.localTime,
    merchant: row.merchant,
    note: row.note,
    categoryId: labelIds.categoryId ?? bill?.categoryId,
    kindId: labelIds.kindId,
    payWithId: labelIds.payWithId,
    // A row that names a bill is a bill payment even when this journal has no such bill.
    billDueDate: row.billName === null ? null : row.localDate,
  };
}

function recordExpenses(context: ImportContext, expenses: Expense[]): Promise<void> {
  return recordImportedRows(context, 'expenses', expenses, ({moodEntryId}) => ({moodEntryId}));
}

async function writeNewBills(
  context: ImportContext,
  recurringPayments: RecurringPayment[],
  getLabelIds: GetLabelIds,
): Promise<BillLink[]> {
  const links: BillLink[] = [];
  for (const {bill: terms, payments} of recurringPayments) {
    const categoryId = payments.map(row => getLabelIds(row).categoryId).pop();
    const bill = await writeBill(context, {...terms, id: context.generateId(), categoryId});
    links.push({bill, payments});
  }
  await recordImportedRows(
    context,
    'bills',
    links.map(({bill}) => bill),
  );
  return links;
}

/** Returns the rows that it wrote. */
export async function writeImportedExpenses(
  context: ImportContext,
  plan: ExpenseImportPlan,
  choices: ImportChoices,
  reportProgress: ReportProgress,
): Promise<PlannedExpense[]> {
  const {queries, now, homeCurrency} = context;
  const chosenRows = plan.expenses.concat(listIncludedDuplicates(plan, choices));
  const rows = await omitStoredRows(
    context,
    'expenses',
    chosenRows,
    scaleProgress(reportProgress, 0, 0.02),
  );
  const rates = await queries.exchangeRates.getRateTable();
  const getLabelIds = await writeImportedLabels(
    context,
    {plan, choices, rows},
    scaleProgress(reportProgress, 0.02, 0.03),
  );
  const getMoodEntryId = await writeExpenseMoods(
    context,
    rows,
    scaleProgress(reportProgress, 0.03, 0.05),
  );

  async function saveRows(batch: PlannedExpense[], bill?: Bill): Promise<Expense[]> {
    const entryByDate = indexByDate(
      await queries.imports.listJournalEntries(listDistinctDates(batch)),
    );
    const expenses = batch.map(row =>
      buildExpense(toExpenseInput(row, getLabelIds(row), bill), {
        previous: null,
        now,
        homeCurrency,
        rates,
        moodEntryId: getMoodEntryId(row),
        journalEntryId: entryByDate.get(row.localDate)?.id ?? null,
      }),
    );
    await queries.expenses.saveAll(expenses);
    return expenses;
  }

  const acceptedSeries = plan.recurringPayments.filter(({key}) => choices.newBillKeys.has(key));
  const billLinks = [
    ...plan.billLinks.filter(({bill}) => choices.linkedBillIds.has(bill.id)),
    ...(await writeNewBills(context, acceptedSeries, getLabelIds)),
  ];
  const remainingRows = new Set(rows);
  const reportLinkProgress = scaleProgress(reportProgress, 0.05, 0.1);
  for (const [index, {bill, payments}] of billLinks.entries()) {
    const paymentRows = payments.filter(row => remainingRows.has(row));
    const paymentIds = paymentRows.map(({id}) => id);
    paymentRows.forEach(row => remainingRows.delete(row));
    await saveRows(paymentRows, bill);
    await linkExpensesToBill(context, bill.id, paymentIds);
    await recordExpenses(context, await queries.expenses.listByIds(paymentIds));
    await reportLinkProgress(index / billLinks.length);
  }
  await processInBatches([...remainingRows], scaleProgress(reportProgress, 0.1, 1), async batch =>
    recordExpenses(context, await saveRows(batch)),
  );
  return rows;
}
