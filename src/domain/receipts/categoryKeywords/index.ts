import {ENGLISH_CATEGORY_KEYWORDS} from './english';
import {FRENCH_CATEGORY_KEYWORDS} from './french';
import {GERMAN_CATEGORY_KEYWORDS} from './german';
import {ITALIAN_CATEGORY_KEYWORDS} from './italian';
import {PORTUGUESE_CATEGORY_KEYWORDS} from './portuguese';
import {SPANISH_CATEGORY_KEYWORDS} from './spanish';

/** Every table applies to every receipt, so a word that languages share is listed once. */
export const CATEGORY_KEYWORD_TABLES = [
  ENGLISH_CATEGORY_KEYWORDS,
  FRENCH_CATEGORY_KEYWORDS,
  GERMAN_CATEGORY_KEYWORDS,
  ITALIAN_CATEGORY_KEYWORDS,
  PORTUGUESE_CATEGORY_KEYWORDS,
  SPANISH_CATEGORY_KEYWORDS,
];
