import {loadConnections} from '@useCases/insights/loadConnections';

import {api, createQueryFn} from '../api';

export const {useLoadConnectionsQuery} = api.injectEndpoints({
  endpoints: build => ({
    loadConnections: build.query({
      queryFn: createQueryFn(loadConnections),
      providesTags: ['Expense', 'Mood', 'Journal'],
    }),
  }),
});
