import {findRepairIssues} from '@useCases/repair/findRepairIssues';
import {loadDataStatus} from '@useCases/repair/loadDataStatus';
import {fixRepairIssue, setRepairIssueStatus} from '@useCases/repair/resolveRepairIssue';

import {ALL_TAGS, api, createQueryFn} from '../api';

export const {
  useLoadDataStatusQuery,
  useFindRepairIssuesQuery,
  useFixRepairIssueMutation,
  useSetRepairIssueStatusMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadDataStatus: build.query({queryFn: createQueryFn(loadDataStatus), providesTags: ALL_TAGS}),
    findRepairIssues: build.query({
      queryFn: createQueryFn(findRepairIssues),
      providesTags: ALL_TAGS,
    }),
    fixRepairIssue: build.mutation({
      queryFn: createQueryFn(fixRepairIssue),
      invalidatesTags: ['Repair', 'Expense', 'Label'],
    }),
    setRepairIssueStatus: build.mutation({
      queryFn: createQueryFn(setRepairIssueStatus),
      invalidatesTags: ['Repair'],
    }),
  }),
});
