import type {PayWithSource} from '@domain/types';

import {defineTable} from './defineTable';

export const payWithSourceTable = defineTable<PayWithSource>({
  name: 'payWithSources',
  columns: ['name', 'normalizedName', 'type', 'archived'],
  booleanColumns: ['archived'],
});
