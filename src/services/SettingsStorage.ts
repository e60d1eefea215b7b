import {type Settings, settingsSchema} from '@domain/settings';
import {Mutex} from 'async-mutex';

const STORAGE_KEY = 'spentiment.settings';

/** The part of the async-storage API that settings need. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SettingsStorage {
  loadSettings(): Promise<Settings>;
  /** Stores `changes` over the current settings and returns the result. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

export function createSettingsStorage(keyValueStore: KeyValueStore): SettingsStorage {
  const mutex = new Mutex();
  let cachedSettings: Settings | undefined;

  async function readSettings(): Promise<Settings> {
    cachedSettings ??= settingsSchema.parse(
      JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}'),
    );
    return cachedSettings;
  }

  async function writeSettings(changes: Partial<Settings>): Promise<Settings> {
    const settings = settingsSchema.parse({...(await readSettings()), ...changes});
    await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
    cachedSettings = settings;
    return settings;
  }

  return {
    loadSettings: async () => cachedSettings ?? mutex.runExclusive(readSettings),
    updateSettings: changes => mutex.runExclusive(() => writeSettings(changes)),
  };
}
