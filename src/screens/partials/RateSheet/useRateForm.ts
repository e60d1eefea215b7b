import {useSheetDiscardGuard} from '@components/organisms/Sheet';
import {useToast} from '@components/organisms/Toast';
import type {CurrencyRate} from '@domain/money/currencyRate';
import {parseRateInput} from '@domain/money/rateInput';
import {useSubmit} from '@hooks/useSubmit';
import {useFormatter} from '@i18n/FormatterProvider';
import {useSaveManualRateMutation} from '@store/endpoints/rateEndpoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export type EditedRate = Omit<CurrencyRate, 'isInUse'>;

export function useRateForm({currency, rate}: EditedRate, onSaved: () => void) {
  const {t} = useTranslation();
  const {formatAmountInput} = useFormatter();
  const showToast = useToast();
  const [saveManualRate] = useSaveManualRateMutation();
  const initialInput = rate === null ? '' : formatAmountInput(rate);
  const [input, setInput] = useState(initialInput);
  const [submittedInput, setSubmittedInput] = useState<string | null>(null);
  useSheetDiscardGuard(input !== initialInput);

  const decimalSeparator = formatAmountInput('0.5').charAt(1);
  const result = parseRateInput(input, decimalSeparator);

  const {submit, isSubmitting, error} = useSubmit(async () => {
    setSubmittedInput(input);
    if (result.isValid) {
      await saveManualRate({currency, rate: result.rate}).unwrap();
      showToast({message: t('settings.rates.saved')});
      onSaved();
    }
  });
  const isHomeAmountTooLarge = error?.code === 'homeAmountTooLarge';

  function getErrorMessage(): string | null {
    if (!result.isValid) {
      return t(`settings.rates.errors.${result.errorCode}`);
    }
    return isHomeAmountTooLarge ? t('settings.rates.errors.homeAmountTooLarge') : null;
  }

  return {
    input,
    setInput,
    submit,
    isSubmitting,
    parsedRate: result.isValid ? result.rate : null,
    errorMessage: input === submittedInput ? getErrorMessage() : null,
    hasSaveError: error !== null && !isHomeAmountTooLarge,
  };
}
