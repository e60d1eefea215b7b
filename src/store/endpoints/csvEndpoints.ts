import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {exportCsv} from '@useCases/csv/exportCsv';
import {importCsv} from '@useCases/csv/importCsv';
import {listCsvImports} from '@useCases/csv/listCsvImports';
import {previewCsv, type PreviewRequest} from '@useCases/csv/previewCsv';
import {undoCsvImport} from '@useCases/csv/undoCsvImport';
import {useDispatch} from 'react-redux';

import {api, createQueryFn} from '../api';

const IMPORTED_TAGS = ['Import', 'Expense', 'Mood', 'Journal', 'Bill', 'Label'] as const;

const csvApi = api.injectEndpoints({
  endpoints: build => ({
    listCsvImports: build.query({queryFn: createQueryFn(listCsvImports), providesTags: ['Import']}),
    previewCsv: build.mutation({queryFn: createQueryFn(previewCsv)}),
    importCsv: build.mutation({queryFn: createQueryFn(importCsv), invalidatesTags: IMPORTED_TAGS}),
    undoCsvImport: build.mutation({
      queryFn: createQueryFn(undoCsvImport),
      invalidatesTags: IMPORTED_TAGS,
    }),
    exportCsv: build.mutation({queryFn: createQueryFn(exportCsv)}),
  }),
});

export const {
  useListCsvImportsQuery,
  useImportCsvMutation,
  useUndoCsvImportMutation,
  useExportCsvMutation,
} = csvApi;

/** A preview holds every row of its file, so it stays out of the store, which would freeze each. */
export function useCsvPreviewer() {
  const dispatch = useDispatch<ThunkDispatch<unknown, unknown, UnknownAction>>();
  return (request: PreviewRequest) =>
    dispatch(csvApi.endpoints.previewCsv.initiate(request, {track: false})).unwrap();
}
