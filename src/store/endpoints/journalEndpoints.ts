import {
  acknowledgeJournalConflict,
  deleteJournalEntry,
  moveJournalEntry,
  restoreJournalText,
  saveJournalText,
} from '@useCases/journal/editJournalEntry';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';
import {loadJournalMonth} from '@useCases/journal/loadJournalMonth';
import {searchJournal} from '@useCases/journal/searchJournal';
import {setJournalLink} from '@useCases/journal/setJournalLink';

import {api, createQueryFn} from '../api';

export const {
  useLoadJournalMonthQuery,
  useLoadJournalDayQuery,
  useSearchJournalQuery,
  useSaveJournalTextMutation,
  useMoveJournalEntryMutation,
  useDeleteJournalEntryMutation,
  useRestoreJournalTextMutation,
  useAcknowledgeJournalConflictMutation,
  useSetJournalLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    loadJournalMonth: build.query({
      queryFn: createQueryFn(loadJournalMonth),
      providesTags: ['Expense', 'Mood', 'Journal'],
    }),
    loadJournalDay: build.query({
      queryFn: createQueryFn(loadJournalDay),
      providesTags: ['Expense', 'Mood', 'Journal'],
      // The editor starts from this text, so it must never come from an earlier visit.
      keepUnusedDataFor: 0,
    }),
    searchJournal: build.query({queryFn: createQueryFn(searchJournal), providesTags: ['Journal']}),
    saveJournalText: build.mutation({
      queryFn: createQueryFn(saveJournalText),
      invalidatesTags: ['Journal'],
    }),
    moveJournalEntry: build.mutation({
      queryFn: createQueryFn(moveJournalEntry),
      invalidatesTags: ['Journal'],
    }),
    deleteJournalEntry: build.mutation({
      queryFn: createQueryFn(deleteJournalEntry),
      invalidatesTags: ['Journal'],
    }),
    restoreJournalText: build.mutation({
      queryFn: createQueryFn(restoreJournalText),
      invalidatesTags: ['Journal'],
    }),
    acknowledgeJournalConflict: build.mutation({
      queryFn: createQueryFn(acknowledgeJournalConflict),
      invalidatesTags: ['Journal'],
    }),
    setJournalLink: build.mutation({
      queryFn: createQueryFn(setJournalLink),
      invalidatesTags: ['Journal'],
    }),
  }),
});
