const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
/** Letters that Unicode decomposition does not reduce to their base letter. */
const BASE_LETTERS: Record<string, string> = {ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ'};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns the matching key of `text`: lower case, no accents, single spaces, trimmed. */
export function normalizeText(text: string): string {
  const singleSpacedText = text.trim().replace(/\s+/g, ' ');
  if (!NON_ASCII.test(singleSpacedText)) {
    return singleSpacedText.toLowerCase();
  }
  return singleSpacedText
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter] ?? letter);
}

/** Returns `text` without surrounding spaces, or null when nothing remains. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

/** Upper-cases the first letter. Spanish month and weekday names need it at the start of a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Compares by UTF-16 code unit, which orders CalendarDate values chronologically. Unlike
 * `localeCompare`, it is independent of the locale and makes no native call on Hermes.
 */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
