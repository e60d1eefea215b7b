import {useConfirmation} from '@components/organisms/Dialog';
import {useToast} from '@components/organisms/Toast';
import type {CurrencyCode} from '@domain/types';
import {useWriteRunner} from '@hooks/useWriteRunner';
import {useRemoveRateMutation, useRestoreBundledRateMutation} from '@store/endpoints/rateEndpoints';
import {useTranslation} from 'react-i18next';

export function useRateActions(currency: CurrencyCode, onDone: () => void) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runWrite = useWriteRunner();
  const [restoreBundledRate] = useRestoreBundledRateMutation();
  const [removeRate] = useRemoveRateMutation();

  function restoreRate() {
    return runWrite(async () => {
      await restoreBundledRate(currency).unwrap();
      showToast({message: t('settings.rates.saved')});
      onDone();
    });
  }

  async function requestRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.rates.removeDialog.title', {currency}),
      message: t('settings.rates.removeDialog.message'),
      confirmLabel: t('settings.rates.removeDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWrite(async () => {
        await removeRate(currency).unwrap();
        showToast({message: t('settings.rates.removed')});
        onDone();
      });
    }
  }

  return {restoreRate, requestRemoval};
}
