import {normalizeText} from '@domain/text';
import type {CurrencyCode} from '@domain/types';

import {findCurrency, isUnknownCurrency} from '../tables/currencySymbols';

export interface HeaderCell {
  /** Lower-case words without accents, punctuation or currency. */
  key: string;
  currency: CurrencyCode | null;
}

const WORD = /[a-z0-9$£¥\u20a0-\u20bf]+/g;
const AMOUNT_WITH_PREPOSITION = /^(amount|betrag|importe|montant) [ie]n$/;

/** `Betrag (€)`, `Betrag in EUR` and `BETRAG_EUR` all give the key `betrag` and the currency EUR. */
export function parseHeaderCell(text: string): HeaderCell {
  const words: string[] = normalizeText(text).match(WORD) ?? [];
  const lastWord = words[words.length - 1] ?? '';
  if (isUnknownCurrency(lastWord)) {
    return {key: words.join(' '), currency: null};
  }
  const key = words.slice(0, -1).join(' ').replace(AMOUNT_WITH_PREPOSITION, '$1');
  return {key, currency: findCurrency(lastWord)};
}
