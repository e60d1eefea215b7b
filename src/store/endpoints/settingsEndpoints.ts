import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';
import {deleteAllData} from '@useCases/settings/deleteAllData';

import {ALL_TAGS, api, createQueryFn} from '../api';

export const {useChangeHomeCurrencyMutation, useDeleteAllDataMutation} = api.injectEndpoints({
  endpoints: build => ({
    changeHomeCurrency: build.mutation({
      queryFn: createQueryFn(changeHomeCurrency),
      invalidatesTags: ALL_TAGS,
    }),
    deleteAllData: build.mutation({
      queryFn: createQueryFn(deleteAllData),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});
