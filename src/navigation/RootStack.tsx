import {useSettings} from '@hooks/useSettings';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {WelcomeScreen} from '@screens/OnboardingScreens';
import type {ComponentType} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {MainDrawer} from './MainDrawer';
import {BACKUP_SCREENS} from './routes/backupRoutes';
import {BILL_SCREENS} from './routes/billRoutes';
import {CSV_SCREENS} from './routes/csvRoutes';
import {HOUSEHOLD_SCREENS} from './routes/householdRoutes';
import {INSIGHT_SCREENS} from './routes/insightRoutes';
import {JOURNAL_SCREENS} from './routes/journalRoutes';
import {ONBOARDING_SCREENS} from './routes/onboardingRoutes';
import {RECEIPT_SCREENS} from './routes/receiptRoutes';
import {SETTINGS_SCREENS} from './routes/settingsRoutes';

const Stack = createNativeStackNavigator();

/** The screens that open above the first one, covering the tab bar. */
const STACKED_SCREENS = {
  ...BACKUP_SCREENS,
  ...BILL_SCREENS,
  ...CSV_SCREENS,
  ...HOUSEHOLD_SCREENS,
  ...INSIGHT_SCREENS,
  ...JOURNAL_SCREENS,
  ...ONBOARDING_SCREENS,
  ...RECEIPT_SCREENS,
  ...SETTINGS_SCREENS,
};

export function RootStack() {
  const {onboardingDone} = useSettings();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation}}>
      {onboardingDone ? (
        <Stack.Screen name="Main" component={MainDrawer} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* A new key closes these screens when onboarding ends or starts again. */}
      <Stack.Group navigationKey={String(onboardingDone)}>
        {Object.entries(STACKED_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
