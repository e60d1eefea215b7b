import {loadLabels} from '@useCases/labels/loadLabels';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';

import {api, createQueryFn} from '../api';

export const {useLoadLabelsQuery, useSavePayWithSourceMutation} = api.injectEndpoints({
  endpoints: build => ({
    loadLabels: build.query({queryFn: createQueryFn(loadLabels), providesTags: ['Label']}),
    savePayWithSource: build.mutation({
      queryFn: createQueryFn(savePayWithSource),
      invalidatesTags: ['Label'],
    }),
  }),
});
