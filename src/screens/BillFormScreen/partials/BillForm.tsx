import {IconButton} from '@components/atoms/IconButton';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {Bill} from '@domain/types';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {AmountField} from '@screens/partials/AmountField';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useBillDeletion} from '../useBillDeletion';
import {useBillForm} from '../useBillForm';
import {BillCategoryField} from './BillCategoryField';
import {LinkPaymentsSheet} from './LinkPaymentsSheet';
import {NameField} from './NameField';
import {ScheduleFields} from './ScheduleFields';
import {StatusFields} from './StatusFields';
import {TypeField} from './TypeField';

export function BillForm({initialBill}: {initialBill: Partial<Bill>}) {
  const {t} = useTranslation();
  const {form, submitForm, hasSaveError, linkSheet, linkOffer, saveAndClose, closeForm} =
    useBillForm(initialBill);
  const requestDeletion = useBillDeletion(closeForm);
  const storedId = initialBill.id;
  const deleteButton = storedId !== undefined && (
    <IconButton
      icon={faTrashCan}
      color="destructive"
      accessibilityLabel={t('bills.delete')}
      onPress={() => requestDeletion(storedId)}
    />
  );
  return (
    <FormProvider {...form}>
      <StackScreenLayout
        isForm
        title={storedId ? t('bills.edit') : t('bills.add')}
        headerAction={deleteButton}
        footer={
          <SubmitButton label={t('bills.save')} hasError={hasSaveError} onPress={submitForm} />
        }>
        <AmountField label={t('bills.form.amount')} autoFocus={!storedId} />
        <NameField />
        <TypeField />
        <ScheduleFields />
        <BillCategoryField />
        <StatusFields />
      </StackScreenLayout>
      {linkOffer && (
        <LinkPaymentsSheet
          isVisible={linkSheet.isVisible}
          onClose={linkSheet.hide}
          offer={linkOffer}
          hasSaveError={hasSaveError}
          onSave={expenseIds => saveAndClose(linkOffer.input, expenseIds)}
        />
      )}
    </FormProvider>
  );
}
