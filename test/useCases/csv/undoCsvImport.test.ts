import {listCsvImports} from '@useCases/csv/listCsvImports';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {saveMood} from '@useCases/moods/saveMood';

import {addExpense, addMood} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  buildDaylioFile,
  buildStatement,
  importText,
  listStoredExpenses,
  undoImport,
} from '../../support/csvBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const DATE = '2027-01-13';
const DAYLIO_FILE = buildDaylioFile(`${DATE},12:00,good,Slept well.`);
const STATEMENT = buildStatement(`${DATE},Vet,60.00,Pets,Amex`);

describe('undoing expenses', () => {
  it('removes the imported expenses', async () => {
    await undoImport(services, await importText(services, STATEMENT));

    expect(await listStoredExpenses(services)).toEqual([]);
  });

  it('removes the labels that the import created', async () => {
    await undoImport(services, await importText(services, STATEMENT));

    expect(await services.repository.categories.listAll()).toHaveLength(12);
    expect(await services.repository.payWithSources.listAll()).toEqual([]);
  });

  it('removes the import from the history', async () => {
    await undoImport(services, await importText(services, STATEMENT));

    expect(await listCsvImports(services)).toEqual([]);
  });

  it('lets the same file be imported again', async () => {
    await undoImport(services, await importText(services, STATEMENT));

    expect(await importText(services, STATEMENT)).toMatchObject({expenseCount: 1});
  });

  it.each([{note: 'Vaccines'}, {amount: '65.00'}, {kindId: 'need'}, {mood: 'anxious'}])(
    'keeps one edited with %j',
    async changes => {
      const csvImport = await importText(services, STATEMENT);
      const [expense] = await listStoredExpenses(services);
      await saveExpense(services, {...expense, ...changes});

      expect(await undoImport(services, csvImport)).toEqual({keptCount: 1});
      expect(await listStoredExpenses(services)).toMatchObject([changes]);
    },
  );

  it.each([
    ['a check-in', () => addMood(services, 'calm', DATE)],
    ['a Daylio import', () => importText(services, DAYLIO_FILE)],
  ])('removes one that only gained a mood from %s', async (_source, addDayMood) => {
    const csvImport = await importText(services, STATEMENT);
    await addDayMood();

    await undoImport(services, csvImport);

    expect(await listStoredExpenses(services)).toEqual([]);
  });

  it('keeps a new category that another expense uses', async () => {
    const csvImport = await importText(services, STATEMENT);
    const [{categoryId}] = await listStoredExpenses(services);
    await addExpense(services, {categoryId});

    await undoImport(services, csvImport);

    expect(await services.repository.categories.findById(categoryId)).toMatchObject({name: 'Pets'});
  });

  it('changes nothing when a write is rejected', async () => {
    const csvImport = await importText(services, STATEMENT);
    services.database.rejectWrites(3);

    await expect(undoImport(services, csvImport)).rejects.toThrow('SQLITE_IOERR');

    expect(await listStoredExpenses(services)).toHaveLength(1);
  });
});

describe('undoing moods', () => {
  it("clears the links of the day's expenses", async () => {
    await addExpense(services, {localDate: DATE});

    await undoImport(services, await importText(services, DAYLIO_FILE));

    expect(await listStoredExpenses(services)).toMatchObject([
      {moodEntryId: null, journalEntryId: null},
    ]);
  });

  it.each(['My own words.', 'well'])('restores the former text "%s"', async text => {
    await saveJournalText(services, {date: DATE, text});

    await undoImport(services, await importText(services, DAYLIO_FILE));

    expect(await services.repository.journalEntries.findByDate(DATE)).toMatchObject({
      text,
      moodEntryId: null,
    });
  });

  it('keeps a text that the user continued', async () => {
    const csvImport = await importText(services, DAYLIO_FILE);
    await saveJournalText(services, {date: DATE, text: 'Slept well. For once.'});

    await undoImport(services, csvImport);

    expect(await services.repository.journalEntries.findByDate(DATE)).toMatchObject({
      text: 'Slept well. For once.',
    });
  });

  it('keeps a mood that the user corrected', async () => {
    const csvImport = await importText(services, DAYLIO_FILE);
    const [entry] = await services.repository.moodEntries.listByDate(DATE);
    await saveMood(services, {...entry, mood: 'calm'});

    await undoImport(services, csvImport);

    expect(await services.repository.moodEntries.listByDate(DATE)).toMatchObject([{mood: 'calm'}]);
  });
});
