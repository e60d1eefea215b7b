import type {Bill} from '@domain/types';

import {defineTable} from './defineTable';

export const billTable = defineTable<Bill>({
  name: 'bills',
  columns: [
    'name',
    'type',
    'expectedAmount',
    'currency',
    'cadence',
    'anchorDate',
    'nextDueDate',
    'reminderDaysBefore',
    'lastUsedAt',
    'active',
    'autopay',
    'categoryId',
  ],
  booleanColumns: ['active', 'autopay'],
});
