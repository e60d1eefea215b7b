import type {RateTable} from '@domain/money/conversion';
import type {CurrencyCode} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {exchangeRateTable} from '../tables/exchangeRateTable';
import {createEntityQueries} from './entityQueries';

export function createExchangeRateQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, exchangeRateTable),

    async getRateTable(): Promise<RateTable> {
      const row = await executor.selectFirst<{rates: string}>(
        'SELECT json_group_object(currency, rate) AS rates FROM exchangeRates',
      );
      return JSON.parse(row?.rates ?? '{}');
    },

    async listUsedCurrencies(): Promise<CurrencyCode[]> {
      const rows = await executor.selectAll<{currency: CurrencyCode}>(
        'SELECT currency FROM expenses UNION SELECT currency FROM bills',
      );
      return rows.map(row => row.currency);
    },
  };
}
