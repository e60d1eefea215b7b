import type {RateTable} from '@domain/money/conversion';
import type {CurrencyCode} from '@domain/types';

import type {SqlExecutor} from '../connection';
import {selectColumn} from '../selectColumn';
import {exchangeRateTable} from '../tables/exchangeRateTable';
import {createEntityQueries} from './entityQueries';

const RECENT_EXPENSE_COUNT = 1000;

export function createExchangeRateQueries(executor: SqlExecutor) {
  return {
    ...createEntityQueries(executor, exchangeRateTable),

    async getRateTable(): Promise<RateTable> {
      const row = await executor.selectFirst<{rates: string}>(
        'SELECT json_group_object(currency, rate) AS rates FROM exchangeRates',
      );
      return JSON.parse(row?.rates ?? '{}');
    },

    /** Returns the currencies of the bills, and of the recent and the unconverted expenses. */
    listUsedCurrencies(): Promise<CurrencyCode[]> {
      return selectColumn(
        executor,
        'currency',
        `SELECT currency FROM (SELECT currency FROM expenses ORDER BY localDate DESC LIMIT ?)
        UNION SELECT currency FROM expenses WHERE homeAmount IS NULL
        UNION SELECT currency FROM bills`,
        [RECENT_EXPENSE_COUNT],
      );
    },
  };
}
