import {SUGGESTION_HISTORY_COUNT, suggestLabelIds} from '@domain/expenses/suggestions';
import type {Services} from '@services/Services';

const COMPLETION_COUNT = 4;

/** Returns completions of the typed `merchant`, and the labels that are usual there. */
export async function loadMerchantSuggestions({repository}: Services, merchant: string) {
  const {merchants} = repository;
  return {
    completions: await merchants.listNamesByPrefix(merchant, COMPLETION_COUNT),
    labelIds: suggestLabelIds(
      await merchants.listRecentLabelIds(merchant, SUGGESTION_HISTORY_COUNT),
    ),
  };
}
