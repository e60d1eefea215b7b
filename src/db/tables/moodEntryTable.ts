import type {MoodEntry} from '@domain/types';

import {defineTable} from './defineTable';

export const moodEntryTable = defineTable<MoodEntry>({
  name: 'moodEntries',
  columns: ['date', 'mood', 'intensity', 'createdAt'],
});
