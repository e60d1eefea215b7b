import type {ExpenseInput} from '@domain/expenses/expenseInput';
import type {Bill, CalendarDate} from '@domain/types';

/** Returns the expense that pays the expected amount of `bill` on `dueDate`. */
export function buildPaymentDefaults(bill: Bill, dueDate: CalendarDate): Omit<ExpenseInput, 'id'> {
  return {
    amount: bill.expectedAmount,
    currency: bill.currency,
    merchant: bill.name,
    categoryId: bill.categoryId,
    localDate: dueDate,
    localTime: null,
    billId: bill.id,
    billDueDate: dueDate,
    source: 'billPayment',
  };
}
