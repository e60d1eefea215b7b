import {exportSummary} from '@useCases/household/exportSummary';
import {importSummary} from '@useCases/household/importSummary';
import {loadHousehold} from '@useCases/household/loadHousehold';
import {loadOwnSummary} from '@useCases/household/loadOwnSummary';
import {loadShareOptions} from '@useCases/household/loadShareOptions';
import {removeSummary, restoreSummary} from '@useCases/household/removeSummary';
import {saveHouseholdProfile} from '@useCases/household/saveHouseholdProfile';

import {api, createQueryFn} from '../api';

const providesTags = ['Bill', 'Expense', 'Household', 'Label', 'Rate', 'Settings'] as const;
const invalidatesTags = ['Household'] as const;

export const {
  useLoadHouseholdQuery,
  useLoadOwnSummaryQuery,
  useLoadShareOptionsQuery,
  useSaveHouseholdProfileMutation,
  useExportSummaryMutation,
  useImportSummaryMutation,
  useRemoveSummaryMutation,
  useRestoreSummaryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadHousehold: build.query({queryFn: createQueryFn(loadHousehold), providesTags}),
    loadOwnSummary: build.query({queryFn: createQueryFn(loadOwnSummary), providesTags}),
    loadShareOptions: build.query({queryFn: createQueryFn(loadShareOptions), providesTags}),
    saveHouseholdProfile: build.mutation({
      queryFn: createQueryFn(saveHouseholdProfile),
      invalidatesTags,
    }),
    exportSummary: build.mutation({queryFn: createQueryFn(exportSummary), invalidatesTags}),
    importSummary: build.mutation({queryFn: createQueryFn(importSummary), invalidatesTags}),
    removeSummary: build.mutation({queryFn: createQueryFn(removeSummary), invalidatesTags}),
    restoreSummary: build.mutation({queryFn: createQueryFn(restoreSummary), invalidatesTags}),
  }),
});
