import {readFileSync} from 'node:fs';

import {loadBackupStatus} from '@useCases/backup/loadBackupStatus';
import {changeHomeCurrency} from '@useCases/settings/changeHomeCurrency';

import {seedScenario} from '../../../dev/scenarios';
import {seedLargeJournal} from '../../../dev/scenarios/largeJournal';
import {
  cloneJournal,
  createJournal,
  exportArchive,
  hashPhotos,
  importArchive,
  previewArchive,
  readStoredState,
  restoreArchive,
  storeReceipt,
  writeText,
} from '../../support/backupBuilders';
import {addExpense, setCachedRate} from '../../support/builders';
import {seedEveryTable} from '../../support/seedEveryTable';

let source;
let target;

beforeEach(async () => {
  source = await createJournal();
  target = await createJournal();
});

describe('a restore into an empty journal', () => {
  it.each([
    ['rows in every table', seedEveryTable],
    ['long names and the largest amounts', services => seedScenario(services, 'extreme')],
    [
      'several records of one table',
      services => seedLargeJournal(services, {expenseCount: 1200, yearCount: 1}),
    ],
    ['a text longer than a record', services => writeText(services, 'я'.repeat(300_000))],
  ])('reproduces a journal with %s', async (_name, seedJournal) => {
    await seedJournal(source);

    await importArchive(target, await exportArchive(source));

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  it('fills every table from the fixture of format version 1', async () => {
    const {repository} = await restoreArchive(
      readFileSync(require.resolve('../../fixtures/archive-v1.json')),
    );

    expect(Object.values(await repository.backup.countRows())).not.toContain(0);
  });

  it('ends onboarding', async () => {
    const newInstallation = await createJournal({settings: {onboardingDone: false}});

    await importArchive(newInstallation, await exportArchive(source));

    expect(await newInstallation.settingsStorage.loadSettings()).toMatchObject({
      onboardingDone: true,
    });
  });

  it('leaves the app lock on', async () => {
    await target.settingsStorage.updateSettings({isAppLockEnabled: true});

    await importArchive(target, await exportArchive(source));

    expect(await target.settingsStorage.loadSettings()).toMatchObject({isAppLockEnabled: true});
  });

  it('keeps the rows, in the current home currency, when the settings cannot be stored', async () => {
    await source.settingsStorage.updateSettings({homeCurrency: 'EUR'});
    const {id} = await addExpense(source, {amount: '10.00', currency: 'USD'});
    jest.spyOn(target.settingsStorage, 'updateSettings').mockRejectedValue(new Error('ENOSPC'));

    const {hasSettingsError} = await importArchive(target, await exportArchive(source));

    expect(hasSettingsError).toBe(true);
    expect(await target.repository.expenses.getById(id)).toMatchObject({
      homeAmount: '10.00',
      homeCurrency: 'USD',
    });
  });

  it('applies the settings when it is repeated during onboarding', async () => {
    await seedEveryTable(source);
    const archive = await exportArchive(source);
    await target.settingsStorage.updateSettings({onboardingDone: false});
    jest.spyOn(target.settingsStorage, 'updateSettings').mockRejectedValueOnce(new Error('ENOSPC'));
    await importArchive(target, archive);

    await importArchive(target, archive);

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });
});

describe('an import into a journal with records', () => {
  beforeEach(() => addExpense(target));

  it('keeps the settings', async () => {
    await source.settingsStorage.updateSettings({homeCurrency: 'EUR', theme: 'dark'});

    await importArchive(target, await exportArchive(source));

    expect(await target.settingsStorage.loadSettings()).toMatchObject({
      homeCurrency: 'USD',
      theme: 'system',
    });
  });

  it('converts the imported expenses at their own rates', async () => {
    await source.settingsStorage.updateSettings({homeCurrency: 'EUR'});
    await setCachedRate(source, 'EUR', '0.9');
    const {id} = await addExpense(source, {amount: '9.00', currency: 'EUR'});
    await setCachedRate(target, 'EUR', '0.8');

    await importArchive(target, await exportArchive(source));

    expect(await target.repository.expenses.getById(id)).toMatchObject({
      homeAmount: '10.00',
      homeCurrency: 'USD',
    });
  });

  it('counts no update for a change of the home currency', async () => {
    const archive = await exportArchive(target);
    await changeHomeCurrency(target, {homeCurrency: 'EUR'});

    const {countsByTable} = await previewArchive(target, archive);

    expect(countsByTable.expenses.updated).toBe(0);
  });

  it('counts the merged rows as pending changes', async () => {
    await addExpense(source);

    await importArchive(target, await exportArchive(source));

    expect(await loadBackupStatus(target)).toMatchObject({
      pendingChangeCount: 2,
    });
  });
});

describe('photos', () => {
  let receipt;

  beforeEach(async () => {
    receipt = await storeReceipt(source);
    await addExpense(source, {receipt});
  });

  it('replace a partial file that an interrupted import left', async () => {
    await target.fileStorage.writePhotoBase64(receipt.imageUri, '/w==');

    await importArchive(target, await exportArchive(source));

    expect(await hashPhotos(target)).toEqual(await hashPhotos(source));
  });

  it('are restored for a receipt whose file is missing', async () => {
    const clone = await cloneJournal(source);
    clone.fileStorage.photos.clear();

    await importArchive(clone, await exportArchive(source));

    expect(await hashPhotos(clone)).toEqual(await hashPhotos(source));
  });

  it('never overwrite the photo of an existing receipt', async () => {
    const archive = await exportArchive(source);
    const writePhotoBase64 = jest.spyOn(source.fileStorage, 'writePhotoBase64');

    await importArchive(source, archive);

    expect(writePhotoBase64).not.toHaveBeenCalled();
  });
});
