import type {Services} from '@services/Services';

import {reconvertExpenses} from './rates/reconvertExpenses';

/** Opens and migrates the database, then completes a currency change that was interrupted. */
export async function openJournal({
  repository,
  settingsStorage,
  fileStorage,
}: Services): Promise<void> {
  const {homeCurrency} = await settingsStorage.loadSettings();
  await repository.open();
  await repository.runTransaction(queries => reconvertExpenses(queries, homeCurrency));
  // A file that cannot be deleted must not block the journal. The next launch tries again.
  await fileStorage.deleteTemporaryFiles().catch(() => undefined);
}
