import type {CsvImportBatch} from '@domain/csvImport/importHistory';

import {defineTable} from './defineTable';

export const csvImportBatchTable = defineTable<CsvImportBatch>({
  name: 'csvImportBatches',
  columns: ['importId', 'tableName', 'items'],
});
