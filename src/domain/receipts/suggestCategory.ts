import {BUILT_IN_CATEGORIES, OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {Category} from '@domain/types';

import {CATEGORY_KEYWORD_TABLES} from './categoryKeywords';
import type {CategoryKeywords, KeywordLists} from './categoryKeywords/CategoryKeywords';
import {createPhraseMatcher} from './words';

/** An item keyword scores 1, so one item alone suggests nothing. */
const MIN_SCORE = 2;
const BUSINESS_SCORE = 4;

export interface CategorySuggestion {
  id: string;
  reason: 'history' | 'bill' | 'keywords';
}

interface CategoryEvidence {
  printedMerchant: string | null;
  lines: readonly string[];
  /** The categories of the latest expenses at the merchant, newest first. */
  recentCategoryIds: readonly string[];
  billCategoryId: string | null;
}

function listCategoryKeywords(categoryId: keyof CategoryKeywords, listName: keyof KeywordLists) {
  return CATEGORY_KEYWORD_TABLES.flatMap(table => table[categoryId]?.[listName].split(', ') ?? []);
}

function rankByKeywords({printedMerchant, lines}: CategoryEvidence): string[] {
  const isInMerchant = createPhraseMatcher(printedMerchant ?? '');
  const isInLines = createPhraseMatcher(lines.join(' '));
  return BUILT_IN_CATEGORIES.map(({id}) => {
    const isBusinessMatch = listCategoryKeywords(id, 'businesses').some(isInMerchant);
    const itemCount = listCategoryKeywords(id, 'items').filter(isInLines).length;
    return {id, score: (isBusinessMatch ? BUSINESS_SCORE : 0) + itemCount};
  })
    .filter(({score}) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .map(({id}) => id);
}

/** Ties keep their order. */
function rankByFrequency(ids: readonly string[]): string[] {
  const countOccurrences = (id: string) => ids.filter(other => other === id).length;
  return [...new Set(ids)].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first),
  );
}

/** Never suggests Other, or a category that is archived or absent from `categories`. */
export function suggestCategory(
  evidence: CategoryEvidence,
  categories: readonly Pick<Category, 'id' | 'archived'>[],
): CategorySuggestion | null {
  const availableIds = categories
    .filter(({id, archived}) => id !== OTHER_CATEGORY_ID && !archived)
    .map(({id}) => id);

  function findSuggestion(rankedIds: readonly string[], reason: CategorySuggestion['reason']) {
    const id = rankedIds.find(rankedId => availableIds.includes(rankedId));
    return id ? {id, reason} : null;
  }

  return (
    findSuggestion(rankByFrequency(evidence.recentCategoryIds), 'history') ??
    findSuggestion(evidence.billCategoryId ? [evidence.billCategoryId] : [], 'bill') ??
    findSuggestion(rankByKeywords(evidence), 'keywords')
  );
}
