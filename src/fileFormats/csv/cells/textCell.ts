import {normalizeText} from '@domain/text';

/**
 * Text that a spreadsheet would evaluate, and so gets an apostrophe in front. Leading apostrophes
 * match too, which keeps the text `'=1` distinct from the escaped form of `=1`.
 */
export const FORMULA_START = /^[' \n]*[=+\-@\t\r]/;

const LINE_BREAK_TAG = /<br\s*\/?>|<\/(?:p|div|li|h\d)>|<[ou]l>/gi;
/** Only known tags are removed, so that `3 < 5 and 7 > 2` and `<sigh>` survive. */
const FORMATTING_TAG =
  /<\/?(?:a|b|i|u|s|p|em|strong|strike|span|font|div|ul|ol|li|h\d)(?:\s+[\w-]+=[^<>]*)?>/gi;
const ENTITY = /&(?:#(\d{1,6})|#x([\da-f]{1,5})|[a-z]+);/gi;
const NAMED_ENTITIES: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&nbsp;': ' ',
};

/** Returns the form of `text` that row markers test: `Exp.` becomes `exp`. */
export function normalizeCell(text: string): string {
  const normalizedText = normalizeText(text);
  return normalizedText.endsWith('.') ? normalizedText.slice(0, -1) : normalizedText;
}

export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Banks pad names with spaces and wrap them over lines. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function decodeEntity(entity: string, decimalCode?: string, hexadecimalCode?: string): string {
  if (decimalCode) {
    return String.fromCodePoint(Number(decimalCode));
  }
  if (hexadecimalCode) {
    return String.fromCodePoint(parseInt(hexadecimalCode, 16));
  }
  return NAMED_ENTITIES[entity] ?? entity;
}

export function convertHtmlToText(html: string): string {
  return html
    .replace(/\r\n/g, '\n')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(/<li>/gi, '• ')
    .replace(FORMATTING_TAG, '')
    .replace(ENTITY, decodeEntity)
    .trim();
}
