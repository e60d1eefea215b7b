import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {BackupRouteParams} from './routes/backupRoutes';
import type {BillRouteParams} from './routes/billRoutes';
import type {CsvRouteParams} from './routes/csvRoutes';
import type {HouseholdRouteParams} from './routes/householdRoutes';
import type {InsightRouteParams} from './routes/insightRoutes';
import type {JournalRouteParams} from './routes/journalRoutes';
import type {OnboardingRouteParams} from './routes/onboardingRoutes';
import type {ReceiptRouteParams} from './routes/receiptRoutes';
import type {SettingsRouteParams} from './routes/settingsRoutes';

export type TabRouteParams = {
  Today: undefined;
  Journal: undefined;
  Bills: undefined;
  Insights: undefined;
};

export type DrawerRouteParams = {Tabs: NavigatorScreenParams<TabRouteParams>};

type RootRouteParams = {
  Welcome: undefined;
  Main: NavigatorScreenParams<DrawerRouteParams> | undefined;
} & BackupRouteParams &
  BillRouteParams &
  CsvRouteParams &
  HouseholdRouteParams &
  InsightRouteParams &
  JournalRouteParams &
  OnboardingRouteParams &
  ReceiptRouteParams &
  SettingsRouteParams;

type RootRouteName = keyof RootRouteParams;

export type RootScreenProps<Name extends RootRouteName> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;

/** The screen of each route in `RouteParams`. */
export type ScreenMap<RouteParams> = {
  [Name in keyof RouteParams & RootRouteName]: ComponentType<RootScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
