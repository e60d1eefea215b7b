import {AppText} from '@components/atoms/AppText';
import {AmountInputCard} from '@components/organisms/AmountInputCard';
import {resolveConversion} from '@domain/expenses/buildExpense';
import {parseAmountInput} from '@domain/money/amountInput';
import {isHomeAmountTooLarge} from '@domain/money/conversion';
import type {CurrencyCode, Expense} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useLoadRateTableQuery} from '@store/endpoints/rateEndpoints';
import type {PropsWithChildren} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface AmountValues {
  amountText: string;
  currency: CurrencyCode;
}

interface AmountFieldProps extends PropsWithChildren {
  label: string;
  autoFocus?: boolean;
  isCurrencyFixed?: boolean;
  /** The expense being edited. The preview converts at its stored rates, as the save will. */
  storedExpense?: Expense | null;
}

/** The validated `amountText` and `currency` of the enclosing form, with a live conversion. */
export function AmountField({
  label,
  autoFocus,
  isCurrencyFixed,
  storedExpense = null,
  children,
}: AmountFieldProps) {
  const {t} = useTranslation();
  const {formatAmount, homeCurrency} = useFormatter();
  const {data: rates} = useLoadRateTableQuery();

  /** Returns the validation error of `values`, or else the text of its conversion. */
  function evaluateAmount({amountText, currency}: AmountValues) {
    const parsed = parseAmountInput(amountText, currency);
    if (!parsed.isValid) {
      return {errorMessage: t(`common.amountErrors.${parsed.errorCode}`)};
    }
    if (!rates || currency === homeCurrency) {
      return {};
    }
    const {homeAmount} = resolveConversion(
      {amount: parsed.amount, currency},
      {previous: storedExpense, homeCurrency, rates},
    );
    if (isHomeAmountTooLarge(homeAmount)) {
      return {errorMessage: t('common.amountErrors.homeAmountTooLarge')};
    }
    return {
      conversionText: homeAmount ? `≈ ${formatAmount(homeAmount)}` : t('expenses.noRateHint'),
    };
  }

  const {field: currencyField} = useController<AmountValues, 'currency'>({name: 'currency'});
  const {field: amountField, formState} = useController<AmountValues, 'amountText'>({
    name: 'amountText',
    rules: {validate: (_amountText, values) => evaluateAmount(values).errorMessage},
  });
  const {errorMessage, conversionText} = evaluateAmount({
    amountText: amountField.value,
    currency: currencyField.value,
  });

  return (
    <AmountInputCard
      label={label}
      autoFocus={autoFocus}
      inputRef={amountField.ref}
      amountText={amountField.value}
      onChangeAmountText={amountField.onChange}
      currency={currencyField.value}
      onChangeCurrency={isCurrencyFixed ? undefined : currencyField.onChange}
      errorMessage={formState.isSubmitted ? errorMessage : null}>
      {conversionText && (
        <AppText variant="bodySmall" color="onBrandMuted">
          {conversionText}
        </AppText>
      )}
      {children}
    </AmountInputCard>
  );
}
