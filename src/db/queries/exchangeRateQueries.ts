import type {RateTable} from '@domain/money/conversion';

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
  };
}
