import {AppError} from '@domain/AppError';

import {seedLargeJournal} from '../../../dev/scenarios/largeJournal';
import {
  createJournal,
  exportArchive,
  importArchive,
  readStoredState,
  storeReceipt,
  writeText,
} from '../../support/backupBuilders';
import {addExpense} from '../../support/builders';
import {seedEveryTable} from '../../support/seedEveryTable';
import {readStateAfterEachRejectedWrite} from '../../support/writeFaults';

let archive;

async function createJournalWithRecords() {
  const services = await createJournal();
  await writeText(services, 'Written on this phone');
  await addExpense(services, {receipt: await storeReceipt(services)});
  return services;
}

beforeAll(async () => {
  const source = await createJournal();
  await seedEveryTable(source);
  await addExpense(source, {receipt: await storeReceipt(source)});
  archive = await exportArchive(source);
});

describe.each([
  ['an empty journal', createJournal],
  ['a journal with records', createJournalWithRecords],
])('%s is unchanged', (_name, createTarget) => {
  let target;
  let previousState;

  beforeEach(async () => {
    target = await createTarget();
    previousState = await readStoredState(target);
  });

  it('after an error at any write', async () => {
    const states = await readStateAfterEachRejectedWrite(target, () =>
      importArchive(target, archive),
    );

    expect(states.length).toBeGreaterThan(15);
    expect(states).toEqual(states.map(() => previousState));
  });

  it('after an error at the commit', async () => {
    target.database.rejectCommits();

    await expect(importArchive(target, archive)).rejects.toThrow('SQLITE_IOERR');

    expect(await readStoredState(target)).toEqual(previousState);
  });

  it('after the disk fills up during the second photo', async () => {
    const {writePhotoBase64} = target.fileStorage;
    jest
      .spyOn(target.fileStorage, 'writePhotoBase64')
      .mockImplementationOnce(writePhotoBase64)
      .mockImplementationOnce(async fileName => {
        await writePhotoBase64(fileName, '/w==');
        throw new Error('ENOSPC');
      });

    await expect(importArchive(target, archive)).rejects.toThrow('ENOSPC');

    expect(await readStoredState(target)).toEqual(previousState);
  });

  it('after the database fills the disk', async () => {
    const source = await createJournal();
    await seedLargeJournal(source, {expenseCount: 700, yearCount: 1});
    const largeArchive = await exportArchive(source);
    // SQLite raises a limit below the current size to that size.
    await target.database.driver.execute('PRAGMA max_page_count = 1');

    await expect(importArchive(target, largeArchive)).rejects.toMatchObject({code: 'SQLITE_FULL'});

    expect(await readStoredState(target)).toEqual(previousState);
  });

  it('after a cancellation at progress 1', async () => {
    const cancellation = new AppError('cancelled', 'The test cancelled the operation');
    const reportProgress = async fraction => fraction === 1 && Promise.reject(cancellation);

    await expect(importArchive(target, archive, {reportProgress})).rejects.toBe(cancellation);

    expect(await readStoredState(target)).toEqual(previousState);
  });
});
