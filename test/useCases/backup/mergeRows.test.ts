import {deleteBill} from '@useCases/bills/deleteBill';
import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {loadExpense} from '@useCases/expenses/loadExpense';
import {
  removeCategory,
  removePayWithSource,
  removeSpendingKind,
} from '@useCases/labels/removeLabels';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {deleteMood} from '@useCases/moods/deleteMood';
import {findRepairIssues} from '@useCases/repair/findRepairIssues';

import {
  cloneJournal,
  createJournal,
  editExpense,
  editFirstRow,
  exchangeArchives,
  exportArchive,
  importArchive,
  previewArchive,
  restoreArchive,
  storeReceipt,
} from '../../support/backupBuilders';
import {addBill, addPastPayments} from '../../support/billBuilders';
import {addExpense, addMood} from '../../support/builders';

const EXPENSE_ID = 'shared-expense';

let first;
let second;

/** Exchanges archives, and returns what `readValue` finds in each of the two journals. */
async function readAfterExchange(readValue) {
  await exchangeArchives(first, second);
  return [await readValue(first), await readValue(second)];
}

const findExpense = ({repository}) => repository.expenses.findById(EXPENSE_ID);

beforeEach(async () => {
  first = await createJournal();
  await savePayWithSource(first, {id: 'visa', name: 'Visa', type: 'card'});
  await addExpense(first, {id: EXPENSE_ID});
  second = await cloneJournal(first);
});

describe('two versions of a row', () => {
  it('resolve to the newer one', async () => {
    await editExpense(first, EXPENSE_ID, {note: 'Earlier'});
    await editExpense(second, EXPENSE_ID, {note: 'Later'});

    expect(await readAfterExchange(findExpense)).toMatchObject([{note: 'Later'}, {note: 'Later'}]);
  });

  it('resolve to the same one in both journals when updatedAt is equal', async () => {
    const expense = await editExpense(first, EXPENSE_ID, {note: 'B'});
    await second.repository.expenses.save({...expense, note: 'A'});

    expect(await readAfterExchange(findExpense)).toMatchObject([{note: 'A'}, {note: 'A'}]);
  });

  it("resolve to this release's bundled rate when nobody has edited it", async () => {
    const bundledRate = await first.repository.exchangeRates.getById('AED');

    await importArchive(
      first,
      editFirstRow(await exportArchive(second), 'exchangeRates', {rate: '1'}),
    );

    expect(await first.repository.exchangeRates.getById('AED')).toEqual(bundledRate);
  });
});

describe('a deletion', () => {
  it('propagates to the other journal', async () => {
    await deleteExpense(first, EXPENSE_ID);

    expect(await readAfterExchange(findExpense)).toEqual([null, null]);
  });

  it('loses to a later edit', async () => {
    await deleteExpense(first, EXPENSE_ID);
    await editExpense(second, EXPENSE_ID, {note: 'Kept'});

    expect(await readAfterExchange(findExpense)).toMatchObject([{note: 'Kept'}, {note: 'Kept'}]);
  });

  it('is counted as a removal in the preview', async () => {
    await deleteExpense(first, EXPENSE_ID);

    const {countsByTable} = await previewArchive(second, await exportArchive(first));

    expect(countsByTable.expenses).toEqual({added: 0, updated: 0, removed: 1, deletedLocally: 0});
  });
});

describe('an archive from before a deletion', () => {
  let olderArchive;

  beforeEach(async () => {
    await editExpense(first, EXPENSE_ID, {receipt: await storeReceipt(first)});
    olderArchive = await exportArchive(first);
    await deleteExpense(first, EXPENSE_ID);
    first.fileStorage.photos.clear();
  });

  it('has the deleted row counted in the preview', async () => {
    const {countsByTable} = await previewArchive(first, olderArchive);

    expect(countsByTable.expenses).toEqual({added: 0, updated: 0, removed: 0, deletedLocally: 1});
  });

  it('restores neither the row nor its photo, even after a restore on a new phone', async () => {
    const clone = await cloneJournal(first);

    await importArchive(clone, olderArchive);

    expect([await findExpense(clone), clone.fileStorage.photos.size]).toEqual([null, 0]);
  });

  it('restores the row and its photo on request', async () => {
    await importArchive(first, olderArchive, {shouldRestoreDeleted: true});

    expect([await findExpense(first), first.fileStorage.photos.size]).toMatchObject([
      {syncState: 'pending'},
      1,
    ]);
  });

  it('restores a row that the earlier tombstone no longer deletes', async () => {
    const archiveWithTombstone = await exportArchive(first);
    await importArchive(first, olderArchive, {shouldRestoreDeleted: true});

    await importArchive(first, archiveWithTombstone);

    expect(await findExpense(first)).not.toBeNull();
  });
});

