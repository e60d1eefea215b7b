import notifee, {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import type {NotificationPermission} from '../ReminderScheduler';

const ANDROID_13_API_LEVEL = 33;
const HAS_REQUESTED_KEY = 'spentiment.hasRequestedNotificationPermission';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** Android 13 added the permission prompt, and reports DENIED before it has been shown. */
async function isAndroidPromptPending(): Promise<boolean> {
  const hasPrompt = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return hasPrompt && (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null;
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED && (await isAndroidPromptPending())) {
    return 'undetermined';
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return PERMISSION_BY_STATUS[authorizationStatus];
}
