import {normalizeText} from '@domain/text';
import type {Expense} from '@domain/types';

import {toThousandths} from '../sqlFragments';
import {defineTable} from './defineTable';

export const expenseTable = defineTable<Expense>({
  name: 'expenses',
  columns: [
    'amount',
    'currency',
    'homeAmount',
    'homeCurrency',
    'rateUsed',
    'usdRate',
    'originalHomeCurrency',
    'originalHomeUsdRate',
    'merchant',
    'occurredAt',
    'localDate',
    'localTime',
    'categoryId',
    'kindId',
    'payWithId',
    'moodEntryId',
    'billId',
    'billDueDate',
    'deletedBillId',
    'journalEntryId',
    'isJournalUnlinked',
    'receiptId',
    'note',
    'source',
    'createdAt',
  ],
  booleanColumns: ['isJournalUnlinked'],
  derivedColumns: {
    homeThousandths: ({homeAmount}) => homeAmount && toThousandths(homeAmount),
    normalizedMerchant: ({merchant}) => merchant && normalizeText(merchant),
    searchText: ({merchant, note}) => normalizeText(`${merchant ?? ''} ${note ?? ''}`),
  },
});
