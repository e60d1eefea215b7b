import {AboutScreen} from '@screens/AboutScreen';
import {CategoryEditorScreen} from '@screens/CategoryEditorScreen';
import {CategoryListScreen} from '@screens/CategoryListScreen';
import {DataSyncScreen} from '@screens/DataSyncScreen';
import {DeleteDataScreen} from '@screens/DeleteDataScreen';
import {ExchangeRatesScreen} from '@screens/ExchangeRatesScreen';
import {HomeCurrencyScreen} from '@screens/HomeCurrencyScreen';
import {PayWithSourcesScreen} from '@screens/PayWithSourcesScreen';
import {PrivacyPolicyScreen} from '@screens/PrivacyPolicyScreen';
import {RepairScreen} from '@screens/RepairScreen';
import {SettingsScreen} from '@screens/SettingsScreen';
import {SpendingKindsScreen} from '@screens/SpendingKindsScreen';

import type {ScreenMap} from '../types';

export type SettingsRouteParams = {
  About: undefined;
  Categories: undefined;
  CategoryEditor: {categoryId: string} | undefined;
  DataSync: undefined;
  DeleteData: undefined;
  ExchangeRates: undefined;
  HomeCurrency: undefined;
  PayWithSources: undefined;
  PrivacyPolicy: undefined;
  Repair: undefined;
  Settings: undefined;
  SpendingKinds: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRouteParams> = {
  About: AboutScreen,
  Categories: CategoryListScreen,
  CategoryEditor: CategoryEditorScreen,
  DataSync: DataSyncScreen,
  DeleteData: DeleteDataScreen,
  ExchangeRates: ExchangeRatesScreen,
  HomeCurrency: HomeCurrencyScreen,
  PayWithSources: PayWithSourcesScreen,
  PrivacyPolicy: PrivacyPolicyScreen,
  Repair: RepairScreen,
  Settings: SettingsScreen,
  SpendingKinds: SpendingKindsScreen,
};
