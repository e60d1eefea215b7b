import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';

import {readStoredState} from '../support/backupBuilders';
import {addExpense, TEST_DATE} from '../support/builders';
import {createTestServices} from '../support/createTestServices';
import {exportText} from '../support/csvBuilders';
import {exportSummaryText, saveSelection} from '../support/householdBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await addExpense(services, {categoryId: 'groceries'});
  await saveSelection(services);
});

it.each([
  ['CSV export', exportText],
  ['household summary', exportSummaryText],
])('exports no partial %s', async (_name, exportFile) => {
  services.fileStorage.appendBase64 = () => Promise.reject(new Error('ENOSPC'));
  const initialState = await readStoredState(services);

  await expect(exportFile(services)).rejects.toThrow('ENOSPC');

  expect(services.fileTransfer.exportedFiles).toEqual([]);
  expect(await readStoredState(services)).toEqual(initialState);
});

describe('when the database cannot grow', () => {
  const longEntry = {date: TEST_DATE, text: 'a'.repeat(10_000)};

  beforeEach(() => services.database.driver.execute('PRAGMA max_page_count = 1'));

  it('rejects a save and changes nothing', async () => {
    const initialState = await readStoredState(services);

    await expect(saveJournalText(services, longEntry)).rejects.toMatchObject({code: 'SQLITE_FULL'});

    expect(await readStoredState(services)).toEqual(initialState);
  });

  it('accepts the same save once there is space', async () => {
    await Promise.allSettled([saveJournalText(services, longEntry)]);
    await services.database.driver.execute('PRAGMA max_page_count = 100000');

    await saveJournalText(services, longEntry);

    expect(await loadJournalDay(services, TEST_DATE)).toMatchObject(longEntry);
  });
});
