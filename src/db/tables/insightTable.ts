import type {Insight} from '@domain/insights/insight';

import {defineTable} from './defineTable';

export const insightTable = defineTable<Insight>({
  name: 'insights',
  columns: ['kind', 'refIds', 'evidence', 'state', 'createdAt'],
});
