import {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@services/native/notificationPermission';
import {Platform} from 'react-native';

import {notifeeNativeModule} from './fakeNotifeeHost';

jest.mock('react-native', () => require('./fakeNotifeeHost').fakeReactNative);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function mockAuthorizationStatus(statusName) {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};
  notifeeNativeModule.getNotificationSettings.mockResolvedValue(settings);
  notifeeNativeModule.requestPermission.mockResolvedValue(settings);
}

beforeEach(async () => {
  Object.assign(Platform, {OS: 'android', Version: 33});
  await AsyncStorage.clear();
});

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps %s to %s on iOS', async (statusName, expectedPermission) => {
  Platform.OS = 'ios';
  mockAuthorizationStatus(statusName);

  expect(await getNotificationPermission()).toBe(expectedPermission);
});

it('returns undetermined on Android 13 before the first request', async () => {
  mockAuthorizationStatus('DENIED');

  expect(await getNotificationPermission()).toBe('undetermined');
});

it('returns denied on Android 13 after a refused request', async () => {
  mockAuthorizationStatus('DENIED');

  await requestNotificationPermission();

  expect(await getNotificationPermission()).toBe('denied');
});

it('returns denied on Android 12, which has no prompt', async () => {
  Platform.Version = 32;
  mockAuthorizationStatus('DENIED');

  expect(await getNotificationPermission()).toBe('denied');
});

it('returns granted when the user accepts the request', async () => {
  mockAuthorizationStatus('AUTHORIZED');

  expect(await requestNotificationPermission()).toBe('granted');
});
