import {deleteMood} from '@useCases/moods/deleteMood';
import {listMoodEntries} from '@useCases/moods/listMoodEntries';
import {saveMood} from '@useCases/moods/saveMood';

import {api, createQueryFn} from '../api';

export const {useListMoodEntriesQuery, useSaveMoodMutation, useDeleteMoodMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      listMoodEntries: build.query({
        queryFn: createQueryFn(listMoodEntries),
        providesTags: ['Mood'],
      }),
      saveMood: build.mutation({queryFn: createQueryFn(saveMood), invalidatesTags: ['Mood']}),
      deleteMood: build.mutation({queryFn: createQueryFn(deleteMood), invalidatesTags: ['Mood']}),
    }),
  });
