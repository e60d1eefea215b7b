import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {BillsScreen} from '@screens/BillsScreen';
import {InsightsScreen} from '@screens/InsightsScreen';
import {JournalScreen} from '@screens/JournalScreen';
import {TodayScreen} from '@screens/TodayScreen';

import {TabBar} from './TabBar';
import type {TabRouteParams} from './types';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Bills" component={BillsScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
}
