import {useConfirmation} from '@components/organisms/Dialog';
import type {ExpensePrefill} from '@domain/expenses/expenseInput';
import {type Formatter, useFormatter} from '@i18n/FormatterProvider';
import {useEffect, useEffectEvent} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ExpenseFormValues} from './expenseFormValues';

type FieldName = keyof ExpenseFormValues;

/** Returns `values`, overwritten by the fields that `scan` found. */
function mergeScan(
  values: ExpenseFormValues,
  scan: ExpensePrefill,
  {formatAmountInput}: Formatter,
): ExpenseFormValues {
  const localDate = scan.localDate ?? values.localDate;
  const billId = scan.billId ?? values.billId;
  return {
    ...values,
    amountText: scan.amount ? formatAmountInput(scan.amount) : values.amountText,
    currency: scan.currency ?? values.currency,
    merchant: scan.merchant ?? values.merchant,
    localDate,
    localTime: localDate === values.localDate ? values.localTime : null,
    categoryId: scan.categoryId ?? values.categoryId,
    billId,
    billDueDate: billId === values.billId ? values.billDueDate : null,
    source: scan.source ?? values.source,
  };
}

/** Applies the result of a scan that returns to the open form. It asks before replacing input. */
export function useScannedValues(
  form: UseFormReturn<ExpenseFormValues>,
  scan: ExpensePrefill,
): void {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();

  function confirmReplacement() {
    return requestConfirmation({
      title: t('receipts.replaceDialog.title'),
      message: t('receipts.replaceDialog.message'),
      confirmLabel: t('receipts.replaceDialog.confirm'),
      cancelLabel: t('receipts.replaceDialog.cancel'),
    });
  }

  const applyScan = useEffectEvent(async () => {
    const values = form.getValues();
    const mergedValues = mergeScan(values, scan, formatter);
    const changedNames = (Object.keys(values) as FieldName[]).filter(
      name => mergedValues[name] !== values[name],
    );
    const replacesInput = changedNames.some(
      name => values[name] !== form.formState.defaultValues?.[name],
    );
    if (!replacesInput || (await confirmReplacement())) {
      changedNames.forEach(name => form.setValue(name, mergedValues[name], {shouldDirty: true}));
    }
  });

  useEffect(() => {
    if (scan.receipt && scan.receipt.id !== form.getValues('receipt')?.id) {
      form.setValue('receipt', scan.receipt, {shouldDirty: true});
      applyScan();
    }
  }, [form, scan.receipt]);
}
