import {writeExpense} from '@useCases/expenses/writeExpense';
import {deleteUnusedPhotos} from '@useCases/receipts/deleteUnusedPhotos';
import {runWrite} from '@useCases/writeContext';

import {addExpense, buildExpenseInput} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addPhoto} from '../../support/receiptBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function runCleanup(retainedFileNames = []) {
  return deleteUnusedPhotos(services, fileName => retainedFileNames.includes(fileName));
}

it('deletes only the photo that no expense has', async () => {
  const receipt = await addPhoto(services);
  await addExpense(services, {receipt});
  await addPhoto(services);

  await runCleanup();

  expect(await services.fileStorage.listPhotoFileNames()).toEqual([receipt.imageUri]);
});

it('keeps a retained photo', async () => {
  const {imageUri} = await addPhoto(services);

  await runCleanup([imageUri]);

  expect(await services.fileStorage.listPhotoFileNames()).toEqual([imageUri]);
});

it('deletes a receipt that lost its expense, with its photo', async () => {
  const {repository, fileStorage, clock} = services;
  const expense = await addExpense(services, {receipt: await addPhoto(services)});
  await repository.expenses.deleteByIds([expense.id], clock.now());

  await runCleanup();

  expect(await repository.receipts.listAll()).toEqual([]);
  expect(await fileStorage.listPhotoFileNames()).toEqual([]);
});

it('keeps a photo whose row an open transaction has yet to write', async () => {
  let cleanup;

  await runWrite(services, async context => {
    const receipt = await addPhoto(services);
    cleanup = runCleanup();
    await new Promise(setImmediate);
    await writeExpense(context, buildExpenseInput({receipt}), null);
  });
  await cleanup;

  expect(await services.fileStorage.listPhotoFileNames()).toHaveLength(1);
});

it('deletes nothing when the database cannot be read', async () => {
  await addExpense(services, {receipt: await addPhoto(services)});
  services.database.rejectAllStatements();

  await expect(runCleanup()).rejects.toThrow('SQLITE_IOERR');

  expect(await services.fileStorage.listPhotoFileNames()).toHaveLength(1);
});
