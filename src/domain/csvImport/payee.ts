import {normalizeText} from '@domain/text';

import type {CsvExpense} from './types';

const WORD_SEPARATOR = /[\s.,:;*#/_()-]+/;
const DIGIT = /\d/;
const MIN_SHARED_WORD_LENGTH = 4;

/** Returns the text that best names who was paid. Empty when the row has none. */
export function getPayeeName(row: CsvExpense): string {
  return row.billName ?? row.merchant ?? row.note ?? row.categoryName ?? '';
}

/** `NETFLIX.COM 8841*2X` becomes `NETFLIX.COM`. The first word stays, as in `O2 Mobile`. */
export function removeReferenceNumbers(name: string): string {
  const words = name.trim().split(/\s+/);
  return words.filter((word, index) => index === 0 || !DIGIT.test(word)).join(' ');
}

/** Returns the key that groups a payee's rows: `NETFLIX.COM 8841*2X` becomes `netflix com`. */
export function toPayeeKey(name: string): string {
  const normalizedName = normalizeText(name);
  const words = normalizedName.split(WORD_SEPARATOR).filter(word => word && !DIGIT.test(word));
  return words.join(' ') || normalizedName;
}

/** Returns true when the words of `partKey` are consecutive words of `payeeKey`. */
export function containsPayeeKey(payeeKey: string, partKey: string): boolean {
  return payeeKey.includes(partKey) && ` ${payeeKey} `.includes(` ${partKey} `);
}

export function arePayeeKeysSimilar(firstKey: string, secondKey: string): boolean {
  return (
    containsPayeeKey(firstKey, secondKey) ||
    containsPayeeKey(secondKey, firstKey) ||
    firstKey
      .split(' ')
      .some(word => word.length >= MIN_SHARED_WORD_LENGTH && containsPayeeKey(secondKey, word))
  );
}
