import type {CurrencyCode} from '@domain/types';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a function that names a currency in the current language. */
export function useCurrencyName(): (currency: CurrencyCode) => string {
  const {t} = useTranslation();
  return useMemo(() => {
    const names: Record<CurrencyCode, string> = t('currencies', {returnObjects: true});
    return currency => names[currency] ?? currency;
  }, [t]);
}
