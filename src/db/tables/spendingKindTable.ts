import type {SpendingKind} from '@domain/types';

import {defineTable} from './defineTable';

export const spendingKindTable = defineTable<SpendingKind>({
  name: 'spendingKinds',
  columns: ['name', 'archived'],
  booleanColumns: ['archived'],
});
