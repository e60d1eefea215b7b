import {loadRateTable} from '@useCases/rates/loadRateTable';

import {api, createQueryFn} from '../api';

export const {useLoadRateTableQuery} = api.injectEndpoints({
  endpoints: build => ({
    loadRateTable: build.query({queryFn: createQueryFn(loadRateTable), providesTags: ['Rate']}),
  }),
});
