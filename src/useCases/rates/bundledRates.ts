import usdRates from '@data/usdRates.json';
import {createEditStamp} from '@domain/entity';
import {BASE_CURRENCY} from '@domain/money/currencyRate';
import type {CurrencyCode, ExchangeRate} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite, type WriteContext} from '../writeContext';
import {reconvertExpenses} from './reconvertExpenses';

/** Writes only the rates that differ, so a refresh with nothing new raises no pending change. */
async function writeBundledRates(
  {queries, now, homeCurrency}: WriteContext,
  isReplaceable: (currency: CurrencyCode, storedRate?: ExchangeRate) => boolean,
): Promise<void> {
  const storedRates = await queries.exchangeRates.listAll();
  const changedRates = Object.entries(usdRates.rates).flatMap<ExchangeRate>(([currency, rate]) => {
    const storedRate = storedRates.find(({id}) => id === currency);
    const isCurrent = storedRate?.rate === rate && !storedRate.manual;
    if (isCurrent || !isReplaceable(currency, storedRate)) {
      return [];
    }
    return {
      id: currency,
      base: BASE_CURRENCY,
      currency,
      rate,
      fetchedAt: new Date(usdRates.date).toISOString(),
      manual: false,
      ...createEditStamp(now, storedRate),
    };
  });
  await queries.exchangeRates.saveAll(changedRates);
  await reconvertExpenses(queries, homeCurrency);
}

/** Reloads the bundled table. Manual rates stay, and removed rates return. */
export function refreshRates(services: Services): Promise<void> {
  return runWrite(services, async context => {
    await writeBundledRates(context, (_currency, storedRate) => !storedRate?.manual);
    await context.queries.metadata.saveValue('lastRateRefreshAt', context.now.toISOString());
  });
}

/** Replaces the manual or removed rate of `restoredCurrency` with the bundled one. */
export function restoreBundledRate(
  services: Services,
  restoredCurrency: CurrencyCode,
): Promise<void> {
  return runWrite(services, context =>
    writeBundledRates(context, currency => currency === restoredCurrency),
  );
}
