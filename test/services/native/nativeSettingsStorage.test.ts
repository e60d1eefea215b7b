import AsyncStorage from '@react-native-async-storage/async-storage';
import {createNativeSettingsStorage} from '@services/native/nativeSettingsStorage';
import {createSettingsStorage} from '@services/SettingsStorage';
import {Appearance} from 'react-native';

jest.mock('react-native', () => ({Appearance: {setColorScheme: jest.fn()}}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  Appearance.setColorScheme.mockClear();
  await createSettingsStorage(AsyncStorage).updateSettings({theme: 'dark'});
});

it('applies the stored theme once', async () => {
  const storage = createNativeSettingsStorage();

  await storage.loadSettings();
  await storage.loadSettings();

  expect(Appearance.setColorScheme.mock.calls).toEqual([['dark']]);
});

it('removes the override when the theme changes to system', async () => {
  const storage = createNativeSettingsStorage();
  await storage.loadSettings();

  await storage.updateSettings({theme: 'system'});

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
