import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';

import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  buildStatement,
  exportText,
  importText,
  listStoredExpenses,
  planText,
} from '../../support/csvBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('includes both bounds of the range and nothing outside it', async () => {
  await importText(
    services,
    buildStatement(
      '2027-01-12,A,1.00',
      '2027-01-13,B,1.00',
      '2027-01-14,C,1.00',
      '2027-01-15,D,1.00',
    ),
  );

  const text = await exportText(services, {startDate: '2027-01-13', endDate: '2027-01-14'});

  expect(text.match(/^2027-\d\d-\d\d/gm)).toEqual(['2027-01-13', '2027-01-14']);
});

it('writes each expense once across pages', async () => {
  await importText(services, buildStatement(...Array(1001).fill('2027-01-13,Metro,2.90')));

  const ids = (await exportText(services)).match(/csv-\S+/g);

  expect(ids).toHaveLength(1001);
  expect(new Set(ids).size).toBe(1001);
});

it('imports into another journal as the same expenses', async () => {
  await savePayWithSource(services, {id: 'visa', name: 'Visa', type: 'card'});
  await addExpense(services, {
    merchant: '=1+1',
    note: 'Two\n"lines"',
    categoryId: 'coffee',
    kindId: 'treat',
    payWithId: 'visa',
    mood: 'tired',
  });
  await addExpense(services, {amount: '1.235', currency: 'BHD', localTime: null, mood: null});
  await addExpense(services, {merchant: 'Old rent', billDueDate: '2027-01-01'});
  const text = await exportText(services);
  const otherServices = await createTestServices();

  await importText(otherServices, text);

  expect(await exportText(otherServices)).toBe(text);
});

it('adds nothing to the journal that it came from', async () => {
  await addExpense(services);

  expect(await planText(services, await exportText(services))).toMatchObject({
    expenses: [],
    duplicates: [],
  });
});

it('restores an imported expense that was deleted after the export', async () => {
  await importText(services, buildStatement('2027-01-13,Metro,2.90'));
  const [{id}] = await listStoredExpenses(services);
  const text = await exportText(services);
  await deleteExpense(services, id);

  await importText(services, text);

  expect(await listStoredExpenses(services)).toMatchObject([{id}]);
});

it('imports a row copied in a spreadsheet as a second expense', async () => {
  await addExpense(services, {merchant: 'Deli'});
  const text = await exportText(services);

  await importText(services, text + text.split('\r\n')[1].replace('Deli', 'Bakery'));

  expect(await listStoredExpenses(services)).toHaveLength(2);
});
