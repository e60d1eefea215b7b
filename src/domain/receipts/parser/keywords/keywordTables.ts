import {ENGLISH_KEYWORDS} from './english';
import {FRENCH_KEYWORDS} from './french';
import {GERMAN_KEYWORDS} from './german';
import {ITALIAN_KEYWORDS} from './italian';
import type {KeywordKind} from './KeywordTable';
import {MALAY_KEYWORDS} from './malay';
import {PORTUGUESE_KEYWORDS} from './portuguese';
import {SPANISH_KEYWORDS} from './spanish';

/** Every table applies to every receipt, since its language need not be the device's. */
const KEYWORD_TABLES = [
  ENGLISH_KEYWORDS,
  SPANISH_KEYWORDS,
  GERMAN_KEYWORDS,
  FRENCH_KEYWORDS,
  ITALIAN_KEYWORDS,
  PORTUGUESE_KEYWORDS,
  MALAY_KEYWORDS,
];

const LIST_SEPARATOR = /,\s+/;

export function listKeywords(kind: KeywordKind): string[] {
  return [...new Set(KEYWORD_TABLES.flatMap(table => table[kind]?.split(LIST_SEPARATOR) ?? []))];
}

/** Maps each spelling of a month to its number, 1 for January. */
export const MONTH_NUMBERS = new Map(
  KEYWORD_TABLES.flatMap(({months}) =>
    months
      .split(LIST_SEPARATOR)
      .flatMap((spellings, index) => spellings.split(' ').map(name => [name, index + 1] as const)),
  ),
);
