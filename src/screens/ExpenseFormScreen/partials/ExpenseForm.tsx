import {ChipRow} from '@components/atoms/ChipRow';
import {IconButton} from '@components/atoms/IconButton';
import {RowGroup} from '@components/molecules/RowGroup';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {ExpenseDetails, ExpensePrefill} from '@domain/expenses/expenseInput';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {AmountField} from '@screens/partials/AmountField';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useExpenseDeletion} from '../useExpenseDeletion';
import {useExpenseForm} from '../useExpenseForm';
import {BillField} from './BillField';
import {CategoryField} from './CategoryField';
import {DateTimeChips} from './DateTimeChips';
import {MerchantField} from './MerchantField';
import {MoodField} from './MoodField';
import {NoteField} from './NoteField';
import {PayWithField} from './PayWithField';
import {ReceiptField} from './ReceiptField';
import {SpendingKindField} from './SpendingKindField';

interface ExpenseFormProps {
  storedExpense: ExpenseDetails | null;
  prefill: ExpensePrefill;
}

export function ExpenseForm({storedExpense, prefill}: ExpenseFormProps) {
  const {t} = useTranslation();
  const {form, submitForm, hasSaveError, closeForm} = useExpenseForm(storedExpense, prefill);
  const requestDeletion = useExpenseDeletion(closeForm);
  return (
    <FormProvider {...form}>
      <StackScreenLayout
        isForm
        title={storedExpense ? t('expenses.edit') : t('expenses.add')}
        headerAction={
          storedExpense && (
            <IconButton
              icon={faTrashCan}
              color="destructive"
              accessibilityLabel={t('expenses.delete')}
              onPress={() => requestDeletion(storedExpense.id)}
            />
          )
        }
        footer={
          <SubmitButton label={t('expenses.save')} hasError={hasSaveError} onPress={submitForm} />
        }>
        <AmountField
          label={t('expenses.amount')}
          autoFocus={!storedExpense && !prefill.amount}
          storedExpense={storedExpense}>
          <ChipRow>
            <DateTimeChips />
            <MoodField storedExpense={storedExpense} />
          </ChipRow>
        </AmountField>
        <MerchantField />
        <CategoryField />
        <RowGroup>
          <SpendingKindField />
          <PayWithField />
          <BillField />
          <ReceiptField />
        </RowGroup>
        <NoteField />
      </StackScreenLayout>
    </FormProvider>
  );
}
