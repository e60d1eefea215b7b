import type {StoredSummary} from '@domain/household/summary';

import {defineTable} from './defineTable';

export const householdSummaryTable = defineTable<StoredSummary>({
  name: 'householdSummaries',
  columns: [
    'direction',
    'senderId',
    'senderName',
    'month',
    'createdAt',
    'currency',
    'usdRate',
    'unconvertedCount',
    'lines',
  ],
});
