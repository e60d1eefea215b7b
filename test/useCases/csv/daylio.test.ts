import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {addExpense} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {
  buildDaylioFile,
  buildStatement,
  importText,
  listStoredExpenses,
  planText,
} from '../../support/csvBuilders';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const DATE = '2027-01-13';
const DAYLIO_FILE = buildDaylioFile(
  `${DATE},21:00,bad,Long meeting.`,
  `${DATE},08:00,good,Slept well.`,
);
const STATEMENT = buildStatement(`${DATE},Metro,2.90`);

it('maps mood names by their defaults', async () => {
  await importText(services, DAYLIO_FILE);

  expect(await services.repository.moodEntries.listByDate(DATE)).toMatchObject([
    {mood: 'sad', intensity: 3},
    {mood: 'happy', intensity: 3},
  ]);
});

it('keeps the order of two entries of one minute', async () => {
  await importText(services, buildDaylioFile(`${DATE},20:00,rad`, `${DATE},20:00,meh`));

  expect(await services.repository.moodEntries.listByDate(DATE)).toMatchObject([
    {mood: 'celebrating'},
    {mood: 'bored'},
  ]);
});

it('rejects a custom mood name that the user has not mapped', async () => {
  await expect(
    importText(services, buildDaylioFile(`${DATE},20:00,frazzled`)),
  ).rejects.toMatchObject({code: 'csvMoodUnmapped'});
});

it("adds the notes below the day's text, oldest first", async () => {
  await saveJournalText(services, {date: DATE, text: 'My own words.'});

  await importText(services, DAYLIO_FILE);

  expect(await services.repository.journalEntries.findByDate(DATE)).toMatchObject({
    text: 'My own words.\n\nSlept well.\n\nLong meeting.',
  });
});

it.each([
  ['moods', DAYLIO_FILE, STATEMENT],
  ['expenses', STATEMENT, DAYLIO_FILE],
])(
  'links expenses to the latest mood and the journal when %s come first',
  async (_order, firstText, secondText) => {
    await importText(services, firstText);
    await importText(services, secondText);

    expect(await listStoredExpenses(services)).toMatchObject([
      {mood: 'sad', journalEntryId: expect.any(String)},
    ]);
  },
);

it('leaves the mood that an expense already has', async () => {
  await addExpense(services, {localDate: DATE, mood: 'calm'});

  await importText(services, DAYLIO_FILE);

  expect(await listStoredExpenses(services)).toMatchObject([{mood: 'calm'}]);
});

it('plans no entry twice, even after its mood was renamed', async () => {
  await importText(services, DAYLIO_FILE);

  expect(await planText(services, DAYLIO_FILE.replace('good', 'great'))).toMatchObject({moods: []});
});
