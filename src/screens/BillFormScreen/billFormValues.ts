import {type BillInput, DEFAULT_REMINDER_DAYS_BEFORE} from '@domain/bills/buildBill';
import {requireAmount} from '@domain/money/amountInput';
import type {Bill, CalendarDate} from '@domain/types';
import type {Formatter} from '@i18n/FormatterProvider';

export interface BillFormValues extends Required<Omit<BillInput, 'id' | 'expectedAmount'>> {
  amountText: string;
}

export function createInitialValues(
  bill: Partial<Bill>,
  today: CalendarDate,
  {formatAmountInput, homeCurrency}: Formatter,
): BillFormValues {
  return {
    name: bill.name ?? '',
    type: bill.type ?? 'bill',
    amountText: formatAmountInput(bill.expectedAmount ?? ''),
    currency: bill.currency ?? homeCurrency,
    cadence: bill.cadence ?? 'monthly',
    nextDueDate: bill.nextDueDate ?? today,
    reminderDaysBefore: bill.reminderDaysBefore ?? DEFAULT_REMINDER_DAYS_BEFORE,
    lastUsedAt: bill.lastUsedAt ?? null,
    active: bill.active ?? true,
    autopay: bill.autopay ?? false,
    categoryId: bill.categoryId ?? null,
  };
}

export function toBillInput(id: string, {amountText, ...values}: BillFormValues): BillInput {
  return {...values, id, expectedAmount: requireAmount(amountText, values.currency)};
}
