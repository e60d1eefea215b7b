import {CurrencyStepScreen, ReminderStepScreen, ThemeStepScreen} from '@screens/OnboardingScreens';

import type {ScreenMap} from '../types';

export type OnboardingRouteParams = {
  CurrencyStep: undefined;
  ThemeStep: undefined;
  ReminderStep: undefined;
};

export const ONBOARDING_SCREENS: ScreenMap<OnboardingRouteParams> = {
  CurrencyStep: CurrencyStepScreen,
  ThemeStep: ThemeStepScreen,
  ReminderStep: ReminderStepScreen,
};
