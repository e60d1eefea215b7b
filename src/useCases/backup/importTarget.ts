import type {Queries} from '@db/repository';
import type {ImportSummary} from '@domain/backup/importSummary';
import type {Settings} from '@domain/settings';
import type {ArchiveHeader} from '@fileFormats/archive/archiveFormat';
import type {Services} from '@services/Services';

import {reconvertExpenses} from '../rates/reconvertExpenses';
import {runWrite} from '../writeContext';

export async function classifyTarget(
  {backup, metadata}: Queries,
  {onboardingDone}: Settings,
  {journalId}: ArchiveHeader,
): Promise<ImportSummary['target']> {
  const {expenses, moodEntries, journalEntries, bills} = await backup.countRows();
  // Rows that exist during onboarding are from a restore that ended before it stored the settings.
  if (expenses + moodEntries + journalEntries + bills === 0 || !onboardingDone) {
    return 'emptyJournal';
  }
  return journalId === (await metadata.findValue('journalId')) ? 'sameJournal' : 'otherJournal';
}

/** Gives an empty journal the `journalId` and the timestamps in the header of the archive. */
export async function restoreMetadata(
  {metadata}: Queries,
  {journalId, createdAt, lastRateRefreshAt}: ArchiveHeader,
): Promise<void> {
  await metadata.saveValue('journalId', journalId);
  await metadata.saveValue('lastBackupAt', createdAt);
  if (lastRateRefreshAt !== null) {
    await metadata.saveValue('lastRateRefreshAt', lastRateRefreshAt);
  }
}

/**
 * Stores the settings of a committed restore. When that is rejected, it converts the expenses to
 * the home currency that is still set, and returns false.
 */
export async function restoreSettings(services: Services, settings: Settings): Promise<boolean> {
  try {
    const localSettings = await services.settingsStorage.loadSettings();
    await services.settingsStorage.updateSettings({
      ...settings,
      // A restore never turns off a lock that the user has just set up for it.
      isAppLockEnabled: settings.isAppLockEnabled || localSettings.isAppLockEnabled,
      onboardingDone: true,
    });
    return true;
  } catch {
    // The conversion also runs at every launch, so a second rejection must not fail the restore.
    await Promise.allSettled([
      runWrite(services, ({queries, homeCurrency}) => reconvertExpenses(queries, homeCurrency)),
    ]);
    return false;
  }
}
