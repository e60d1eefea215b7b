import {loadBackupStatus} from '@useCases/backup/loadBackupStatus';
import {acknowledgeJournalConflict, deleteJournalEntry} from '@useCases/journal/editJournalEntry';

import {
  cloneJournal,
  createJournal,
  editFirstRow,
  exchangeArchives,
  exportArchive,
  findEntry,
  importArchive,
  previewArchive,
  writeText,
} from '../../support/backupBuilders';
import {addExpense, addMood, TEST_DATE} from '../../support/builders';

let first;
let second;

async function readTextsAfterExchange() {
  await exchangeArchives(first, second);
  return [(await findEntry(first))?.text, (await findEntry(second))?.text];
}

async function importSecondIntoFirst() {
  return importArchive(first, await exportArchive(second));
}

beforeEach(async () => {
  first = await createJournal();
  await writeText(first, 'Morning');
});

describe('two entries for one date', () => {
  beforeEach(async () => {
    second = await createJournal();
    await writeText(second, 'Evening');
  });

  it('merge into one that keeps both texts', async () => {
    expect(await readTextsAfterExchange()).toEqual(['Morning\n\nEvening', 'Morning\n\nEvening']);
  });

  it('are counted in the preview', async () => {
    const summary = await previewArchive(first, await exportArchive(second));

    expect(summary).toMatchObject({
      combinedEntryCount: 1,
      countsByTable: {journalEntries: {added: 0, updated: 1, removed: 0}},
    });
  });

  it('keep one text, without a conflict, when it contains the other', async () => {
    await writeText(second, 'Morning walk');

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({text: 'Morning walk', syncState: 'pending'});
  });

  it('merge beyond the typing limit of 10,000 characters', async () => {
    await writeText(first, 'a'.repeat(10_000));
    await writeText(second, 'b'.repeat(10_000));
    await importSecondIntoFirst();

    expect((await findEntry(await cloneJournal(first))).text).toHaveLength(20_002);
  });

  it('stay a conflict through a backup and a restore', async () => {
    await importSecondIntoFirst();

    const clone = await cloneJournal(first);

    expect([await findEntry(first), await findEntry(clone)]).toMatchObject([
      {syncState: 'conflict'},
      {syncState: 'conflict'},
    ]);
  });

  it('are not a conflict again once opened', async () => {
    await importSecondIntoFirst();
    await acknowledgeJournalConflict(first, TEST_DATE);

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({syncState: 'pending'});
  });

  it('are not merged again after the user edits the text', async () => {
    await importSecondIntoFirst();
    await writeText(first, 'All day');

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({text: 'All day'});
  });

  it('are one pending change until the next backup', async () => {
    await importSecondIntoFirst();
    const changesAfterMerge = await loadBackupStatus(first);

    await exportArchive(first);

    expect([changesAfterMerge, await loadBackupStatus(first)]).toMatchObject([
      {pendingChangeCount: 1},
      {pendingChangeCount: 0},
    ]);
  });

  it('have their expenses linked to the merged entry', async () => {
    const {id} = await addExpense(second);

    await importSecondIntoFirst();

    expect(await first.repository.expenses.getById(id)).toMatchObject({
      journalEntryId: (await findEntry(first)).id,
    });
  });

  it('leave an unlinked expense unlinked', async () => {
    const expense = await addExpense(second);
    await second.repository.expenses.save({
      ...expense,
      journalEntryId: null,
      isJournalUnlinked: true,
    });

    await importSecondIntoFirst();

    expect(await first.repository.expenses.getById(expense.id)).toMatchObject({
      journalEntryId: null,
    });
  });

  it("take the day's latest mood from either journal", async () => {
    await addMood(first, 'calm');
    const latestMood = await addMood(second, 'tired');
    await writeText(first, 'Night');

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({moodEntryId: latestMood.id});
  });
});

describe('one entry in two journals', () => {
  beforeEach(async () => {
    second = await cloneJournal(first);
  });

  it('takes an edit that was made in one of them', async () => {
    await writeText(second, 'Evening');

    expect(await readTextsAfterExchange()).toEqual(['Evening', 'Evening']);
  });

  it('takes two edits in a row without a backup between the imports', async () => {
    await writeText(second, 'Noon');
    await importSecondIntoFirst();
    await writeText(second, 'Evening');

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({text: 'Evening'});
  });

  it('keeps both texts when the local edit is pending', async () => {
    await writeText(first, 'Evening');

    await importSecondIntoFirst();

    expect(await findEntry(first)).toMatchObject({
      text: 'Morning\n\nEvening',
      syncState: 'conflict',
    });
  });

  it('keeps both texts when each edit has already been backed up', async () => {
    await writeText(first, 'Noon');
    await writeText(second, 'Evening');

    expect(await readTextsAfterExchange()).toEqual(['Noon\n\nEvening', 'Noon\n\nEvening']);
  });

  it('is deleted in both', async () => {
    await deleteJournalEntry(second, TEST_DATE);

    expect(await readTextsAfterExchange()).toEqual([undefined, undefined]);
  });

  it('survives a later deletion in a journal that never had its text', async () => {
    await writeText(first, 'Evening');
    await deleteJournalEntry(second, TEST_DATE);

    expect(await readTextsAfterExchange()).toEqual(['Evening', 'Evening']);
  });

  it('is replaced by an entry written after its deletion', async () => {
    await deleteJournalEntry(second, TEST_DATE);
    await writeText(second, 'Evening');

    expect(await readTextsAfterExchange()).toEqual(['Evening', 'Evening']);
  });

  it('is restored on request beside an entry written after its deletion', async () => {
    await deleteJournalEntry(first, TEST_DATE);
    await writeText(first, 'Evening');

    await importArchive(first, await exportArchive(second), {shouldRestoreDeleted: true});

    expect(await findEntry(first)).toMatchObject({text: 'Evening\n\nMorning'});
  });

  it('becomes two entries when its date was changed in the file', async () => {
    const changes = {date: '2027-01-20', text: 'Evening'};

    await importArchive(
      first,
      editFirstRow(await exportArchive(second), 'journalEntries', changes),
    );

    expect(await first.repository.journalEntries.listAll()).toMatchObject([
      {date: '2027-01-21', text: 'Morning'},
      changes,
    ]);
  });
});
