import {
  removeCategory,
  removePayWithSource,
  removeSpendingKind,
} from '@useCases/labels/removeLabels';
import {saveCategory} from '@useCases/labels/saveCategory';

import {addBill} from '../../support/billBuilders';
import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addPayWithSource, reloadExpense} from '../../support/settingsBuilders';

const PETS = {id: 'pets', name: 'Pets', icon: 'paw', color: 'brown', archived: false};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('saveCategory', () => {
  it('adds a category with a trimmed name', async () => {
    await saveCategory(services, {...PETS, name: ' Pets '});

    expect(await services.repository.categories.getById('pets')).toMatchObject({
      ...PETS,
      isDefault: false,
      syncState: 'pending',
    });
  });

  it('rejects a blank name', async () => {
    await expect(saveCategory(services, {...PETS, name: ' '})).rejects.toMatchObject({
      code: 'nameRequired',
    });
  });

  it('rejects archiving Other', async () => {
    await expect(
      saveCategory(services, {...PETS, id: 'other', archived: true}),
    ).rejects.toMatchObject({code: 'categoryRequired'});
  });
});

describe('removeCategory', () => {
  const COFFEE_TO_DINING = {categoryId: 'coffee', replacementId: 'dining'};

  it('deletes the category', async () => {
    await removeCategory(services, COFFEE_TO_DINING);

    expect(await services.repository.categories.findById('coffee')).toBeNull();
  });

  it('moves its expenses to the replacement', async () => {
    const expense = await addExpense(services, {categoryId: 'coffee'});

    await removeCategory(services, COFFEE_TO_DINING);

    expect(await reloadExpense(services, expense)).toMatchObject({categoryId: 'dining'});
  });

  it('moves its bills to the replacement', async () => {
    await addBill(services, {categoryId: 'coffee'});

    await removeCategory(services, COFFEE_TO_DINING);

    expect(await services.repository.bills.listAll()).toMatchObject([{categoryId: 'dining'}]);
  });

  it.each([
    ['other', 'dining', 'categoryRequired'],
    ['coffee', 'coffee', 'categoryRequired'],
    ['coffee', 'unknown', 'notFound'],
  ])('rejects replacing %s by %s with %s', async (categoryId, replacementId, code) => {
    await expect(removeCategory(services, {categoryId, replacementId})).rejects.toMatchObject({
      code,
    });
  });
});

it('removeSpendingKind keeps the expenses without a kind', async () => {
  const expense = await addExpense(services, {kindId: 'treat'});

  await removeSpendingKind(services, 'treat');

  expect(await reloadExpense(services, expense)).toMatchObject({kindId: null});
});

it('removePayWithSource keeps the expenses without a source', async () => {
  const source = await addPayWithSource(services, 'Visa');
  const expense = await addExpense(services, {payWithId: source.id});

  await removePayWithSource(services, source.id);

  expect(await reloadExpense(services, expense)).toMatchObject({payWithId: null});
});
