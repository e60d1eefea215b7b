import {toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {ExpenseInput, ExpensePrefill} from '@domain/expenses/expenseInput';
import {requireAmount} from '@domain/money/amountInput';
import type {Mood} from '@domain/types';
import type {Formatter} from '@i18n/FormatterProvider';

export interface ExpenseFormValues extends Required<
  Omit<ExpenseInput, 'id' | 'amount' | 'merchant' | 'note' | 'mood'>
> {
  amountText: string;
  merchant: string;
  note: string;
  /** `automatic` keeps the stored mood, or else takes the latest mood of the expense's day. */
  moodChoice: Mood | null | 'automatic';
}

export function createInitialValues(
  prefill: ExpensePrefill,
  now: Date,
  {formatAmountInput, homeCurrency}: Formatter,
): ExpenseFormValues {
  const today = toCalendarDate(now);
  const {localDate = today, localTime = localDate === today ? toTimeOfDay(now) : null} = prefill;
  return {
    amountText: formatAmountInput(prefill.amount ?? ''),
    currency: prefill.currency ?? homeCurrency,
    merchant: prefill.merchant ?? '',
    localDate,
    localTime,
    categoryId: prefill.categoryId ?? null,
    kindId: prefill.kindId ?? null,
    payWithId: prefill.payWithId ?? null,
    moodChoice: 'automatic',
    billId: prefill.billId ?? null,
    billDueDate: prefill.billDueDate ?? null,
    note: prefill.note ?? '',
    receipt: prefill.receipt ?? null,
    source: prefill.source ?? 'manual',
  };
}

export function toExpenseInput(
  id: string,
  {amountText, moodChoice, ...values}: ExpenseFormValues,
): ExpenseInput {
  return {
    ...values,
    id,
    amount: requireAmount(amountText, values.currency),
    mood: moodChoice === 'automatic' ? undefined : moodChoice,
  };
}
