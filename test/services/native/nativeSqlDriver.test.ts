import {createRepository} from '@db/repository';
import {mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {openNativeSqlDriver} from '@services/native/nativeSqlDriver';
import Database from 'better-sqlite3';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

let database;

async function executeLikeOpSqlite(sql, parameters = []) {
  const statement = database.prepare(sql);
  return statement.reader
    ? {rows: statement.all(parameters), rowsAffected: 0}
    : {rows: [], rowsAffected: statement.run(parameters).changes};
}

beforeEach(() => {
  jest.clearAllMocks();
  database = new Database(':memory:');
  open.mockReturnValue({execute: executeLikeOpSqlite, closeAsync: async () => database.close()});
});

it('opens the database in a directory that is excluded from iCloud backups', async () => {
  await openNativeSqlDriver();

  expect(mkdir).toHaveBeenCalledWith('/files/data', {NSURLIsExcludedFromBackupKey: true});
  expect(open).toHaveBeenCalledWith({name: 'spentiment.sqlite', location: '/files/data'});
});

it('binds parameters and returns the rows', async () => {
  const driver = await openNativeSqlDriver();

  const rows = await driver.execute('SELECT ? AS name, ? AS note', ['Café', null]);

  expect(rows).toEqual([{name: 'Café', note: null}]);
});

it('runs the migrations of the repository', async () => {
  await createRepository(openNativeSqlDriver).open();

  expect(database.pragma('user_version', {simple: true})).toBeGreaterThan(0);
});

it('closes the connection', async () => {
  const driver = await openNativeSqlDriver();

  await driver.close();

  expect(database.open).toBe(false);
});
