import {Button} from '@components/atoms/Button';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import type {Bill} from '@domain/types';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useListBillsQuery} from '@store/endpoints/billEndpoints';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ExpenseFormValues} from '../expenseFormValues';
import {useExpenseField} from '../useExpenseField';
import {BillDueDateField} from './BillDueDateField';

export function BillField() {
  const {t} = useTranslation();
  const {getCategory} = useLabels();
  const navigation = useNavigation();
  const sheet = useVisibility();
  const {bills, linkedBill, isBillDeleted, selectBill} = useBillLink();
  const billOptions = bills
    .filter(bill => bill.active || bill === linkedBill)
    .map(bill => ({
      value: bill.id,
      label: bill.name,
      leading: <CategoryTile category={getCategory(bill.categoryId)} />,
    }));
  const noneOption = {value: null, label: t('common.none'), leading: <IconTile icon={faMinus} />};

  function openBillForm() {
    sheet.hide();
    navigation.navigate('BillForm');
  }

  return (
    <>
      <FormRow
        icon={faFileInvoice}
        label={t('bills.field.label')}
        value={isBillDeleted ? t('bills.field.deletedBill') : linkedBill?.name}
        placeholder={t('common.optional')}
        onPress={sheet.show}
      />
      {linkedBill && <BillDueDateField bill={linkedBill} />}
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        title={t('bills.field.label')}
        options={[...billOptions, noneOption]}
        selectedValue={isBillDeleted ? undefined : (linkedBill?.id ?? null)}
        onSelect={selectBill}
        footer={
          <Button variant="muted" icon={faPlus} label={t('bills.add')} onPress={openBillForm} />
        }
      />
    </>
  );
}

function useBillLink() {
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
