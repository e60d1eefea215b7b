import {deleteExpense} from '@useCases/expenses/deleteExpense';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';

import {setCachedRate} from '../../support/builders';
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

const FARE_ROW = '2027-01-13,Metro,2.90';

describe('the plan', () => {
  it('has the count, the totals and the date range', async () => {
    const plan = await planText(
      services,
      buildStatement(FARE_ROW, '2027-01-02,Deli,0.10', '2027-01-15,Museo,€9.00'),
    );

    expect(plan.summary).toEqual({
      expenseCount: 3,
      totalByCurrency: {USD: '3', EUR: '9'},
      range: {startDate: '2027-01-02', endDate: '2027-01-15'},
    });
  });

  it('is null while the file is ambiguous', async () => {
    expect(await planText(services, buildStatement('03/04/2026,Metro,2.90'))).toBeNull();
  });

  it('excludes a row above the home amount limit, with its line number', async () => {
    await setCachedRate(services, 'EUR', '0.00001');

    const plan = await planText(
      services,
      buildStatement(FARE_ROW, '2027-01-14,Yacht,€900000000.00'),
    );

    expect(plan.excludedRows).toEqual([
      {lineNumber: 3, reason: 'unreadable', errorCode: 'amountTooLarge', value: '900000000.00'},
    ]);
  });
});

describe('an imported expense', () => {
  it('has no time when its row has none', async () => {
    await importText(services, buildStatement(FARE_ROW));

    expect(await listStoredExpenses(services)).toMatchObject([
      {localDate: '2027-01-13', localTime: null, amount: '2.90', categoryId: 'other'},
    ]);
  });

  it('is converted to the home currency', async () => {
    await setCachedRate(services, 'EUR', '0.9');

    await importText(services, buildStatement('2027-01-15,Museo,€9.00'));

    expect(await listStoredExpenses(services)).toMatchObject([{homeAmount: '10.00'}]);
  });

  it('links to the journal entry of its day', async () => {
    await saveJournalText(services, {date: '2027-01-13', text: 'Late again.'});

    await importText(services, buildStatement(FARE_ROW));

    const entry = await services.repository.journalEntries.findByDate('2027-01-13');
    expect(await listStoredExpenses(services)).toMatchObject([{journalEntryId: entry.id}]);
  });
});

describe('labels', () => {
  it('match in English and in the current language, ignoring case and accents', async () => {
    const translatedLabels = {
      categories: [{id: 'coffee', name: 'Café', archived: false}],
      kinds: [],
    };
    const text = buildStatement(`${FARE_ROW},CAFE`, `${FARE_ROW},coffee`);

    await importPlan(services, await planText(services, text, {translatedLabels}));

    expect(await listStoredExpenses(services)).toMatchObject([
      {categoryId: 'coffee'},
      {categoryId: 'coffee'},
    ]);
  });

  it('reuse a source of the same name', async () => {
    await savePayWithSource(services, {id: 'visa', name: 'Visa', type: 'card'});

    await importText(services, buildStatement(`${FARE_ROW},,VISA`));

    expect(await listStoredExpenses(services)).toMatchObject([{payWithId: 'visa'}]);
  });

  it('are created once for two spellings', async () => {
    await importText(services, buildStatement(`${FARE_ROW},,Amex`, `${FARE_ROW},,AMEX`));

    expect(await services.repository.payWithSources.listAll()).toMatchObject([
      {name: 'Amex', type: 'card'},
    ]);
  });

  it('follow the category that the user chose', async () => {
    await importText(services, buildStatement(`${FARE_ROW},Commute`), {
      categoryIdByKey: new Map([['commute', 'transport']]),
    });

    expect(await listStoredExpenses(services)).toMatchObject([{categoryId: 'transport'}]);
  });
});

describe('repeated rows', () => {
  it('stay two expenses within one file', async () => {
    expect(await importText(services, buildStatement(FARE_ROW, FARE_ROW))).toMatchObject({
      expenseCount: 2,
    });
  });

  it('are excluded when the file is imported again', async () => {
    await importText(services, buildStatement(FARE_ROW));

    expect(await planText(services, buildStatement(FARE_ROW))).toMatchObject({
      expenses: [],
      duplicates: [],
      excludedRows: [{lineNumber: 2, reason: 'alreadyImported'}],
    });
  });

  it('add only the third fare from an overlapping file', async () => {
    await importText(services, buildStatement(FARE_ROW, FARE_ROW));

    await importText(services, buildStatement(FARE_ROW, FARE_ROW, FARE_ROW));

    expect(await listStoredExpenses(services)).toHaveLength(3);
  });

  it('stay deleted after the user deletes them', async () => {
    await importText(services, buildStatement(FARE_ROW));
    const [expense] = await listStoredExpenses(services);
    await deleteExpense(services, expense.id);

    expect(await planText(services, buildStatement(FARE_ROW))).toMatchObject({expenses: []});
  });

  it('reject a plan that is submitted twice', async () => {
    const plan = await planText(services, buildStatement(FARE_ROW));
    await importPlan(services, plan);

    await expect(importPlan(services, plan)).rejects.toMatchObject({code: 'csvNothingToImport'});
  });
});

describe('atomicity', () => {
  function cancelPastHalf(fraction) {
    return fraction > 0.5 ? Promise.reject(new Error('cancelled')) : Promise.resolve();
  }

  it.each([0, 1, 2, 3, 4])('stores nothing when write %i is rejected', async acceptedWriteCount => {
    const plan = await planText(services, buildStatement(`${FARE_ROW},,Amex`));
    services.database.rejectWrites(acceptedWriteCount);

    await expect(importPlan(services, plan)).rejects.toThrow('SQLITE_IOERR');

    expect(await listStoredExpenses(services)).toEqual([]);
    expect(await services.repository.payWithSources.listAll()).toEqual([]);
  });

  it('stores nothing when cancelled after the first batch', async () => {
    const plan = await planText(services, buildStatement(...Array(1001).fill(FARE_ROW)));

    await expect(importPlan(services, plan, {}, cancelPastHalf)).rejects.toThrow('cancelled');

    expect(await listStoredExpenses(services)).toEqual([]);
  });
});
