import type {ExpensePrefill} from '@domain/expenses/expenseInput';
import type {CalendarDate, CurrencyCode, DecimalString, Expense, ReceiptDraft} from '@domain/types';

import type {CategorySuggestion} from './suggestCategory';

export type ReviewField<Value> =
  {status: 'clear' | 'flagged'; value: Value} | {status: 'missing'; value: undefined};

export type MerchantExpense = Pick<Expense, 'categoryId' | 'billId'>;

/** What a scan proposes. Nothing is stored until the user saves the expense form. */
export interface ReceiptReview {
  receipt: ReceiptDraft;
  merchant: ReviewField<string>;
  total: ReviewField<DecimalString>;
  date: ReviewField<CalendarDate>;
  currency: CurrencyCode;
  category: CategorySuggestion | null;
  bill: {id: string; name: string; dueDate: CalendarDate} | null;
}

/** A field that the scan did not find is undefined, so the form keeps its own value. */
export function toExpensePrefill(review: ReceiptReview): ExpensePrefill {
  return {
    amount: review.total.value,
    currency: review.currency,
    merchant: review.merchant.value,
    localDate: review.date.value,
    categoryId: review.category?.id,
    // The form derives the same billDueDate, and follows a correction of the scanned date.
    billId: review.bill?.id,
    receipt: review.receipt,
    source: 'receipt',
  };
}
