import {createEditStamp} from '@domain/entity';
import {buildExpense} from '@domain/expenses/buildExpense';
import type {ExpenseInput} from '@domain/expenses/expenseInput';
import type {Expense} from '@domain/types';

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

/** Stores `input` with its links. `previous` is the version that it replaces, if any. */
export async function writeExpense(
  context: WriteContext,
  input: ExpenseInput,
  previous: Expense | null,
): Promise<Expense> {
  const {queries, now, homeCurrency} = context;
  const journalEntry = await queries.journalEntries.findByDate(input.localDate);
  const expense = buildExpense(input, {
    previous,
    now,
    homeCurrency,
    rates: await queries.exchangeRates.getRateTable(),
    moodEntryId: await resolveMoodEntryId(context, input, previous),
    journalEntryId: journalEntry?.id ?? null,
  });
  await writeReceipt(context, input, previous);
  await queries.expenses.save(expense);
  return expense;
}
