import {deleteExpense, restoreExpense} from '@useCases/expenses/deleteExpense';
import {sumExpenses} from '@useCases/expenses/listExpenses';
import {saveExpense} from '@useCases/expenses/saveExpense';

import {
  addExpense,
  addMood,
  buildExpenseInput,
  deleteCachedRate,
  setCachedRate,
} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('saves an expense without a category as Other', async () => {
  expect(await addExpense(services)).toMatchObject({categoryId: 'other'});
});

it('writes one row when the same input is submitted twice', async () => {
  const input = buildExpenseInput();

  await Promise.all([saveExpense(services, input), saveExpense(services, input)]);

  expect(await sumExpenses(services, {})).toMatchObject({expenseCount: 1});
});

it('saves with a null homeAmount when the currency has no rate', async () => {
  await deleteCachedRate(services, 'JPY');

  expect(await addExpense(services, {amount: '500', currency: 'JPY'})).toMatchObject({
    homeAmount: null,
  });
});

it.each([
  ['0', 'amountNotPositive'],
  ['1000000000.01', 'amountTooLarge'],
  ['1.234', 'amountTooPrecise'],
])('rejects the amount %s with %s', async (amount, code) => {
  await expect(addExpense(services, {amount})).rejects.toMatchObject({code});
});

it('rejects a homeAmount above 1e13', async () => {
  await setCachedRate(services, 'EUR', '0.00001');

  await expect(addExpense(services, {amount: '1000000000', currency: 'EUR'})).rejects.toMatchObject(
    {code: 'homeAmountTooLarge'},
  );
});

it('stamps an edit 1 ms after the previous one when the clock was set back', async () => {
  services.clock.setTime('2027-01-21T13:05:00Z');
  const {id} = await addExpense(services);
  services.clock.setTime('2020-01-01T00:00:00Z');

  expect(await addExpense(services, {id, note: 'edited'})).toMatchObject({
    updatedAt: '2027-01-21T13:05:00.001Z',
  });
});

it('keeps the date and instant of an expense that was saved in another time zone', async () => {
  const input = buildExpenseInput({localDate: '2026-04-29', localTime: '07:30'});
  const expense = await saveExpense(services, input);
  await services.repository.expenses.save({...expense, occurredAt: '2026-04-28T23:30:00.000Z'});

  expect(await saveExpense(services, {...input, note: 'edited'})).toMatchObject({
    localDate: '2026-04-29',
    occurredAt: '2026-04-28T23:30:00.000Z',
  });
});

describe('after the rate of a saved 9 EUR expense changes from 0.9 to 0.8', () => {
  const input = buildExpenseInput({amount: '9.00', currency: 'EUR'});

  beforeEach(async () => {
    await setCachedRate(services, 'EUR', '0.9');
    await saveExpense(services, input);
    await setCachedRate(services, 'EUR', '0.8');
  });

  it('keeps homeAmount when the note is edited', async () => {
    expect(await saveExpense(services, {...input, note: 'edited'})).toMatchObject({
      homeAmount: '10.00',
    });
  });

  it('converts an edited amount at the original rate', async () => {
    expect(await saveExpense(services, {...input, amount: '18.00'})).toMatchObject({
      homeAmount: '20.00',
    });
  });
});

describe('deleteExpense', () => {
  it('leaves a tombstone', async () => {
    const {id} = await addExpense(services);

    await deleteExpense(services, id);

    expect(await services.database.driver.execute('SELECT tableName, id FROM tombstones')).toEqual([
      {tableName: 'expenses', id},
    ]);
  });

  it('is undone in every field by restoreExpense', async () => {
    await addMood(services, 'calm');
    const expense = await addExpense(services, {
      currency: 'EUR',
      merchant: 'Metro',
      note: 'Return',
    });
    await addMood(services, 'tired');

    await restoreExpense(services, await deleteExpense(services, expense.id));

    expect(await services.repository.expenses.getById(expense.id)).toEqual({
      ...expense,
      updatedAt: expect.any(String),
    });
  });

  it('loses its tombstone when the expense is restored', async () => {
    const {id} = await addExpense(services);

    await restoreExpense(services, await deleteExpense(services, id));

    expect(await services.database.driver.execute('SELECT id FROM tombstones')).toEqual([]);
  });
});
