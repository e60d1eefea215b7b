import {CURRENCY_CODES} from '@data/currencies';
import type {CurrencyCode} from '@domain/types';
import {useDeviceLocale} from '@hooks/useDeviceState';
import {useSettings} from '@hooks/useSettings';

/** Returns the device's currency when it is supported, and the home currency otherwise. */
export function useSuggestedCurrency(): CurrencyCode {
  const {currencyCode} = useDeviceLocale();
  const {homeCurrency} = useSettings();
  return CURRENCY_CODES.find(code => code === currencyCode) ?? homeCurrency;
}
