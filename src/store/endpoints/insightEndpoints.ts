import {generateInsights} from '@useCases/insights/generateInsights';
import {countUnreadInsights, loadInbox, setInsightState} from '@useCases/insights/inbox';
import {loadConnections} from '@useCases/insights/loadConnections';
import {loadInsights} from '@useCases/insights/loadInsights';
import {loadJournalDaysBySpending} from '@useCases/insights/loadJournalDaysBySpending';
import {loadMonthOutlook} from '@useCases/insights/loadMonthOutlook';

import {api, createQueryFn} from '../api';

const ESTIMATE_TAGS = ['Expense', 'Bill', 'Rate', 'Settings'] as const;

export const {
  useLoadMonthOutlookQuery,
  useLoadInsightsQuery,
  useLoadConnectionsQuery,
  useLoadJournalDaysBySpendingQuery,
  useGenerateInsightsQuery,
  useLoadInboxQuery,
  useCountUnreadInsightsQuery,
  useSetInsightStateMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadMonthOutlook: build.query({
      queryFn: createQueryFn(loadMonthOutlook),
      providesTags: ESTIMATE_TAGS,
    }),
    loadInsights: build.query({
      queryFn: createQueryFn(loadInsights),
      providesTags: [...ESTIMATE_TAGS, 'Mood', 'Journal'],
    }),
    loadConnections: build.query({
      queryFn: createQueryFn(loadConnections),
      providesTags: ['Expense', 'Mood'],
    }),
    loadJournalDaysBySpending: build.query({
      queryFn: createQueryFn(loadJournalDaysBySpending),
      providesTags: ['Expense', 'Mood', 'Journal'],
    }),
    // A query although it writes, so that it runs again after every mutation of what it reads.
    generateInsights: build.query({
      queryFn: createQueryFn(generateInsights),
      providesTags: [...ESTIMATE_TAGS, 'Mood'],
      keepUnusedDataFor: 0,
      async onQueryStarted(_today, {dispatch, queryFulfilled}) {
        // After a rejection the stored cards stay as they are until the next run.
        const result = await queryFulfilled.catch(() => null);
        if (result?.data) {
          dispatch(api.util.invalidateTags(['Insight']));
        }
      },
    }),
    loadInbox: build.query({
      queryFn: createQueryFn(loadInbox),
      providesTags: ['Insight', 'Journal'],
    }),
    countUnreadInsights: build.query({
      queryFn: createQueryFn(countUnreadInsights),
      providesTags: ['Insight'],
    }),
    setInsightState: build.mutation({
      queryFn: createQueryFn(setInsightState),
      invalidatesTags: ['Insight'],
    }),
  }),
});
