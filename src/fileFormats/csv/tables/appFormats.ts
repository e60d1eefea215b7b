import type {CsvFormat} from './CsvFormat';
import {COMMON_MARKERS, type RowMarker} from './rowMarkers';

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
    rowMarkers: [
      {
        reason: 'planned',
        field: 'amount',
        pattern: /^$/,
        secondCondition: {field: 'date', pattern: /\d/},
      },
      ...COMMON_MARKERS,
    ],
    spendingSign: 'negative',
  },
  {
    name: 'Ivy Wallet',
    signature: ['type', 'to account', 'due date'],
    synonyms: {transactionId: ['id']},
    rowMarkers: [
      {
        reason: 'planned',
        field: 'date',
        pattern: /^$/,
        secondCondition: {field: 'type', pattern: /^(expense|income|transfer)$/},
      },
      ...COMMON_MARKERS,
    ],
  },
  {
    name: 'Monefy',
    signature: ['account', 'category', 'converted amount', 'description'],
    synonyms: {merchant: []},
    rowMarkers: [
      ...COMMON_MARKERS,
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
      ...COMMON_MARKERS,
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
      ...COMMON_MARKERS,
      RECONCILIATION_MARKER,
      {reason: 'transfer', field: 'merchant', pattern: / \/ transfer : /},
    ],
  },
  {name: 'Mint', signature: ['original description', 'transaction type'], dateOrder: 'mdy'},
  {
    name: 'Actual Budget',
    signature: ['account', 'payee', 'notes', 'amount', 'cleared'],
    rowMarkers: [
      {reason: 'splitParent', field: 'note', pattern: /^\(split into \d+\)/},
      ...COMMON_MARKERS,
      RECONCILIATION_MARKER,
    ],
    spendingSign: 'negative',
    hasAccountsAsPayees: true,
  },
];
