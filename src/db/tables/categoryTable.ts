import type {Category} from '@domain/types';

import {defineTable} from './defineTable';

export const categoryTable = defineTable<Category>({
  name: 'categories',
  columns: ['name', 'icon', 'color', 'isDefault', 'archived'],
  booleanColumns: ['isDefault', 'archived'],
});
