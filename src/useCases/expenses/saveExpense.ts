import type {ExpenseInput} from '@domain/expenses/expenseInput';
import type {Expense} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {writeExpense} from './writeExpense';

/** Creates the expense `input.id`, or replaces it when it exists. */
export function saveExpense(services: Services, input: ExpenseInput): Promise<Expense> {
  return runWrite(services, async context => {
    const previous = await context.queries.expenses.findById(input.id);
    return writeExpense(context, input, previous);
  });
}
