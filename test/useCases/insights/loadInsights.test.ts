import {loadInsights} from '@useCases/insights/loadInsights';
import {saveJournalText} from '@useCases/journal/editJournalEntry';

import {addExpense, addMood, deleteCachedRate, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addDays, addPaidBill} from '../../support/insightBuilders';

let services;

function loadMonth(month = '2027-01') {
  return loadInsights(services, {month, today: TEST_DATE});
}

beforeEach(async () => {
  services = await createTestServices();
});

it('returns null for a journal without expenses', async () => {
  await addMood(services, 'calm');

  expect(await loadMonth()).toBeNull();
});

it('counts an unconverted expense instead of adding it', async () => {
  await deleteCachedRate(services, 'EUR');
  await addExpense(services, {amount: '5'});
  await addExpense(services, {amount: '100', currency: 'EUR'});

  expect(await loadMonth()).toMatchObject({total: '5', unconvertedCount: 1});
});

it('attributes a bill payment to no mood', async () => {
  await addDays(services, '2027-01-03', [{mood: 'happy', total: '20'}]);
  await addPaidBill(services, ['1500'], {nextDueDate: '2027-02-03'});

  const {breakdowns} = await loadMonth();

  expect(breakdowns.mood).toMatchObject([
    {key: 'billPayments', total: '1500'},
    {key: 'happy', total: '20'},
  ]);
});

describe('with expenses since 1 November', () => {
  beforeEach(async () => {
    await addExpense(services, {amount: '1', localDate: '2026-11-01'});
    await addExpense(services, {amount: '2', localDate: '2026-11-30'});
    await addExpense(services, {amount: '40', localDate: '2026-12-21'});
    await addExpense(services, {amount: '500', localDate: '2026-12-22'});
  });

  it('compares the current month with the same days of the previous one', async () => {
    expect(await loadMonth()).toMatchObject({previousMonth: {month: '2026-12', total: '40'}});
  });

  it('compares a past month with the whole previous one', async () => {
    expect(await loadMonth('2026-12')).toMatchObject({
      previousMonth: {month: '2026-11', total: '3'},
    });
  });

  it('gives a past month no estimate', async () => {
    expect(await loadMonth('2026-12')).toMatchObject({total: '540', estimate: null});
  });

  it('returns six monthly totals, with 0 for an empty month', async () => {
    const {monthlyTotals} = await loadMonth();

    expect(monthlyTotals.map(({total}) => total)).toEqual(['0', '0', '0', '3', '540', '0']);
  });
});

it('makes no comparison with a month in which the journal started late', async () => {
  await addExpense(services, {localDate: '2026-12-20'});

  expect(await loadMonth()).toMatchObject({previousMonth: null});
});

describe('overspend days', () => {
  beforeEach(() => addDays(services, '2026-12-25', [{total: '20'}], 7));

  it('has the mood, main category and excerpt of each', async () => {
    await addMood(services, 'stressed');
    await addExpense(services, {amount: '12', categoryId: 'coffee'});
    await addExpense(services, {amount: '80', categoryId: 'dining'});
    await saveJournalText(services, {date: TEST_DATE, text: 'Deadline moved up again.'});

    const {overspend} = await loadMonth();

    expect(overspend.days).toMatchObject([
      {
        date: TEST_DATE,
        total: '92',
        medianTotal: '20',
        mood: 'stressed',
        mainCategoryId: 'dining',
        excerpt: 'Deadline moved up again.',
      },
    ]);
  });

  it('excludes bill payments', async () => {
    await addPaidBill(services, ['1500'], {nextDueDate: '2027-02-03'});

    expect(await loadMonth()).toMatchObject({overspend: {days: []}});
  });
});

it('lists rising and falling bills, and no flat one', async () => {
  await addPaidBill(services, ['40', '42', '45', '48'], {name: 'Electricity'});
  await addPaidBill(services, ['30', '27', '24'], {name: 'Mobile'});
  await addPaidBill(services, ['900', '900', '900'], {name: 'Rent'});

  expect(await loadMonth()).toMatchObject({
    trendingBills: [
      {bill: {name: 'Electricity'}, direction: 'rising', firstAmount: '40', amount: '48'},
      {bill: {name: 'Mobile'}, direction: 'falling', firstAmount: '30', amount: '24'},
    ],
  });
});

it('totals waste as a monthly equivalent', async () => {
  const subscription = {type: 'subscription', nextDueDate: '2027-02-11'};
  await addPaidBill(services, ['120'], {...subscription, expectedAmount: '120', cadence: 'yearly'});
  await addPaidBill(services, ['10'], {...subscription, expectedAmount: '10', cadence: 'weekly'});

  expect(await loadMonth()).toMatchObject({waste: {monthlyTotal: '53.33'}});
});
