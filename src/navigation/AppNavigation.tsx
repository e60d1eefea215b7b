import {ConfirmationProvider} from '@components/organisms/Dialog';
import {OverlayHost, OverlayProvider} from '@components/organisms/Overlay';
import {ToastProvider} from '@components/organisms/Toast';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useTheme} from '@theme/ThemeProvider';

import {BackgroundTasks} from './BackgroundTasks';
import {RootStack} from './RootStack';

export function AppNavigation() {
  const {colors, isDark} = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <ToastProvider>
        <OverlayProvider>
          <ConfirmationProvider>
            <OverlayHost>
              <RootStack />
              <BackgroundTasks />
            </OverlayHost>
          </ConfirmationProvider>
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
