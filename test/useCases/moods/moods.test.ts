import {loadExpense} from '@useCases/expenses/loadExpense';
import {loadJournalDay} from '@useCases/journal/loadJournalDay';
import {deleteMood} from '@useCases/moods/deleteMood';
import {listMoodEntries} from '@useCases/moods/listMoodEntries';
import {saveMood} from '@useCases/moods/saveMood';

import {addExpense, addMood, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function loadExpenseMood({id}) {
  return (await loadExpense(services, id)).mood;
}

it('gives a new expense the latest mood of its day', async () => {
  await addMood(services, 'stressed');
  await addMood(services, 'calm');

  expect(await loadExpenseMood(await addExpense(services))).toBe('calm');
});

it('gives a new expense no mood when only another day has one', async () => {
  await addMood(services, 'stressed', '2027-01-20');

  expect(await loadExpenseMood(await addExpense(services))).toBeNull();
});

it("assigns a past day's new mood to its expenses that have none", async () => {
  const expense = await addExpense(services, {localDate: '2027-01-05'});

  await addMood(services, 'happy', '2027-01-05');

  expect(await loadExpenseMood(expense)).toBe('happy');
});

it('keeps the mood of an expense after a later check-in and an edit', async () => {
  await addMood(services, 'stressed');
  const {id} = await addExpense(services);
  await addMood(services, 'calm');

  expect(await loadExpenseMood(await addExpense(services, {id, note: 'edited'}))).toBe('stressed');
});

it('gives an expense the mood of the day that it moves to', async () => {
  await addMood(services, 'stressed');
  await addMood(services, 'bored', '2027-01-20');
  const {id} = await addExpense(services);

  expect(await loadExpenseMood(await addExpense(services, {id, localDate: '2027-01-20'}))).toBe(
    'bored',
  );
});

it("keeps the day's mood when an earlier expense is tagged with another", async () => {
  await addMood(services, 'calm');

  const expense = await addExpense(services, {localTime: '09:30', mood: 'anxious'});

  expect(await loadExpenseMood(expense)).toBe('anxious');
  expect((await loadJournalDay(services, TEST_DATE)).mood).toBe('calm');
});

it("makes the latest tag the day's mood, even when an earlier expense has it too", async () => {
  await addExpense(services, {localTime: '09:00', mood: 'calm'});
  await addExpense(services, {localTime: '10:00', mood: 'anxious'});

  await addExpense(services, {localTime: '12:00', mood: 'calm'});

  expect((await loadJournalDay(services, TEST_DATE)).mood).toBe('calm');
});

it('corrects the entry that a tag created when the tag changes', async () => {
  const {id} = await addExpense(services, {mood: 'anxious'});

  await addExpense(services, {id, mood: 'happy'});

  expect(await listMoodEntries(services, TEST_DATE)).toMatchObject([{mood: 'happy'}]);
});

it('keeps a cleared mood cleared after an edit', async () => {
  await addMood(services, 'calm');
  const {id} = await addExpense(services, {mood: null});

  expect(await loadExpenseMood(await addExpense(services, {id, note: 'edited'}))).toBeNull();
});

it('applies a corrected mood to its expenses', async () => {
  const {id} = await addMood(services, 'sad');
  const expense = await addExpense(services);

  await saveMood(services, {id, date: TEST_DATE, mood: 'tired', intensity: 2});

  expect(await loadExpenseMood(expense)).toBe('tired');
});

it("moves a deleted mood's expenses to the latest remaining mood", async () => {
  const {id} = await addMood(services, 'sad');
  const expense = await addExpense(services);
  await addMood(services, 'tired');
  await addMood(services, 'calm');

  await deleteMood(services, id);

  expect(await loadExpenseMood(expense)).toBe('calm');
});

it("clears the link when the day's only mood is deleted", async () => {
  const moodEntry = await addMood(services, 'sad');
  const expense = await addExpense(services);

  await deleteMood(services, moodEntry.id);

  expect(await loadExpense(services, expense.id)).toMatchObject({moodEntryId: null});
});
