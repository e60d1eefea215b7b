import type {ReportProgress} from '@domain/progress';
import type {CurrencyCode} from '@domain/types';
import type {Services} from '@services/Services';

import {reconvertExpenses} from '../rates/reconvertExpenses';

interface HomeCurrencyChange {
  homeCurrency: CurrencyCode;
  reportProgress?: ReportProgress;
}

/**
 * Reconverts every expense and stores the setting, or does neither. The setting is outside the
 * database, so it is written last before the commit, and reverted when the commit is rejected.
 */
export async function changeHomeCurrency(
  {repository, settingsStorage}: Services,
  {homeCurrency, reportProgress}: HomeCurrencyChange,
): Promise<void> {
  const {homeCurrency: previousCurrency} = await settingsStorage.loadSettings();
  let isSettingStored = false;
  try {
    await repository.runTransaction(async queries => {
      await reconvertExpenses(queries, homeCurrency, reportProgress);
      await settingsStorage.updateSettings({homeCurrency});
      isSettingStored = true;
    });
  } catch (error) {
    if (isSettingStored) {
      await settingsStorage.updateSettings({homeCurrency: previousCurrency});
    }
    throw error;
  }
}
