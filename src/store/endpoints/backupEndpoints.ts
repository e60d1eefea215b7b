import {exportBackup} from '@useCases/backup/exportBackup';
import {importBackup, previewBackup} from '@useCases/backup/importBackup';
import {findOldestPendingTimestamp, loadBackupOverview} from '@useCases/backup/loadBackupStatus';

import {ALL_TAGS, api, createQueryFn} from '../api';

export const {
  useFindOldestPendingTimestampQuery,
  useLoadBackupOverviewQuery,
  useExportBackupMutation,
  usePreviewBackupMutation,
  useImportBackupMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    findOldestPendingTimestamp: build.query({
      queryFn: createQueryFn(findOldestPendingTimestamp),
      providesTags: ALL_TAGS,
    }),
    loadBackupOverview: build.query({
      queryFn: createQueryFn(loadBackupOverview),
      providesTags: ALL_TAGS,
    }),
    exportBackup: build.mutation({
      queryFn: createQueryFn(exportBackup),
      invalidatesTags: ['Backup', 'Repair'],
    }),
    previewBackup: build.mutation({queryFn: createQueryFn(previewBackup)}),
    importBackup: build.mutation({queryFn: createQueryFn(importBackup), invalidatesTags: ALL_TAGS}),
  }),
});
