import {ChipRow} from '@components/atoms/ChipRow';
import {IconButton} from '@components/atoms/IconButton';
import {RowGroup} from '@components/molecules/RowGroup';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {ExpenseDetails, ExpensePrefill} from '@domain/expenses/expenseInput';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useNavigation} from '@react-navigation/native';
import {AmountField} from '@screens/partials/AmountField';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useExpenseDeletion} from '../useExpenseDeletion';
import {useExpenseForm} from '../useExpenseForm';
import {BillField} from './BillField';
import {BillLinkHint} from './BillLinkHint';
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
  const navigation = useNavigation();
  const {form, submitForm, hasSaveError, closeForm} = useExpenseForm(storedExpense, prefill);
  const requestDeletion = useExpenseDeletion(closeForm);

  function openScan() {
    Keyboard.dismiss();
    navigation.navigate('ScanReceipt', {openForm: {currency: form.getValues('currency')}});
  }

  return (
    <FormProvider {...form}>
      <StackScreenLayout
        isForm
        title={storedExpense ? t('expenses.edit') : t('expenses.add')}
        headerAction={
          storedExpense ? (
            <IconButton
              icon={faTrashCan}
              color="destructive"
              accessibilityLabel={t('expenses.delete')}
              onPress={() => requestDeletion(storedExpense)}
            />
          ) : (
            <IconButton
              icon={faCamera}
              accessibilityLabel={t('receipts.scan')}
              onPress={openScan}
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
        {!storedExpense && <BillLinkHint />}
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
