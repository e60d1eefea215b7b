import type {CalendarMonth} from '@domain/types';
import {HouseholdScreen} from '@screens/HouseholdScreen';
import {HouseholdSelectionScreen} from '@screens/HouseholdSelectionScreen';
import {ShareSummaryScreen} from '@screens/ShareSummaryScreen';

import type {ScreenMap} from '../types';

export type HouseholdRouteParams = {
  Household: undefined;
  HouseholdSelection: {month: CalendarMonth};
  ShareSummary: {month: CalendarMonth};
};

export const HOUSEHOLD_SCREENS: ScreenMap<HouseholdRouteParams> = {
  Household: HouseholdScreen,
  HouseholdSelection: HouseholdSelectionScreen,
  ShareSummary: ShareSummaryScreen,
};
