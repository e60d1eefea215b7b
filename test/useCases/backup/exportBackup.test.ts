import {ARCHIVED_TABLE_NAMES} from '@domain/backup/archivedTables';
import {loadBackupStatus} from '@useCases/backup/loadBackupStatus';
import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {deleteJournalEntry} from '@useCases/journal/editJournalEntry';

import {
  createJournal,
  editExpense,
  exportArchive,
  listTableNames,
  readStoredState,
  startExport,
  storeReceipt,
  writeText,
} from '../../support/backupBuilders';
import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {seedEveryTable} from '../../support/seedEveryTable';

/** Triggers rebuild `dailyTotals`. The archive's header holds the values of `metadata`. */
const UNARCHIVED_TABLE_NAMES = ['dailyTotals', 'metadata'];

let services;

beforeEach(async () => {
  services = await createJournal();
});

describe('the file', () => {
  it('covers every table of the schema', async () => {
    const expectedNames = [...ARCHIVED_TABLE_NAMES, ...UNARCHIVED_TABLE_NAMES];

    expect((await listTableNames(services)).sort()).toEqual(expectedNames.sort());
  });

  it('is a JSON array with one record on each line', async () => {
    await seedEveryTable(services);

    const archive = await exportArchive(services);

    expect(archive.match(/^\{.*\},?$/gm)).toHaveLength(JSON.parse(archive).length);
  });

  it('holds only ASCII characters', async () => {
    await writeText(services, 'é 🙂');

    expect(await exportArchive(services)).toContain('"text":"\\u00e9 \\ud83d\\ude42"');
  });

  it('is named after the local date and time', async () => {
    await startExport(services);

    expect(services.fileTransfer.exportedFiles[0].name).toBe(
      'spentiment-backup-2027-01-21-1305.json',
    );
  });

  it('holds no content of a deleted row', async () => {
    await writeText(services, 'A secret');
    await exportArchive(services);
    await deleteJournalEntry(services, '2027-01-21');

    expect(await exportArchive(services)).not.toContain('secret');
  });

  it('is written although the photo of a receipt is missing', async () => {
    await addExpense(services, {receipt: await storeReceipt(services)});
    services.fileStorage.photos.clear();

    const records = JSON.parse(await exportArchive(services));

    expect(records.at(-1).counts).toMatchObject({receipts: 1, photos: 0});
  });
});

describe('pending changes', () => {
  it('are none in a new journal', async () => {
    expect(await loadBackupStatus(services)).toEqual({
      lastBackupAt: null,
      pendingChangeCount: 0,
      oldestPendingAt: null,
    });
  });

  it('count edits and deletions, and date from the oldest', async () => {
    const firstExpense = await addExpense(services);
    await deleteExpense(services, (await addExpense(services)).id);

    expect(await loadBackupStatus(services)).toMatchObject({
      pendingChangeCount: 2,
      oldestPendingAt: firstExpense.updatedAt,
    });
  });

  it('are counted without a table scan', async () => {
    await services.repository.backup.countPendingChanges();
    const {sql, parameters} = services.database.statements.at(-1);

    const plan = await services.database.driver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(plan.filter(({detail}) => /^(SCAN|SEARCH) \w+$/.test(detail))).toEqual([]);
  });

  it.each(['shareFile', 'saveFile'])('are none after %s completes', async method => {
    const fixedClockServices = await createTestServices();
    await seedEveryTable(fixedClockServices);

    await startExport(fixedClockServices, {method});

    expect(await loadBackupStatus(fixedClockServices)).toEqual({
      lastBackupAt: fixedClockServices.clock.now().toISOString(),
      pendingChangeCount: 0,
      oldestPendingAt: null,
    });
  });

  it('remain after a cancelled share', async () => {
    await addExpense(services);
    services.fileTransfer.shareFile.mockResolvedValue('cancelled');

    await startExport(services, {method: 'shareFile'});

    expect(await loadBackupStatus(services)).toMatchObject({
      lastBackupAt: null,
      pendingChangeCount: 1,
    });
  });

  it('include an edit made while the file is written', async () => {
    const {id} = await addExpense(services);
    await addExpense(services);
    let edit;

    await startExport(services, {
      async reportProgress() {
        edit ??= editExpense(services, id, {note: 'Late'});
      },
    });
    await edit;

    expect(await loadBackupStatus(services)).toMatchObject({pendingChangeCount: 1});
  });

  it.each([
    ['an edit', id => editExpense(services, id, {note: 'Late'})],
    ['a deletion', id => deleteExpense(services, id)],
  ])('include %s made while the share sheet is open', async (_name, changeExpense) => {
    const {id} = await addExpense(services);
    services.fileTransfer.shareFile.mockImplementation(() =>
      changeExpense(id).then(() => 'completed'),
    );

    await startExport(services, {method: 'shareFile'});

    expect(await loadBackupStatus(services)).toMatchObject({pendingChangeCount: 1});
  });
});

describe('an export on a full disk', () => {
  beforeEach(async () => {
    await addExpense(services);
    const {appendBase64} = services.fileStorage;
    jest
      .spyOn(services.fileStorage, 'appendBase64')
      .mockImplementationOnce(appendBase64)
      .mockRejectedValue(new Error('ENOSPC'));
  });

  it('changes nothing', async () => {
    const previousState = await readStoredState(services);

    await expect(startExport(services)).rejects.toThrow('ENOSPC');

    expect(await readStoredState(services)).toEqual(previousState);
  });

  it('leaves no partial file', async () => {
    await expect(startExport(services)).rejects.toThrow('ENOSPC');

    expect([...services.fileStorage.temporaryFiles.values()].map(blob => blob.size)).toEqual([0]);
  });
});

it('reports progress up to 1', async () => {
  await seedEveryTable(services);
  const reportProgress = jest.fn(async () => {});

  await startExport(services, {reportProgress});

  expect(reportProgress).toHaveBeenLastCalledWith(1);
});
