import {createRepository} from '@db/repository';
import {createSettingsStorage} from '@services/SettingsStorage';

import {createMemoryFileStorage} from '../../dev/standIns/memoryFileStorage';
import {createMemoryKeyValueStore} from '../../dev/standIns/memoryKeyValueStore';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeDatabase} from '../fakes/fakeDatabase';
import {createFakeFileTransfer} from '../fakes/fakeFileTransfer';
import {createFakeReminderScheduler} from '../fakes/fakeReminderScheduler';
import {generateTestId, TEST_DATE} from './builders';

/** Returns onboarded Services on an open, empty database, and that `database` for fault injection. */
export async function createTestServices({
  today = TEST_DATE,
  settings = {},
  deviceLocale = {},
} = {}) {
  const database = await createFakeDatabase();
  const fileStorage = {
    ...createMemoryFileStorage(async sourceUri => new Blob([sourceUri])),
    getPhotoUri: fileName => `file:///photos/${fileName}`,
  };
  const pickPhoto = async () => ({status: 'picked', uri: 'file:///picked/photo.jpg'});
  const services = {
    database,
    repository: createRepository(async () => database.driver),
    settingsStorage: createSettingsStorage(createMemoryKeyValueStore()),
    textRecognizer: {recognize: jest.fn(async () => ({lines: [], confidence: 0}))},
    imagePicker: {capturePhoto: jest.fn(pickPhoto), pickPhoto: jest.fn(pickPhoto)},
    fileStorage,
    fileTransfer: createFakeFileTransfer(fileStorage),
    reminderScheduler: createFakeReminderScheduler(),
    authenticator: {
      authenticate: jest.fn(async () => 'success'),
      setAppSwitcherProtection: jest.fn(async () => {}),
    },
    clock: createFakeClock(`${today}T13:05`),
    generateId: generateTestId,
    getDeviceLocale: () => ({
      languageTag: 'en-US',
      currencyCode: 'USD',
      firstWeekdayIndex: 0,
      uses24HourClock: true,
      ...deviceLocale,
    }),
    openSystemSettings: jest.fn(async () => {}),
    DateTimePicker: jest.fn(() => null),
  };
  await services.repository.open();
  await services.settingsStorage.updateSettings({onboardingDone: true, ...settings});
  return services;
}
