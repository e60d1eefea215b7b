import type {ScreenMap} from '../types';

export type SettingsRouteParams = {
  Settings: undefined;
  DataSync: undefined;
  ExchangeRates: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRouteParams> = {};
