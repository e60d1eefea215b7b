import {loadBackupStatus} from '@useCases/backup/loadBackupStatus';

import {ALL_TAGS, api, createQueryFn} from '../api';

export const {useLoadBackupStatusQuery} = api.injectEndpoints({
  endpoints: build => ({
    loadBackupStatus: build.query({
      queryFn: createQueryFn(loadBackupStatus),
      providesTags: ALL_TAGS,
    }),
  }),
});
