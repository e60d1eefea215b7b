import type {Bill} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useListBillsQuery} from '@store/endpoints/billEndpoints';
import {useFormContext} from 'react-hook-form';

import type {ExpenseFormValues} from './expenseFormValues';
import {useExpenseField} from './useExpenseField';

export function useBillLink() {
  const {formatAmountInput} = useFormatter();
  const {getValues, setValue, formState} = useFormContext<ExpenseFormValues>();
  const {data: bills = []} = useListBillsQuery();
  const [billId, setBillId] = useExpenseField('billId');
  const [billDueDate, setBillDueDate] = useExpenseField('billDueDate');

  function fillEmptyFields(bill: Bill) {
    const {amountText, merchant, categoryId} = getValues();
    if (amountText === '') {
      setValue('currency', bill.currency);
      setValue('amountText', formatAmountInput(bill.expectedAmount));
    }
    setValue('merchant', merchant || bill.name);
    setValue('categoryId', categoryId ?? bill.categoryId);
  }

  function selectBill(selectedId: string | null) {
    const bill = bills.find(({id}) => id === selectedId);
    const {billId: initialBillId, billDueDate: initialDueDate = null} =
      formState.defaultValues ?? {};
    setBillId(selectedId);
    // Returning to the stored bill also returns to the stored occurrence.
    setBillDueDate(bill && bill.id === initialBillId ? initialDueDate : null);
    if (bill) {
      fillEmptyFields(bill);
    }
  }

  return {
    bills,
    linkedBill: bills.find(({id}) => id === billId),
    isBillDeleted: billId === null && billDueDate !== null,
    selectBill,
  };
}
