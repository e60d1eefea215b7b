import {normalizeText} from '@domain/text';

const APOSTROPHES = /['’]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Returns the words of `text` without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
}

/** Returns a predicate that is true for a phrase whose words occur consecutively in `text`. */
export function createPhraseMatcher(text: string): (phrase: string) => boolean {
  const paddedText = ` ${splitWords(text).join(' ')} `;
  return phrase => {
    const words = splitWords(phrase);
    return words.length > 0 && paddedText.includes(` ${words.join(' ')} `);
  };
}
