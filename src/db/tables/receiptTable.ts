import type {Receipt} from '@domain/types';

import {defineTable} from './defineTable';

export const receiptTable = defineTable<Receipt>({
  name: 'receipts',
  columns: ['imageUri', 'rawText', 'parsedMerchant', 'parsedAmount', 'parsedDate', 'confidence'],
});
