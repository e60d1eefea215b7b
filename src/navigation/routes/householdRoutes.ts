import type {ScreenMap} from '../types';

export type HouseholdRouteParams = {
  Household: undefined;
};

export const HOUSEHOLD_SCREENS: ScreenMap<HouseholdRouteParams> = {};
