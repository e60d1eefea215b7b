import {randomUUID} from 'node:crypto';
import path from 'node:path';

import {createRepository} from '@db/repository';
import type {Services} from '@services/Services';
import {createSettingsStorage} from '@services/SettingsStorage';

import {createMemoryKeyValueStore} from '../standIns/memoryKeyValueStore';
import {createNodeFileStorage} from './nodeFileStorage';
import {createNodeFileTransfer, type NodeFileTransfer} from './nodeFileTransfer';
import {openNodeSqlDriver} from './nodeSqlDriver';

export interface NodeServices extends Services {
  fileTransfer: NodeFileTransfer;
}

/**
 * Returns Services for command-line tools and benchmarks, with an open database file and real
 * files in `dataDirectory`. Settings stay in memory. There is no camera, notification or passcode.
 */
export async function createNodeServices(dataDirectory: string): Promise<NodeServices> {
  const services: NodeServices = {
    fileStorage: await createNodeFileStorage(dataDirectory),
    fileTransfer: createNodeFileTransfer(path.join(dataDirectory, 'exports')),
    repository: createRepository(() =>
      openNodeSqlDriver(path.join(dataDirectory, 'spentiment.sqlite')),
    ),
    settingsStorage: createSettingsStorage(createMemoryKeyValueStore()),
    textRecognizer: {recognize: async () => ({lines: [], confidence: 0})},
    imagePicker: {
      capturePhoto: async () => ({status: 'cameraUnavailable'}),
      pickPhoto: async () => ({status: 'cancelled'}),
    },
    reminderScheduler: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      replaceReminders: async () => {},
      subscribeToPresses: () => () => {},
    },
    authenticator: {
      authenticate: async () => 'unavailable',
      setAppSwitcherProtection: async () => {},
    },
    clock: {now: () => new Date()},
    generateId: randomUUID,
    getDeviceLocale: () => ({
      languageTag: 'en-US',
      currencyCode: 'USD',
      firstWeekdayIndex: 0,
      uses24HourClock: true,
    }),
    openSystemSettings: async () => {},
    DateTimePicker: () => null,
  };
  await services.repository.open();
  return services;
}
