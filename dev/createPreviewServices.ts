import {createRepository} from '@db/repository';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '@services/Services';
import {createSettingsStorage} from '@services/SettingsStorage';

import {seedScenario} from './scenarios';
import {createBrowserAuthenticator} from './standIns/browserAuthenticator';
import {BrowserDateTimePicker} from './standIns/BrowserDateTimePicker';
import {createBrowserFileStorage} from './standIns/browserFileStorage';
import {createBrowserFileTransfer} from './standIns/browserFileTransfer';
import {createBrowserImagePicker} from './standIns/browserImagePicker';
import {getBrowserLocale} from './standIns/browserLocale';
import {createBrowserReminderScheduler} from './standIns/browserReminderScheduler';
import {createMemoryKeyValueStore} from './standIns/memoryKeyValueStore';
import {createPreviewTextRecognizer} from './standIns/previewTextRecognizer';
import {injectUrlFaults} from './standIns/sqlFaults';
import {openWasmSqlDriver} from './standIns/wasmSqlDriver';
import {getUrlParameter} from './urlParameters';

/** Runs at normal speed from `?now=`, or from the real time. */
function createPreviewClock(): Services['clock'] {
  const startTime = getUrlParameter('now');
  const offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  return {now: () => new Date(Date.now() + offsetMs)};
}

/** A `?scenario=` lives in memory. Without one, the data persists in the browser. */
export async function createPreviewServices(): Promise<Services> {
  const scenarioName = getUrlParameter('scenario');
  const isPersistent = scenarioName === null;
  const driver = await openWasmSqlDriver({isPersistent});
  const fileStorage = await createBrowserFileStorage({isPersistent});
  const services: Services = {
    repository: createRepository(async () => driver),
    settingsStorage: createSettingsStorage(
      isPersistent ? AsyncStorage : createMemoryKeyValueStore(),
    ),
    textRecognizer: createPreviewTextRecognizer(),
    imagePicker: createBrowserImagePicker(),
    fileStorage,
    fileTransfer: createBrowserFileTransfer(fileStorage),
    reminderScheduler: createBrowserReminderScheduler(),
    authenticator: createBrowserAuthenticator(),
    clock: createPreviewClock(),
    generateId: () => crypto.randomUUID(),
    getDeviceLocale: getBrowserLocale,
    openSystemSettings: async () => console.info('A phone opens its system settings here.'),
    DateTimePicker: BrowserDateTimePicker,
  };
  if (scenarioName) {
    await seedScenario(services, scenarioName);
  }
  return {...services, repository: createRepository(async () => injectUrlFaults(driver))};
}
