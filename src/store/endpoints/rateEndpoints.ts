import {refreshRates, restoreBundledRate} from '@useCases/rates/bundledRates';
import {removeRate, saveManualRate} from '@useCases/rates/editRates';
import {listCurrencyRates} from '@useCases/rates/listCurrencyRates';
import {loadRateTable} from '@useCases/rates/loadRateTable';

import {api, createQueryFn} from '../api';

export const {
  useLoadRateTableQuery,
  useListCurrencyRatesQuery,
  useSaveManualRateMutation,
  useRemoveRateMutation,
  useRestoreBundledRateMutation,
  useRefreshRatesMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadRateTable: build.query({queryFn: createQueryFn(loadRateTable), providesTags: ['Rate']}),
    listCurrencyRates: build.query({
      queryFn: createQueryFn(listCurrencyRates),
      providesTags: ['Rate', 'Expense', 'Bill', 'Settings'],
    }),
    saveManualRate: build.mutation({
      queryFn: createQueryFn(saveManualRate),
      invalidatesTags: ['Rate', 'Expense'],
    }),
    removeRate: build.mutation({queryFn: createQueryFn(removeRate), invalidatesTags: ['Rate']}),
    restoreBundledRate: build.mutation({
      queryFn: createQueryFn(restoreBundledRate),
      invalidatesTags: ['Rate', 'Expense'],
    }),
    refreshRates: build.mutation({
      queryFn: createQueryFn(refreshRates),
      invalidatesTags: ['Rate', 'Expense'],
    }),
  }),
});
