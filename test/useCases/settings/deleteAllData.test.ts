import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createRepository} from '@db/repository';
import {INITIAL_SETTINGS} from '@domain/settings';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {removeCategory} from '@useCases/labels/removeLabels';
import {removeRate} from '@useCases/rates/editRates';
import {deleteAllData} from '@useCases/settings/deleteAllData';
import {loadSettings, updateSettings} from '@useCases/settings/settings';

import {openNodeSqlDriver} from '../../../dev/node/nodeSqlDriver';
import {seedScenario} from '../../../dev/scenarios';
import {addExpense, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {reloadExpense} from '../../support/settingsBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Returns the schema and the rows of every table. */
async function dumpDatabase({database: {driver}}) {
  const schema = await driver.execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  const tables = schema.filter(({type}) => type === 'table');
  const rows = await Promise.all(tables.map(({name}) => driver.execute(`SELECT * FROM ${name}`)));
  return {schema, rows};
}

it('leaves the database of a new installation, with built-in rows and no tombstones', async () => {
  await seedScenario(services, 'sample');
  await removeCategory(services, {categoryId: 'coffee', replacementId: 'other'});
  await removeRate(services, 'JPY');

  await deleteAllData(services);

  expect(await dumpDatabase(services)).toEqual(await dumpDatabase(await createTestServices()));
});

it('deletes the photos and the temporary files', async () => {
  const {fileStorage} = services;
  await fileStorage.storePhoto('file:///picked/photo.jpg', 'receipt.jpg');
  await fileStorage.createTemporaryFile('backup.json');

  await deleteAllData(services);

  expect([...fileStorage.photos, ...fileStorage.temporaryFiles]).toEqual([]);
});

it('resets every setting', async () => {
  await updateSettings(services, {homeCurrency: 'EUR', theme: 'dark', isAppLockEnabled: true});

  await deleteAllData(services);

  expect(await loadSettings(services)).toEqual(INITIAL_SETTINGS);
});

it('keeps the journal when a database write is rejected', async () => {
  const expense = await addExpense(services);
  services.database.rejectWrites(20);

  await expect(deleteAllData(services)).rejects.toThrow();

  expect(await reloadExpense(services, expense)).toEqual(expense);
});

it('does not start onboarding while a file remains', async () => {
  jest.spyOn(services.fileStorage, 'deleteTemporaryFiles').mockRejectedValue(new Error('EIO'));

  await expect(deleteAllData(services)).rejects.toThrow();

  expect(await loadSettings(services)).toMatchObject({onboardingDone: true});
});

describe('with a database on disk', () => {
  let directory;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'spentiment-'));
    services.repository = createRepository(() =>
      openNodeSqlDriver(path.join(directory, 'journal.db')),
    );
    await services.repository.open();
  });

  afterEach(async () => {
    await services.repository.close();
    rmSync(directory, {recursive: true});
  });

  it('leaves no journal text in the database file or its write-ahead log', async () => {
    await saveJournalText(services, {date: TEST_DATE, text: 'a private thought'});

    await deleteAllData(services);

    const matchingFileNames = readdirSync(directory).filter(fileName =>
      readFileSync(path.join(directory, fileName)).includes('a private thought'),
    );
    expect(matchingFileNames).toEqual([]);
  });
});
