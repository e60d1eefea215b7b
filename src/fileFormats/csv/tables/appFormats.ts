import type {CsvFormat} from './CsvFormat';
import {DEFAULT_MARKERS, type RowMarker} from './rowMarkers';

const RECONCILIATION_MARKER: RowMarker = {
  reason: 'adjustment',
  field: 'note',
  pattern: /^reconciliation balance adjustment$/,
};

export const APP_FORMATS: CsvFormat[] = [
  {
    name: 'Spentiment',
    signature: ['spentiment id'],
    synonyms: {transactionId: ['spentiment id']},
    rowMarkers: [],
    decimalSeparator: '.',
    spendingSign: 'positive',
    hasExactTimes: true,
    isAppExport: true,
  },
  {name: 'Daylio', signature: ['full date', 'mood'], hasExactTimes: true, isMoodDiary: true},
  {
    name: 'Cashew',
    signature: ['income', 'category name', 'subcategory name'],
    synonyms: {inflow: [], type: []},
    rowMarkers: [{reason: 'planned', field: 'amount', pattern: /^$/}, ...DEFAULT_MARKERS],
    spendingSign: 'negative',
  },
  {
    name: 'Ivy Wallet',
    signature: ['type', 'to account', 'due date'],
    synonyms: {transactionId: ['id']},
    rowMarkers: [{reason: 'planned', field: 'date', pattern: /^$/}, ...DEFAULT_MARKERS],
  },
  {
    name: 'Monefy',
    signature: ['account', 'category', 'converted amount', 'description'],
    synonyms: {merchant: []},
    rowMarkers: [
      {reason: 'transfer', field: 'category', pattern: /^(to|from) '.*'$/},
      {reason: 'adjustment', field: 'category', pattern: /^initial balance/},
    ],
    dateOrder: 'dmy',
    spendingSign: 'negative',
  },
  {
    name: 'Money Manager',
    signature: ['note', 'income expense', 'description'],
    synonyms: {merchant: ['note']},
    rowMarkers: [
      ...DEFAULT_MARKERS,
      {reason: 'adjustment', field: 'category', pattern: /^modified bal(ance)?$/},
      {reason: 'adjustment', field: 'type', pattern: /^(income|expense) balance$/},
    ],
  },
  {name: 'Spendee', signature: ['wallet', 'type', 'category name'], hasExactTimes: true},
  {
    name: 'YNAB',
    signature: ['payee', 'outflow', 'inflow'],
    synonyms: {category: ['sub category', 'category']},
    rowMarkers: [
      ...DEFAULT_MARKERS,
      RECONCILIATION_MARKER,
      {reason: 'transfer', field: 'merchant', pattern: / \/ transfer : /},
    ],
    spendingSign: 'positive',
  },
  {name: 'Mint', signature: ['original description', 'transaction type'], dateOrder: 'mdy'},
  {
    name: 'Actual Budget',
    signature: ['account', 'payee', 'notes', 'amount', 'cleared'],
    rowMarkers: [
      {reason: 'splitParent', field: 'note', pattern: /^\(split into \d+\)/},
      ...DEFAULT_MARKERS,
      RECONCILIATION_MARKER,
    ],
    spendingSign: 'negative',
    hasAccountsAsPayees: true,
  },
];
