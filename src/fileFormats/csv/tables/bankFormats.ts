import type {CsvFormat} from './CsvFormat';
import {COMMON_MARKERS, type RowMarker, STATUS_MARKERS} from './rowMarkers';

/** Revolut's type TRANSFER also covers payments to other people, so the description decides. */
const REVOLUT_MARKERS: RowMarker[] = [
  ...STATUS_MARKERS,
  {reason: 'transfer', field: 'type', pattern: /^(exchange|top-?up)$/},
  {reason: 'transfer', field: 'merchant', pattern: /^(to|from) (eur|usd|gbp|chf|pln)\b/},
  {
    reason: 'transfer',
    field: 'merchant',
    pattern: /^(to|from) .*\b(pocket|vault|savings|investment account)\b/,
  },
  {
    reason: 'transfer',
    field: 'merchant',
    pattern: /^(top-up by|(exchanged?|sold|bought)( [a-z]{3})? (to|from|with) [a-z]{3}\b)/,
  },
];

const GERMAN_BANK_RULES: Omit<CsvFormat, 'name' | 'signature'> = {
  rowMarkers: [
    ...STATUS_MARKERS,
    {
      reason: 'transfer',
      field: 'type',
      pattern: /^(umbuchung|ue?bertrag|(eigene )?kreditkartenabr)/,
    },
    {reason: 'transfer', field: 'merchant', pattern: /^kreditkartenabrechnung/},
    {reason: 'summary', field: 'note', pattern: /^tagessaldo$/},
  ],
  decimalSeparator: ',',
  spendingSign: 'negative',
};

/** N26's type Outgoing Transfer is a payment method, as for rent, so no type marker applies. */
const N26_RULES: Omit<CsvFormat, 'signature'> = {
  name: 'N26',
  rowMarkers: [],
  spendingSign: 'negative',
};

export const BANK_FORMATS: CsvFormat[] = [
  {
    name: 'Chase',
    signature: ['transaction date', 'post date', 'description', 'type', 'amount'],
    rowMarkers: [
      {reason: 'transfer', field: 'type', pattern: /^payment$/},
      {reason: 'adjustment', field: 'type', pattern: /^adjustment$/},
    ],
    dateOrder: 'mdy',
    spendingSign: 'negative',
  },
  {
    name: 'Chase',
    signature: ['details', 'posting date', 'check or slip'],
    extraCellCount: 1,
    rowMarkers: [
      {reason: 'transfer', field: 'type', pattern: /^acct_xfer$/},
      {
        reason: 'transfer',
        field: 'merchant',
        pattern:
          /^(payment to chase card|chase credit crd|american express ach pmt|discover e-payment|citi (card|autopay)|applecard gsbank|capital one (crcardpmt|(mobile|online) pmt)|credit card payment)/,
      },
    ],
    dateOrder: 'mdy',
    spendingSign: 'negative',
  },
  {
    name: 'Revolut',
    signature: ['started date', 'completed date', 'state'],
    rowMarkers: REVOLUT_MARKERS,
    spendingSign: 'negative',
  },
  {
    name: 'Revolut',
    signature: ['completed date', 'paid out', 'paid in'],
    synonyms: {merchant: ['description', 'reference']},
    rowMarkers: REVOLUT_MARKERS,
  },
  {
    name: 'Monzo',
    signature: ['transaction id', 'emoji', 'local amount'],
    synonyms: {outflow: [], inflow: []},
    rowMarkers: [{reason: 'transfer', field: 'type', pattern: /^pot transfer$/}, ...COMMON_MARKERS],
    dateOrder: 'dmy',
    spendingSign: 'negative',
  },
  {
    name: 'Monzo',
    signature: ['id', 'created', 'local amount'],
    synonyms: {transactionId: ['id']},
    rowMarkers: [{reason: 'transfer', field: 'merchant', pattern: /^pot_\w+$/}, ...COMMON_MARKERS],
    spendingSign: 'negative',
  },
  {...N26_RULES, signature: ['partner name', 'partner iban']},
  {...N26_RULES, signature: ['payee', 'payment reference', 'type foreign currency']},
  {...N26_RULES, signature: ['empfanger', 'transaktionstyp', 'wechselkurs']},
  {
    ...GERMAN_BANK_RULES,
    name: 'Sparkasse',
    signature: ['auftragskonto', 'buchungstag'],
    synonyms: {status: ['info']},
  },
  {...GERMAN_BANK_RULES, name: 'Sparkasse', signature: ['belegdatum', 'buchungsbetrag']},
  {...GERMAN_BANK_RULES, name: 'DKB', signature: ['buchungsdatum', 'wertstellung', 'umsatztyp']},
  {...GERMAN_BANK_RULES, name: 'DKB', signature: ['buchungstag', 'auftraggeber begunstigter']},
  {...GERMAN_BANK_RULES, name: 'ING', signature: ['buchung', 'auftraggeber empfanger']},
];
