import type {BUILT_IN_CATEGORIES} from '@data/builtInLabels';

/** Each field is a comma-separated list of whole words or phrases. Case and accents are ignored. */
export interface KeywordLists {
  /** Types of business, as they appear in a merchant's name. */
  businesses: string;
  /** Products and other terms on the lines of a receipt. */
  items: string;
}

/** The keywords of one language, by built-in category. */
export type CategoryKeywords = Partial<
  Record<(typeof BUILT_IN_CATEGORIES)[number]['id'], KeywordLists>
>;
