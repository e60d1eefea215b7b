import {countExpensesByLabel} from '@useCases/labels/countExpensesByLabel';
import {loadLabels} from '@useCases/labels/loadLabels';
import {
  removeCategory,
  removePayWithSource,
  removeSpendingKind,
} from '@useCases/labels/removeLabels';
import {saveCategory} from '@useCases/labels/saveCategory';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {saveSpendingKind} from '@useCases/labels/saveSpendingKind';

import {api, createQueryFn} from '../api';

export const {
  useLoadLabelsQuery,
  useCountExpensesByLabelQuery,
  useSaveCategoryMutation,
  useSaveSpendingKindMutation,
  useSavePayWithSourceMutation,
  useRemoveCategoryMutation,
  useRemoveSpendingKindMutation,
  useRemovePayWithSourceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadLabels: build.query({queryFn: createQueryFn(loadLabels), providesTags: ['Label']}),
    countExpensesByLabel: build.query({
      queryFn: createQueryFn(countExpensesByLabel),
      providesTags: ['Expense'],
    }),
    saveCategory: build.mutation({
      queryFn: createQueryFn(saveCategory),
      invalidatesTags: ['Label'],
    }),
    saveSpendingKind: build.mutation({
      queryFn: createQueryFn(saveSpendingKind),
      invalidatesTags: ['Label'],
    }),
    savePayWithSource: build.mutation({
      queryFn: createQueryFn(savePayWithSource),
      invalidatesTags: ['Label'],
    }),
    removeCategory: build.mutation({
      queryFn: createQueryFn(removeCategory),
      invalidatesTags: ['Label', 'Expense', 'Bill'],
    }),
    removeSpendingKind: build.mutation({
      queryFn: createQueryFn(removeSpendingKind),
      invalidatesTags: ['Label', 'Expense'],
    }),
    removePayWithSource: build.mutation({
      queryFn: createQueryFn(removePayWithSource),
      invalidatesTags: ['Label', 'Expense'],
    }),
  }),
});
