import {advanceBill, listBillIdsToAdvance} from '@useCases/bills/advanceBill';
import {deleteBill, restoreBill} from '@useCases/bills/deleteBill';
import {loadBillDetails} from '@useCases/bills/loadBillDetails';
import {
  findPaymentId,
  listBills,
  listPaymentCandidates,
  loadBill,
  loadBillsSummary,
} from '@useCases/bills/loadBills';
import {markBillPaid} from '@useCases/bills/markBillPaid';
import {saveBill} from '@useCases/bills/saveBill';
import {skipOccurrence, undoSkipOccurrence} from '@useCases/bills/skipOccurrence';
import {markSubscriptionUsed, updateBill} from '@useCases/bills/updateBill';

import {api, createQueryFn} from '../api';

const PAYMENT_TAGS = ['Bill', 'Expense'] as const;

export const {
  useFindPaymentIdQuery,
  useListBillsQuery,
  useLoadBillQuery,
  useLoadBillsSummaryQuery,
  useLoadBillDetailsQuery,
  useLazyListPaymentCandidatesQuery,
  useListBillIdsToAdvanceQuery,
  useSaveBillMutation,
  useUpdateBillMutation,
  useMarkSubscriptionUsedMutation,
  useMarkBillPaidMutation,
  useSkipOccurrenceMutation,
  useUndoSkipOccurrenceMutation,
  useAdvanceBillMutation,
  useDeleteBillMutation,
  useRestoreBillMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listBills: build.query({queryFn: createQueryFn(listBills), providesTags: ['Bill']}),
    // It supplies the initial values of a form, so it is read once for each visit.
    loadBill: build.query({queryFn: createQueryFn(loadBill), keepUnusedDataFor: 0}),
    loadBillsSummary: build.query({
      queryFn: createQueryFn(loadBillsSummary),
      providesTags: [...PAYMENT_TAGS, 'Rate', 'Settings'],
    }),
    loadBillDetails: build.query({
      queryFn: createQueryFn(loadBillDetails),
      providesTags: [...PAYMENT_TAGS, 'Rate'],
    }),
    // It has no tags, so that a form does not find the payment that it has just saved.
    findPaymentId: build.query({queryFn: createQueryFn(findPaymentId), keepUnusedDataFor: 0}),
    listPaymentCandidates: build.query({queryFn: createQueryFn(listPaymentCandidates)}),
    listBillIdsToAdvance: build.query({
      queryFn: createQueryFn(listBillIdsToAdvance),
      providesTags: PAYMENT_TAGS,
    }),
    saveBill: build.mutation({queryFn: createQueryFn(saveBill), invalidatesTags: PAYMENT_TAGS}),
    updateBill: build.mutation({queryFn: createQueryFn(updateBill), invalidatesTags: ['Bill']}),
    markSubscriptionUsed: build.mutation({
      queryFn: createQueryFn(markSubscriptionUsed),
      invalidatesTags: ['Bill'],
    }),
    markBillPaid: build.mutation({
      queryFn: createQueryFn(markBillPaid),
      invalidatesTags: PAYMENT_TAGS,
    }),
    skipOccurrence: build.mutation({
      queryFn: createQueryFn(skipOccurrence),
      invalidatesTags: ['Bill'],
    }),
    undoSkipOccurrence: build.mutation({
      queryFn: createQueryFn(undoSkipOccurrence),
      invalidatesTags: ['Bill'],
    }),
    advanceBill: build.mutation({
      queryFn: createQueryFn(advanceBill),
      invalidatesTags: PAYMENT_TAGS,
    }),
    deleteBill: build.mutation({queryFn: createQueryFn(deleteBill), invalidatesTags: PAYMENT_TAGS}),
    restoreBill: build.mutation({
      queryFn: createQueryFn(restoreBill),
      invalidatesTags: PAYMENT_TAGS,
    }),
  }),
});
