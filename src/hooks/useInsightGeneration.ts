import {useGenerateInsightsQuery} from '@store/endpoints/insightEndpoints';

import {useToday} from './useDeviceState';

/** Updates the inbox at launch, when the date changes, and after each save has returned. */
export function useInsightGeneration(): void {
  useGenerateInsightsQuery(useToday());
}
