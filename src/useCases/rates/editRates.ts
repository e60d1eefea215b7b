import {createEditStamp} from '@domain/entity';
import {assertEditableRate, BASE_CURRENCY} from '@domain/money/currencyRate';
import {assertValidRate} from '@domain/money/rateInput';
import type {CurrencyCode, ExchangeRate} from '@domain/types';
import type {Services} from '@services/Services';

import {runWrite} from '../writeContext';
import {reconvertExpenses} from './reconvertExpenses';

/** Stores `rate` as the units of `currency` for one USD, and converts the expenses that lacked it. */
export function saveManualRate(
  services: Services,
  {currency, rate}: Pick<ExchangeRate, 'currency' | 'rate'>,
): Promise<void> {
  return runWrite(services, async ({queries, now, homeCurrency}) => {
    assertEditableRate(currency);
    assertValidRate(rate);
    await queries.exchangeRates.save({
      id: currency,
      base: BASE_CURRENCY,
      currency,
      rate,
      fetchedAt: now.toISOString(),
      manual: true,
      ...createEditStamp(now, await queries.exchangeRates.findById(currency)),
    });
    await reconvertExpenses(queries, homeCurrency);
  });
}

/** Expenses that are already converted keep their `homeAmount`. */
export function removeRate(services: Services, currency: CurrencyCode): Promise<void> {
  return runWrite(services, ({queries, now}) => {
    assertEditableRate(currency);
    return queries.exchangeRates.deleteByIds([currency], now);
  });
}
