import {ConnectionsScreen} from '@screens/ConnectionsScreen';
import {InsightInboxScreen} from '@screens/InsightInboxScreen';

import type {ScreenMap} from '../types';

export type InsightRouteParams = {
  Connections: undefined;
  InsightInbox: undefined;
};

export const INSIGHT_SCREENS: ScreenMap<InsightRouteParams> = {
  Connections: ConnectionsScreen,
  InsightInbox: InsightInboxScreen,
};
