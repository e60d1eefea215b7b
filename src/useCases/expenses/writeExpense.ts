import {findSettledDueDate} from '@domain/bills/occurrences';
import {createEditStamp} from '@domain/entity';
import {buildExpense} from '@domain/expenses/buildExpense';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import type {CalendarDate, Expense} from '@domain/types';

import {applyPaymentChange} from '../bills/dueDates';
import type {WriteContext} from '../writeContext';
import {resolveMoodEntryId} from './resolveMoodEntryId';

async function writeReceipt(
  {queries, now}: WriteContext,
  {receipt}: ExpenseInput,
  previous: Expense | null,
) {
  if (previous?.receiptId && previous.receiptId !== receipt?.id) {
    await queries.receipts.deleteByIds([previous.receiptId], now);
  }
  if (receipt && !(await queries.receipts.findById(receipt.id))) {
    await queries.receipts.save({...receipt, ...createEditStamp(now)});
  }
}

/** A link to a bill that names no occurrence settles the one that its date implies. */
async function resolveBillDueDate(
  {queries}: WriteContext,
  {billId, billDueDate = null, localDate}: ExpenseInput,
  previous: Expense | null,
): Promise<CalendarDate | null> {
  if (!billId || billDueDate) {
    return billDueDate;
  }
  if (previous?.billId === billId && previous.billDueDate) {
    return previous.billDueDate;
  }
  const bill = await queries.bills.findById(billId);
  return bill && findSettledDueDate(bill, localDate);
}

/** Stores `input` with its links. `previous` is the version that it replaces, if any. */
export async function writeExpense(
  context: WriteContext,
  input: ExpenseInput,
  previous: Expense | null,
): Promise<Expense> {
  const {queries, now, homeCurrency} = context;
  const journalEntry = await queries.journalEntries.findByDate(input.localDate);
  const billDueDate = await resolveBillDueDate(context, input, previous);
  const linkedInput = {...input, billDueDate};
  const expense = buildExpense(linkedInput, {
    previous,
    now,
    homeCurrency,
    rates: await queries.exchangeRates.getRateTable(),
    moodEntryId: await resolveMoodEntryId(context, input, previous),
    journalEntryId: journalEntry?.id ?? null,
  });
  await writeReceipt(context, input, previous);
  await queries.expenses.save(expense);
  await applyPaymentChange(context, previous, expense);
  return expense;
}
