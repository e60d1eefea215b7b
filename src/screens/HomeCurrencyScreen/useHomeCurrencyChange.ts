import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {CurrencyCode} from '@domain/types';
import {useLongOperation} from '@hooks/useLongOperation';
import {useNavigation} from '@react-navigation/native';
import {useChangeHomeCurrencyMutation} from '@store/endpoints/settingsEndpoints';
import {useTranslation} from 'react-i18next';

/** Confirms the change to `currency`, then reconverts with progress. */
export function useHomeCurrencyChange(currency: CurrencyCode) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [changeHomeCurrency] = useChangeHomeCurrencyMutation();

  const conversion = useLongOperation(async reportProgress => {
    await changeHomeCurrency({homeCurrency: currency, reportProgress}).unwrap();
    showToast({message: t('settings.homeCurrency.changed', {currency})});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  async function requestChange() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.homeCurrency.dialog.title', {currency}),
      message: t('settings.homeCurrency.dialog.message'),
      confirmLabel: t('settings.homeCurrency.dialog.confirm'),
    });
    if (isConfirmed) {
      await conversion.start();
    }
  }

  const errorMessage =
    conversion.error &&
    (conversion.error.code === 'homeAmountTooLarge'
      ? t('settings.homeCurrency.tooLarge')
      : t('common.writeError'));

  return {conversion, requestChange, errorMessage};
}
