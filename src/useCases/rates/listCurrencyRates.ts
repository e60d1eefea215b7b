import {CURRENCY_CODES} from '@data/currencies';
import type {CurrencyRate} from '@domain/money/currencyRate';
import type {Services} from '@services/Services';

/** Returns every currency that the app offers, with or without a rate, in order of code. */
export async function listCurrencyRates({
  repository,
  settingsStorage,
}: Services): Promise<CurrencyRate[]> {
  const {homeCurrency} = await settingsStorage.loadSettings();
  const usedCurrencies = await repository.exchangeRates.listUsedCurrencies();
  const storedRates = await repository.exchangeRates.listAll();
  const ratesByCurrency = new Map(storedRates.map(rate => [rate.currency, rate]));
  return CURRENCY_CODES.map(currency => ({
    currency,
    rate: ratesByCurrency.get(currency)?.rate ?? null,
    isManual: ratesByCurrency.get(currency)?.manual ?? false,
    isInUse: currency === homeCurrency || usedCurrencies.includes(currency),
  }));
}
