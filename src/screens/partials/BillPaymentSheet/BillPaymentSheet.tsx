import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SubmitButton} from '@components/molecules/SubmitButton';
import {Sheet, SheetBody, type SheetControlProps} from '@components/organisms/Sheet';
import {PAY_WITH_ICONS} from '@constants/payWithIcons';
import {filterSelectableLabels} from '@domain/labels';
import type {Bill} from '@domain/types';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useToday} from '@hooks/useDeviceState';
import {useLabels} from '@hooks/useLabels';
import {useFormatter} from '@i18n/FormatterProvider';
import {FormProvider, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AmountField} from '../AmountField';
import {type PaymentFormValues, usePaymentForm} from './usePaymentForm';

interface BillPaymentSheetProps extends SheetControlProps {
  bill: Bill;
}

/** Records the payment that settles `bill.nextDueDate`. */
export function BillPaymentSheet({bill, isVisible, onClose}: BillPaymentSheetProps) {
  const {t} = useTranslation();
  const {formatRecentDate} = useFormatter();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={bill.name}
      subtitle={t('bills.due.on', {date: formatRecentDate(bill.nextDueDate, 'weekdayDayMonth')})}>
      <PaymentForm bill={bill} onSaved={onClose} />
    </Sheet>
  );
}

function PaymentForm({bill, onSaved}: {bill: Bill; onSaved(): void}) {
  const {t} = useTranslation();
  const {form, submitForm, hasSaveError} = usePaymentForm(bill, onSaved);
  return (
    <FormProvider {...form}>
      <SheetBody
        footer={
          <SubmitButton label={t('bills.pay.save')} hasError={hasSaveError} onPress={submitForm} />
        }>
        <AmountField label={t('bills.pay.amount')} isCurrencyFixed>
          <PaymentDateChip />
        </AmountField>
        <PayWithChips />
      </SheetBody>
    </FormProvider>
  );
}

function PaymentDateChip() {
  const {t} = useTranslation();
  const {formatDayTitle} = useFormatter();
  const {pickDate, pickerElement} = useDateTimePicker();
  const today = useToday();
  const {field} = useController<PaymentFormValues, 'date'>({name: 'date'});
  const title = t('common.date');
  const dateText = formatDayTitle(field.value, 'dayShortMonth');

  async function changeDate() {
    field.onChange((await pickDate({title, date: field.value, maximumDate: today})) ?? field.value);
  }

  return (
    <ChipRow>
      <Chip
        variant="onBrand"
        icon={faCalendarDay}
        label={dateText}
        accessibilityLabel={`${title}, ${dateText}`}
        onPress={changeDate}
      />
      {pickerElement}
    </ChipRow>
  );
}

function PayWithChips() {
  const {t} = useTranslation();
  const {payWithSources} = useLabels();
  const {field} = useController<PaymentFormValues, 'payWithId'>({name: 'payWithId'});
  const sources = filterSelectableLabels(payWithSources, field.value);
  if (sources.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('labels.payWith')} detail={t('common.optional')} />
      <ChipRow>
        {sources.map(({id, name, type}) => (
          <Chip
            key={id}
            role="radio"
            aria-checked={id === field.value}
            variant={id === field.value ? 'selected' : 'muted'}
            icon={PAY_WITH_ICONS[type]}
            label={name}
            onPress={() => field.onChange(id === field.value ? null : id)}
          />
        ))}
      </ChipRow>
    </>
  );
}
