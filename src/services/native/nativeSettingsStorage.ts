import type {Settings, ThemePreference} from '@domain/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Appearance} from 'react-native';

import {createSettingsStorage, type SettingsStorage} from '../SettingsStorage';

/** Also passes the theme setting to the platform, which draws the keyboard and the date dialog. */
export function createNativeSettingsStorage(): SettingsStorage {
  const storage = createSettingsStorage(AsyncStorage);
  let appliedTheme: ThemePreference = 'system';

  function applyTheme(settings: Settings): Settings {
    if (settings.theme !== appliedTheme) {
      appliedTheme = settings.theme;
      Appearance.setColorScheme(appliedTheme === 'system' ? 'unspecified' : appliedTheme);
    }
    return settings;
  }

  return {
    loadSettings: async () => applyTheme(await storage.loadSettings()),
    updateSettings: async changes => applyTheme(await storage.updateSettings(changes)),
  };
}
