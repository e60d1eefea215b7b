import {createConnection} from '@db/connection';
import {applyMigrations} from '@db/migrations';

import {openNodeSqlDriver} from '../../dev/node/nodeSqlDriver';
import {createTestServices} from '../support/createTestServices';

async function openConnection() {
  const connection = createConnection(openNodeSqlDriver);
  await connection.open();
  return connection;
}

function createFirstTable(executor) {
  return executor.execute('CREATE TABLE first (id TEXT)');
}

async function createSecondTableAndReject(executor) {
  await executor.execute('CREATE TABLE second (id TEXT)');
  throw new Error('interrupted');
}

describe('applyMigrations', () => {
  it('rolls back a rejected migration together with its version', async () => {
    const connection = await openConnection();

    await expect(
      applyMigrations(connection, [createFirstTable, createSecondTableAndReject]),
    ).rejects.toThrow('interrupted');

    expect(await connection.selectAll('SELECT name FROM sqlite_schema')).toEqual([{name: 'first'}]);
    expect(await connection.selectFirst('PRAGMA user_version')).toEqual({user_version: 1});
  });

  it('skips a migration that has been applied', async () => {
    const connection = await openConnection();
    const migration = jest.fn(createFirstTable);

    await applyMigrations(connection, [migration]);
    await applyMigrations(connection, [migration]);

    expect(migration).toHaveBeenCalledTimes(1);
  });

  it('rejects a database from a later release', async () => {
    const connection = await openConnection();
    await connection.execute('PRAGMA user_version = 2');

    await expect(applyMigrations(connection, [createFirstTable])).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
  });
});

describe('repository', () => {
  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const {repository} = await createTestServices();

    await Promise.allSettled([
      repository.runTransaction(async queries => {
        await queries.metadata.saveValue('journalId', 'rolled back');
        throw new Error('interrupted');
      }),
      repository.metadata.saveValue('lastBackupAt', 'committed'),
    ]);

    expect(await repository.metadata.findValue('journalId')).toBeNull();
    expect(await repository.metadata.findValue('lastBackupAt')).toBe('committed');
  });

  it('creates the five built-in kinds with fixed ids', async () => {
    const {repository} = await createTestServices();

    const kinds = await repository.spendingKinds.listAll();

    expect(kinds.map(kind => kind.id)).toEqual(['need', 'want', 'treat', 'impulse', 'gift']);
  });

  it('gives a built-in category the epoch as updatedAt', async () => {
    const {repository} = await createTestServices();

    expect(await repository.categories.getById('other')).toMatchObject({
      updatedAt: '1970-01-01T00:00:00.000Z',
      syncState: 'clean',
    });
  });
});
