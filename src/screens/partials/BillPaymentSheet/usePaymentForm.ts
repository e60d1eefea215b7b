import {useSheetDiscardGuard} from '@components/organisms/Sheet';
import {requireAmount} from '@domain/money/amountInput';
import type {Bill, CalendarDate, CurrencyCode} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useSubmit} from '@hooks/useSubmit';
import {useUndoToast} from '@hooks/useUndoableWrite';
import {useFormatter} from '@i18n/FormatterProvider';
import {useMarkBillPaidMutation} from '@store/endpoints/billEndpoints';
import {useDeleteExpenseMutation} from '@store/endpoints/expenseEndpoints';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export interface PaymentFormValues {
  amountText: string;
  currency: CurrencyCode;
  date: CalendarDate;
  payWithId: string | null;
}

export function usePaymentForm(bill: Bill, onSaved: () => void) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatter();
  const today = useToday();
  const showUndoToast = useUndoToast();
  const [markBillPaid] = useMarkBillPaidMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const form = useForm<PaymentFormValues>({
    defaultValues: {
      amountText: formatAmountInput(bill.expectedAmount),
      currency: bill.currency,
      date: today,
      payWithId: null,
    },
  });
  useSheetDiscardGuard(form.formState.isDirty);

  const {submit, error} = useSubmit(async (values: PaymentFormValues) => {
    const payment = await markBillPaid({
      billId: bill.id,
      dueDate: bill.nextDueDate,
      amount: requireAmount(values.amountText, values.currency),
      date: values.date,
      payWithId: values.payWithId,
    }).unwrap();
    onSaved();
    showUndoToast(t('bills.pay.saved'), () => deleteExpense(payment.id).unwrap());
  });

  return {form, submitForm: form.handleSubmit(submit), hasSaveError: error !== null};
}