describe('a row deleted in one journal and used in the other', () => {
  it.each([
    [
      'categories',
      {categoryId: 'travel'},
      () => removeCategory(first, {categoryId: 'travel', replacementId: 'other'}),
    ],
    ['spendingKinds', {kindId: 'gift'}, () => removeSpendingKind(first, 'gift')],
    ['payWithSources', {payWithId: 'visa'}, () => removePayWithSource(first, 'visa')],
  ])('stays in %s', async (tableName, reference, removeLabel) => {
    const [id] = Object.values(reference);
    await addExpense(second, reference);
    await removeLabel();

    expect(
      await readAfterExchange(({repository}) => repository[tableName].findById(id)),
    ).toMatchObject([{id}, {id}]);
  });

  it('stays when it is the category of a bill', async () => {
    await addBill(second, {categoryId: 'travel'});
    await removeCategory(first, {categoryId: 'travel', replacementId: 'other'});

    expect(
      await readAfterExchange(({repository}) => repository.categories.findById('travel')),
    ).not.toContain(null);
  });

  it("moves the expenses of a mood to the day's latest remaining mood", async () => {
    await addMood(first, 'calm');
    const latestMood = await addMood(first, 'sad');
    await exchangeArchives(first, second);
    const {id} = await addExpense(second);
    await deleteMood(first, latestMood.id);

    expect(await readAfterExchange(services => loadExpense(services, id))).toMatchObject([
      {mood: 'calm'},
      {mood: 'calm'},
    ]);
  });

  it('leaves the payment of a bill for Cleanup & Repair', async () => {
    const bill = await addBill(first);
    await exchangeArchives(first, second);
    await deleteBill(first, bill.id);
    await addPastPayments(second, bill, ['45.00']);

    await exchangeArchives(first, second);

    expect((await findRepairIssues(first)).openFindings[0]).toMatchObject({kind: 'orphanLink'});
  });
});

it('assigns an expense to Other when its category is in neither journal', async () => {
  const archive = editFirstRow(await exportArchive(first), 'expenses', {categoryId: 'unknown'});

  expect(await findExpense(await restoreArchive(archive))).toMatchObject({categoryId: 'other'});
});

describe('a receipt', () => {
  const readPhoto = async services => {
    const {receipt} = await loadExpense(services, EXPENSE_ID);
    return receipt && services.fileStorage.readPhotoBase64(receipt.imageUri);
  };

  beforeEach(async () => editExpense(first, EXPENSE_ID, {receipt: await storeReceipt(first)}));

  it('survives a later edit in a journal that never had it', async () => {
    await editExpense(second, EXPENSE_ID, {note: 'Later'});

    expect(await readAfterExchange(readPhoto)).toEqual(['/9gAgA==', '/9gAgA==']);
  });

  it('survives with an expense that was edited after its deletion', async () => {
    await exchangeArchives(first, second);
    await deleteExpense(first, EXPENSE_ID);
    first.fileStorage.photos.clear();
    await editExpense(second, EXPENSE_ID, {note: 'Kept'});

    expect(await readAfterExchange(readPhoto)).toEqual(['/9gAgA==', '/9gAgA==']);
  });

  it('stays removed from its expense', async () => {
    await exchangeArchives(first, second);
    await editExpense(second, EXPENSE_ID, {receipt: null});

    expect(await readAfterExchange(readPhoto)).toEqual([null, null]);
  });
});
