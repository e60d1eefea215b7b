import type {ExpenseDetails} from '@domain/expenses/expenseInput';
import type {Expense} from '@domain/types';
import type {Services} from '@services/Services';

import {applyPaymentChange} from '../bills/dueDates';
import {runWrite} from '../writeContext';
import {readExpenseDetails} from './loadExpense';
import {writeExpense} from './writeExpense';

/** Returns what `restoreExpense` needs. The photo file stays until Undo has expired. */
export function deleteExpense(services: Services, expenseId: string): Promise<ExpenseDetails> {
  return runWrite(services, async context => {
    const {queries, now} = context;
    const expense = await readExpenseDetails(queries, expenseId);
    await queries.expenses.deleteByIds([expenseId], now);
    if (expense.receiptId) {
      await queries.receipts.deleteByIds([expense.receiptId], now);
    }
    await applyPaymentChange(context, expense, null);
    return expense;
  });
}

export function restoreExpense(services: Services, expense: ExpenseDetails): Promise<Expense> {
  return runWrite(services, context => writeExpense(context, expense, expense));
}
