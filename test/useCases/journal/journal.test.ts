import {
  deleteJournalEntry,
  moveJournalEntry,
  restoreJournalText,
  saveJournalText,
} from '@useCases/journal/editJournalEntry';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';
import {loadJournalMonth} from '@useCases/journal/loadJournalMonth';
import {searchJournal} from '@useCases/journal/searchJournal';
import {setJournalLink} from '@useCases/journal/setJournalLink';

import {addExpense, addMood, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function addEntry(text, date = TEST_DATE) {
  await saveJournalText(services, {date, text});
  return services.repository.journalEntries.findByDate(date);
}

async function loadLinkedEntryId({id}) {
  return (await services.repository.expenses.getById(id)).journalEntryId;
}

describe('links', () => {
  it('links a new expense to the entry of its date', async () => {
    const entry = await addEntry('A good day');

    expect(await loadLinkedEntryId(await addExpense(services))).toBe(entry.id);
  });

  it("links the day's expenses when the entry is created later", async () => {
    const expense = await addExpense(services);

    const entry = await addEntry('A good day');

    expect(await loadLinkedEntryId(expense)).toBe(entry.id);
  });

  it('links an expense to the entry of its new date', async () => {
    await addEntry('Thursday');
    const entry = await addEntry('Wednesday', '2027-01-20');
    const {id} = await addExpense(services);

    expect(await loadLinkedEntryId(await addExpense(services, {id, localDate: '2027-01-20'}))).toBe(
      entry.id,
    );
  });

  it('keeps an unlinked expense unlinked after an edit', async () => {
    await addEntry('A good day');
    const {id} = await addExpense(services);
    await setJournalLink(services, {expenseId: id, isLinked: false});

    expect(await loadLinkedEntryId(await addExpense(services, {id, note: 'edited'}))).toBeNull();
  });

  it('keeps an unlinked expense unlinked when the entry is created', async () => {
    const expense = await addExpense(services);
    await setJournalLink(services, {expenseId: expense.id, isLinked: false});

    await addEntry('A good day');

    expect(await loadLinkedEntryId(expense)).toBeNull();
  });

  it('links an unlinked expense again on request', async () => {
    const entry = await addEntry('A good day');
    const expense = await addExpense(services);
    await setJournalLink(services, {expenseId: expense.id, isLinked: false});

    await setJournalLink(services, {expenseId: expense.id, isLinked: true});

    expect(await loadLinkedEntryId(expense)).toBe(entry.id);
  });

  it('clears the links to a deleted entry', async () => {
    await addEntry('A good day');
    const expense = await addExpense(services);

    await deleteJournalEntry(services, TEST_DATE);

    expect(await loadLinkedEntryId(expense)).toBeNull();
  });
});

describe('text', () => {
  it('keeps both texts when an entry moves to a date that has one', async () => {
    await addEntry('Moved');
    await addEntry('Already here', '2027-01-20');

    await moveJournalEntry(services, {sourceDate: TEST_DATE, targetDate: '2027-01-20'});

    expect((await loadJournalDay(services, '2027-01-20')).text).toBe('Already here\n\nMoved');
    expect((await loadJournalDay(services, TEST_DATE)).text).toBe('');
  });

  it('keeps newer text when a deletion is undone', async () => {
    await addEntry('Newer');

    await restoreJournalText(services, {date: TEST_DATE, text: 'Deleted'});

    expect((await loadJournalDay(services, TEST_DATE)).text).toBe('Newer\n\nDeleted');
  });

  it('finds an entry on a day without expenses', async () => {
    await addEntry('Sat in the café');

    expect(await searchJournal(services, 'CAFE')).toMatchObject([{date: TEST_DATE}]);
  });
});

it('lists each day that has text, a mood or an expense, newest first', async () => {
  await addMood(services, 'calm', '2027-01-02');
  await addExpense(services, {localDate: '2027-01-03'});
  await addEntry('Text only', '2027-01-01');
  await addEntry('Another month', '2026-12-31');

  expect(await loadJournalMonth(services, '2027-01')).toMatchObject([
    {date: '2027-01-03', total: '10'},
    {date: '2027-01-02', mood: 'calm'},
    {date: '2027-01-01', excerpt: 'Text only'},
  ]);
});
