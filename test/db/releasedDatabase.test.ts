import {copyFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {loadBillsSummary} from '@useCases/bills/loadBills';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';

import {createNodeServices} from '../../dev/node/createNodeServices';
import {addExpense} from '../support/builders';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/database-v1.sqlite');

let dataDirectory;
let services;

beforeEach(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'spentiment-fixture-'));
  copyFileSync(FIXTURE_PATH, path.join(dataDirectory, 'spentiment.sqlite'));
  services = await createNodeServices(dataDirectory);
});

afterEach(async () => {
  await services.repository.close();
  rmSync(dataDirectory, {recursive: true});
});

it('keeps rows in every table', async () => {
  expect(Object.values(await services.repository.backup.countRows())).not.toContain(0);
});

it('keeps a day with its text, mood and linked expenses', async () => {
  expect(await loadJournalDay(services, '2027-01-21')).toMatchObject({
    text: expect.stringContaining('Кафе, 咖啡, ☕ and 🙂'),
    mood: 'calm',
    linkedTotal: {total: '8.8', expenseCount: 2, unconvertedCount: 1},
  });
});

it('keeps a bill with its payments', async () => {
  const {overviews} = await loadBillsSummary(services, '2027-01-21');

  expect(overviews).toMatchObject([{bill: {name: 'Electricity'}, trend: {slope: '2.7'}}]);
});

it('accepts a new expense', async () => {
  const expense = await addExpense(services);

  expect(await services.repository.expenses.getById(expense.id)).toEqual(expense);
});
