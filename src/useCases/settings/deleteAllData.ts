import {INITIAL_SETTINGS} from '@domain/settings';
import type {Services} from '@services/Services';

/**
 * Returns the app to the state of a new installation. The settings are reset last, because that
 * starts onboarding: after a rejected step the user is still where Retry is offered.
 * `useReminders` then recomputes the reminders from the empty journal, which cancels them.
 */
export async function deleteAllData({
  repository,
  fileStorage,
  settingsStorage,
}: Services): Promise<void> {
  await repository.runTransaction(queries => queries.maintenance.resetDatabase());
  await repository.maintenance.truncateWriteAheadLog();
  for (const fileName of await fileStorage.listPhotoFileNames()) {
    await fileStorage.deletePhoto(fileName);
  }
  await fileStorage.deleteTemporaryFiles();
  await settingsStorage.updateSettings(INITIAL_SETTINGS);
}
