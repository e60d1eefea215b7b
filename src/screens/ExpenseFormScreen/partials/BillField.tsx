import {Button} from '@components/atoms/Button';
import {CategoryTile} from '@components/atoms/CategoryTile';
import {IconTile} from '@components/atoms/IconTile';
import {FormRow} from '@components/molecules/FormRow';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {parseAmountInput} from '@domain/money/amountInput';
import {faFileInvoice} from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useLabels} from '@hooks/useLabels';
import {useVisibility} from '@hooks/useVisibility';
import {useNavigation} from '@react-navigation/native';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ExpenseFormValues} from '../expenseFormValues';
import {useBillLink} from '../useBillLink';
import {BillDueDateField} from './BillDueDateField';

export function BillField() {
  const {t} = useTranslation();
  const {getCategory} = useLabels();
  const navigation = useNavigation();
  const sheet = useVisibility();
  const {getValues} = useFormContext<ExpenseFormValues>();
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
    const {merchant, amountText, currency, categoryId, localDate} = getValues();
    const parsed = parseAmountInput(amountText, currency);
    sheet.hide();
    navigation.navigate('BillForm', {
      prefill: {
        name: merchant,
        expectedAmount: parsed.isValid ? parsed.amount : undefined,
        currency,
        categoryId: categoryId ?? undefined,
        nextDueDate: localDate,
      },
    });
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
