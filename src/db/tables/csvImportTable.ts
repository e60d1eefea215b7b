import type {CsvImport} from '@domain/csvImport/importHistory';

import {defineTable} from './defineTable';

export const csvImportTable = defineTable<CsvImport>({
  name: 'csvImports',
  columns: ['fileName', 'expenseCount', 'moodCount', 'startDate', 'endDate', 'createdAt'],
});
