import {useToast} from '@components/organisms/Toast';
import type {ExpenseDetails, ExpensePrefill} from '@domain/expenses/expenseInput';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useNewId} from '@hooks/useNewId';
import {useRetainedPhoto} from '@hooks/useRetainedPhoto';
import {useServices} from '@hooks/useServices';
import {useSubmit} from '@hooks/useSubmit';
import {useFormatter} from '@i18n/FormatterProvider';
import {useSaveExpenseMutation} from '@store/endpoints/expenseEndpoints';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {createInitialValues, type ExpenseFormValues, toExpenseInput} from './expenseFormValues';
import {useScannedValues} from './useScannedValues';

export function useExpenseForm(storedExpense: ExpenseDetails | null, prefill: ExpensePrefill) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const formatter = useFormatter();
  const showToast = useToast();
  const [saveExpense] = useSaveExpenseMutation();
  const newId = useNewId();
  const [defaultValues] = useState(() =>
    createInitialValues(storedExpense ?? prefill, clock.now(), formatter),
  );
  const form = useForm<ExpenseFormValues>({defaultValues});
  const isUnsavedScan = !storedExpense && defaultValues.receipt !== null;
  const {closeForm} = useDiscardGuard(form.formState.isDirty || isUnsavedScan);
  useScannedValues(form, prefill);
  // Takes over from the scan screen in the render that closes it.
  useRetainedPhoto(prefill.receipt?.imageUri);

  const {submit, error} = useSubmit(async (values: ExpenseFormValues) => {
    await saveExpense(toExpenseInput(storedExpense?.id ?? newId, values)).unwrap();
    showToast({message: t('expenses.saved')});
    closeForm();
  });

  return {form, submitForm: form.handleSubmit(submit), hasSaveError: error !== null, closeForm};
}
