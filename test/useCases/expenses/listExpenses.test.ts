import {listExpenses, sumExpenses} from '@useCases/expenses/listExpenses';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {
  addExpense,
  addExpenses,
  addMood,
  deleteCachedRate,
  setCachedRate,
} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

async function listMerchants(services, filter) {
  const {expenses} = await listExpenses(services, {filter, cursor: null});
  return expenses.map(expense => expense.merchant);
}

describe('filters', () => {
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    await addMood(services, 'calm', '2027-01-03');
    await saveJournalText(services, {date: '2027-01-02', text: 'Deadline moved'});
    await addExpenses(services, [
      {localDate: '2027-01-01', merchant: 'Café', categoryId: 'coffee', localTime: '23:30'},
      {localDate: '2027-01-02', merchant: 'Кафе', kindId: 'treat'},
      {localDate: '2027-01-03', merchant: 'Outlet', note: "50% off O'Neill", payWithId: 'visa'},
    ]);
  });

  it.each([
    [{}, ['Outlet', 'Кафе', 'Café']],
    [{searchText: ' CAFE '}, ['Café']],
    [{searchText: 'кафе'}, ['Кафе']],
    [{searchText: '%'}, ['Outlet']],
    [{searchText: '_'}, []],
    [{searchText: "o'neill"}, ['Outlet']],
    [{searchText: 'deadline'}, ['Кафе']],
    [{categoryIds: ['coffee']}, ['Café']],
    [{kindIds: ['treat']}, ['Кафе']],
    [{kindIds: [null]}, ['Outlet', 'Café']],
    [{payWithIds: ['visa']}, ['Outlet']],
    [{moods: ['calm']}, ['Outlet']],
    [{startDate: '2027-01-02', endDate: '2027-01-02'}, ['Кафе']],
    [{timeRange: {startTime: '22:00', endTime: '04:59'}}, ['Café']],
  ])('lists for %j the merchants %j', async (filter, expectedMerchants) => {
    expect(await listMerchants(services, filter)).toEqual(expectedMerchants);
  });
});

describe('with 45 expenses at one instant', () => {
  let services;

  beforeAll(async () => {
    services = await createTestServices();
    await addExpenses(services, Array(45).fill({amount: '2.00'}));
  });

  it('returns each expense once across the pages', async () => {
    const firstPage = await listExpenses(services, {filter: {}, cursor: null});
    const secondPage = await listExpenses(services, {filter: {}, cursor: firstPage.nextCursor});

    const ids = [...firstPage.expenses, ...secondPage.expenses].map(expense => expense.id);
    expect(ids).toHaveLength(45);
    expect(new Set(ids).size).toBe(45);
  });

  it('totals the whole of a day that continues on the next page', async () => {
    const {lastDayTotal} = await listExpenses(services, {filter: {}, cursor: null});

    expect(lastDayTotal.total).toBe('90');
  });
});

describe('sumExpenses', () => {
  it('counts an unconverted expense instead of adding it', async () => {
    const services = await createTestServices({settings: {homeCurrency: 'RON'}});
    await deleteCachedRate(services, 'EUR');
    await addExpense(services, {amount: '5.00', currency: 'RON'});
    await addExpense(services, {amount: '100.00', currency: 'EUR'});

    expect(await sumExpenses(services, {})).toEqual({
      total: '5',
      expenseCount: 2,
      unconvertedCount: 1,
    });
  });

  it('stays exact beyond the precision of a double', async () => {
    const services = await createTestServices();
    await setCachedRate(services, 'EUR', '0.0001');
    await addExpenses(services, Array(20).fill({amount: '1000000000', currency: 'EUR'}));
    await addExpense(services, {amount: '0.01'});

    expect(await sumExpenses(services, {})).toMatchObject({total: '200000000000000.01'});
  });
});
