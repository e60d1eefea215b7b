import type {ExpenseCursor, ExpenseFilter, ExpensePage} from '@domain/expenses/expenseList';
import {deleteExpense, restoreExpense} from '@useCases/expenses/deleteExpense';
import {listExpenses, sumExpenses} from '@useCases/expenses/listExpenses';
import {loadExpense} from '@useCases/expenses/loadExpense';
import {loadMerchantSuggestions} from '@useCases/expenses/loadMerchantSuggestions';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {loadToday} from '@useCases/today/loadToday';

import {api, createQueryFn} from '../api';

const runListExpenses = createQueryFn(listExpenses);

export const {
  useLoadTodayQuery,
  useLoadExpenseQuery,
  useListExpensesInfiniteQuery,
  useSumExpensesQuery,
  useLoadMerchantSuggestionsQuery,
  useSaveExpenseMutation,
  useDeleteExpenseMutation,
  useRestoreExpenseMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadToday: build.query({
      queryFn: createQueryFn(loadToday),
      providesTags: ['Expense', 'Mood', 'Journal'],
    }),
    // It supplies the initial values of a form, so it is read once for each visit.
    loadExpense: build.query({queryFn: createQueryFn(loadExpense), keepUnusedDataFor: 0}),
    listExpenses: build.infiniteQuery<ExpensePage, ExpenseFilter, ExpenseCursor | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      queryFn: ({queryArg, pageParam}, queryApi) =>
        runListExpenses({filter: queryArg, cursor: pageParam}, queryApi),
      providesTags: (_pages, _error, filter) => getFilterTags(filter),
    }),
    sumExpenses: build.query({
      queryFn: createQueryFn(sumExpenses),
      providesTags: (_total, _error, filter) => getFilterTags(filter),
    }),
    loadMerchantSuggestions: build.query({
      queryFn: createQueryFn(loadMerchantSuggestions),
      providesTags: ['Expense'],
    }),
    saveExpense: build.mutation({
      queryFn: createQueryFn(saveExpense),
      invalidatesTags: (_expense, _error, {mood}) =>
        mood ? ['Expense', 'Bill', 'Mood'] : ['Expense', 'Bill'],
    }),
    deleteExpense: build.mutation({
      queryFn: createQueryFn(deleteExpense),
      invalidatesTags: ['Expense', 'Bill'],
    }),
    restoreExpense: build.mutation({
      queryFn: createQueryFn(restoreExpense),
      invalidatesTags: ['Expense', 'Bill', 'Mood'],
    }),
  }),
});

function getFilterTags({searchText}: ExpenseFilter) {
  return searchText ? (['Expense', 'Mood', 'Journal'] as const) : (['Expense', 'Mood'] as const);
}
