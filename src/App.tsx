import {ServicesContext} from '@hooks/useServices';
import {AppErrorBoundary} from '@navigation/AppErrorBoundary';
import {AppNavigation} from '@navigation/AppNavigation';
import {PreferenceProviders} from '@navigation/PreferenceProviders';
import {StartupGate} from '@navigation/StartupGate';
import {AppLockGate} from '@screens/AppLockGate';
import type {Services} from '@services/Services';
import {createAppStore} from '@store/createAppStore';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

interface AppProps {
  services: Services;
  /** Called once there is something to show, so that the entry point can hide its splash screen. */
  onReady?(): void;
}

export function App({services, onReady}: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PreferenceProviders>
                <StartupGate onReady={onReady}>
                  <AppErrorBoundary>
                    <AppLockGate>
                      <AppNavigation />
                    </AppLockGate>
                  </AppErrorBoundary>
                </StartupGate>
              </PreferenceProviders>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
