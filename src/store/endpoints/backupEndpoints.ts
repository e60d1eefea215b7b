import {exportBackup} from '@useCases/backup/exportBackup';
import {importBackup, previewBackup} from '@useCases/backup/importBackup';
import {loadBackupOverview, loadBackupStatus} from '@useCases/backup/loadBackupStatus';

import {ALL_TAGS, api, createQueryFn} from '../api';

export const {
  useLoadBackupStatusQuery,
  useLoadBackupOverviewQuery,
  useExportBackupMutation,
  usePreviewBackupMutation,
  useImportBackupMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadBackupStatus: build.query({
      queryFn: createQueryFn(loadBackupStatus),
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
