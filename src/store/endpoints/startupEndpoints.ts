import {openJournal} from '@useCases/openJournal';
import {loadSettings, updateSettings} from '@useCases/settings/settings';

import {api, createQueryFn} from '../api';

export const startupApi = api.injectEndpoints({
  endpoints: build => ({
    openJournal: build.query({queryFn: createQueryFn(openJournal)}),
    loadSettings: build.query({queryFn: createQueryFn(loadSettings), providesTags: ['Settings']}),
    updateSettings: build.mutation({
      queryFn: createQueryFn(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const {useOpenJournalQuery, useLoadSettingsQuery, useUpdateSettingsMutation} = startupApi;
