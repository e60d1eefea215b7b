import type {ExchangeRate} from '@domain/types';

import {defineTable} from './defineTable';

export const exchangeRateTable = defineTable<ExchangeRate>({
  name: 'exchangeRates',
  columns: ['base', 'currency', 'rate', 'fetchedAt', 'manual'],
  booleanColumns: ['manual'],
});
