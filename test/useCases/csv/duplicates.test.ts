import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  buildStatement,
  importPlan,
  importText,
  listStoredExpenses,
  planText,
} from '../../support/csvBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const MANUAL_EXPENSE = {amount: '4.5', merchant: 'Corner Café', localDate: '2027-01-13'};

it.each([
  ['the same day under another name', '2027-01-13,SQ *BLUE DOOR,4.50'],
  ['the next day under another name', '2027-01-14,SQ *BLUE DOOR,4.50'],
  ['four days later under a similar name', '2027-01-17,CORNER CAFE 0042 LEEDS,4.50'],
])('flags the amount of a manual expense on %s', async (_description, row) => {
  const manualExpense = await addExpense(services, MANUAL_EXPENSE);

  expect(await planText(services, buildStatement(row))).toMatchObject({
    expenses: [],
    duplicates: [{storedExpense: {id: manualExpense.id}}],
  });
});

it.each([
  ['another amount', '2027-01-13,Corner Café,4.60'],
  ['another currency', '2027-01-13,Corner Café,€4.50'],
  ['another name three days later', '2027-01-16,Metro,4.50'],
  ['a date five days later', '2027-01-18,Corner Café,4.50'],
])('does not flag a row with %s', async (_description, row) => {
  await addExpense(services, MANUAL_EXPENSE);

  expect(await planText(services, buildStatement(row))).toMatchObject({duplicates: []});
});

it('pairs a manual expense with the closest row only', async () => {
  await addExpense(services, MANUAL_EXPENSE);

  const plan = await planText(
    services,
    buildStatement('2027-01-13,Metro,4.50', '2027-01-13,Corner Café,4.50'),
  );

  expect(plan).toMatchObject({
    expenses: [{lineNumber: 2}],
    duplicates: [{expense: {lineNumber: 3}}],
  });
});

it('does not mistake a daily fare for the last one of the previous file', async () => {
  await importText(services, buildStatement('2026-12-31,Metro,2.90'));

  expect(await planText(services, buildStatement('2027-01-01,Metro,2.90'))).toMatchObject({
    duplicates: [],
  });
});

it('flags a purchase imported from another source', async () => {
  await importText(services, buildStatement('2027-01-13,Metro,2.90'));

  const plan = await planText(services, buildStatement('2027-01-13,METRO TRANSIT 0042,2.90'));

  expect(plan.duplicates).toHaveLength(1);
});

it('imports a likely duplicate that the user includes', async () => {
  await addExpense(services, MANUAL_EXPENSE);
  const plan = await planText(services, buildStatement('2027-01-13,Corner Café,4.50'));

  await importPlan(services, plan, {
    includedDuplicateIds: new Set([plan.duplicates[0].expense.id]),
  });

  expect(await listStoredExpenses(services)).toHaveLength(2);
});
