import {createRepository} from '@db/repository';
import {Linking, Platform} from 'react-native';
import {v4 as generateUuid} from 'uuid';

import type {Services} from '../Services';
import {AndroidDateTimeDialog} from './AndroidDateTimeDialog';
import {getDeviceLocale} from './getDeviceLocale';
import {IosDateTimeSheet} from './IosDateTimeSheet';
import {nativeAuthenticator} from './nativeAuthenticator';
import {nativeFileStorage} from './nativeFileStorage';
import {nativeFileTransfer} from './nativeFileTransfer';
import {nativeImagePicker} from './nativeImagePicker';
import {createNativeReminderScheduler} from './nativeReminderScheduler';
import {createNativeSettingsStorage} from './nativeSettingsStorage';
import {openNativeSqlDriver} from './nativeSqlDriver';
import {createNativeTextRecognizer} from './nativeTextRecognizer';

export function createNativeServices(): Services {
  return {
    repository: createRepository(openNativeSqlDriver),
    settingsStorage: createNativeSettingsStorage(),
    textRecognizer: createNativeTextRecognizer(),
    imagePicker: nativeImagePicker,
    fileStorage: nativeFileStorage,
    fileTransfer: nativeFileTransfer,
    reminderScheduler: createNativeReminderScheduler(),
    authenticator: nativeAuthenticator,
    clock: {now: () => new Date()},
    generateId: () => generateUuid(),
    getDeviceLocale,
    openSystemSettings: () => Linking.openSettings(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimeSheet : AndroidDateTimeDialog,
  };
}
