import {findSettledDueDate, getNextDueDate} from '@domain/bills/occurrences';
import {applyEdit} from '@domain/entity';
import {compareText} from '@domain/text';
import type {Bill, Expense} from '@domain/types';

import type {WriteContext} from '../writeContext';
import {moveToUnpaidDueDate} from './dueDates';

/**
 * Links the expenses as if each were linked by hand in date order, and returns the updated bill.
 * An expense that already has a bill keeps it. Requires a transaction.
 */
export async function linkExpensesToBill(
  context: Pick<WriteContext, 'queries' | 'now'>,
  billId: string,
  expenseIds: readonly string[],
): Promise<Bill> {
  const {queries, now} = context;
  const bill = await queries.bills.getById(billId);
  const expenses = (await queries.expenses.listByIds(expenseIds))
    .filter(expense => expense.billId === null)
    .sort((first, second) => compareText(first.localDate, second.localDate));

  const payments: Expense[] = [];
  let {nextDueDate} = bill;
  for (const expense of expenses) {
    const billDueDate = findSettledDueDate({...bill, nextDueDate}, expense.localDate);
    payments.push(applyEdit(expense, {billId, billDueDate}, now));
    if (billDueDate === nextDueDate) {
      nextDueDate = getNextDueDate(bill, nextDueDate);
    }
  }
  await queries.expenses.saveAll(payments);
  return moveToUnpaidDueDate(context, bill);
}
