import type {Settings} from '@domain/settings';
import type {Services} from '@services/Services';

export function loadSettings({settingsStorage}: Services): Promise<Settings> {
  return settingsStorage.loadSettings();
}

export function updateSettings(
  {settingsStorage}: Services,
  changes: Partial<Settings>,
): Promise<Settings> {
  return settingsStorage.updateSettings(changes);
}
