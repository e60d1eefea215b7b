import {loadConnections} from '@useCases/insights/loadConnections';

import {addExpense, deleteCachedRate, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';
import {addDays, addPaidBill, HAPPY_DAY, STRESSED_DAY} from '../../support/insightBuilders';

const CALM_DAY = {mood: 'calm', total: '20'};

let services;

function loadPeriod(period = 'all') {
  return loadConnections(services, {period, today: TEST_DATE});
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('mood averages', () => {
  it('excludes bill payments', async () => {
    await addDays(services, '2027-01-01', [CALM_DAY], 3);
    await addPaidBill(services, ['1500'], {nextDueDate: '2027-02-03'});

    expect(await loadPeriod()).toMatchObject({
      averages: [{mood: 'calm', average: '20', dayCount: 3}],
    });
  });

  it('reports the day count of a mood below 3 days instead of an average', async () => {
    await addDays(services, '2027-01-01', [CALM_DAY], 2);

    expect(await loadPeriod()).toMatchObject({
      averages: [],
      moodsBelowMinimum: [{mood: 'calm', dayCount: 2}],
    });
  });

  it('assigns the whole day to its latest mood', async () => {
    await addDays(services, '2027-01-01', [{mood: 'stressed', total: '50'}], 3);
    await addDays(services, '2027-01-01', [{mood: 'calm', total: '10'}], 3);

    expect(await loadPeriod()).toMatchObject({
      averages: [{mood: 'calm', average: '60', dayCount: 3}],
    });
  });

  it('counts a mood day without spending as 0', async () => {
    await addDays(services, '2027-01-01', [
      {mood: 'calm', total: '30'},
      {mood: 'calm'},
      {mood: 'calm'},
    ]);

    expect(await loadPeriod()).toMatchObject({averages: [{average: '10', noSpendDayCount: 2}]});
  });

  it('ignores days without a mood', async () => {
    await addDays(services, '2027-01-01', [CALM_DAY, {total: '500'}], 6);

    expect(await loadPeriod()).toMatchObject({averages: [{average: '20'}]});
  });

  it('ignores mood days before the first expense', async () => {
    await addDays(services, '2026-12-20', [{mood: 'calm'}], 20);
    await addDays(services, '2027-01-10', [CALM_DAY], 3);

    expect(await loadPeriod()).toMatchObject({averages: [{average: '20', dayCount: 3}]});
  });

  it('ignores mood days in a month without expenses', async () => {
    await addExpense(services, {localDate: '2024-01-01'});
    await addDays(services, '2026-12-01', [{mood: 'calm'}], 31);
    await addDays(services, '2027-01-10', [CALM_DAY], 3);

    expect(await loadPeriod()).toMatchObject({averages: [{average: '20', dayCount: 3}]});
  });

  it('covers 30 days including today in the month period', async () => {
    await addDays(services, '2026-12-21', [CALM_DAY], 5);

    expect(await loadPeriod('month')).toMatchObject({
      averages: [{dates: ['2026-12-23', '2026-12-24', '2026-12-25']}],
    });
  });

  it('counts an unconverted expense and does not call its day a no-spend day', async () => {
    await deleteCachedRate(services, 'JPY');
    await addDays(services, '2027-01-01', [CALM_DAY, CALM_DAY, {...CALM_DAY, currency: 'JPY'}]);

    expect(await loadPeriod()).toMatchObject({
      unconvertedCount: 1,
      averages: [{total: '40', noSpendDayCount: 0, lowSpendDates: []}],
    });
  });

  it('lists the days at or below half of the average as low-spend days', async () => {
    await addDays(services, '2027-01-01', [
      {mood: 'calm', total: '10'},
      {mood: 'calm', total: '10.01'},
      {mood: 'calm', total: '39.99'},
    ]);

    expect(await loadPeriod()).toMatchObject({averages: [{lowSpendDates: ['2027-01-01']}]});
  });
});

describe('comparison', () => {
  it('is null with one mood', async () => {
    await addDays(services, '2027-01-01', [CALM_DAY], 3);

    expect(await loadPeriod()).toMatchObject({comparison: null});
  });

  it('is an early look at the highest and lowest mood at 29 days', async () => {
    await addDays(services, '2026-12-01', [STRESSED_DAY, HAPPY_DAY], 29);

    expect(await loadPeriod()).toMatchObject({
      comparison: {
        isClear: false,
        subject: {mood: 'stressed', average: '2480'},
        baseline: {mood: 'happy', average: '790'},
      },
    });
  });

  it('is clear at 30 days', async () => {
    await addDays(services, '2026-12-01', [STRESSED_DAY, HAPPY_DAY], 30);

    expect(await loadPeriod()).toMatchObject({
      comparison: {isClear: true, subject: {mood: 'stressed'}},
    });
  });

  it('is not clear in a period that shows the opposite direction', async () => {
    await addDays(services, '2026-11-01', [STRESSED_DAY, HAPPY_DAY], 30);
    await addDays(services, '2027-01-01', [{mood: 'stressed', total: '5'}, HAPPY_DAY], 6);

    expect(await loadPeriod('month')).toMatchObject({comparison: {isClear: false}});
  });

  it('compares a clear mood with the most frequent cheaper mood, not the cheapest', async () => {
    await addDays(services, '2026-12-01', [STRESSED_DAY, HAPPY_DAY], 30);
    await addDays(services, '2027-01-01', [CALM_DAY], 3);

    expect(await loadPeriod()).toMatchObject({comparison: {baseline: {mood: 'happy'}}});
  });
});

describe('source of the difference', () => {
  beforeEach(() =>
    addDays(
      services,
      '2027-01-01',
      [
        {...CALM_DAY, categoryId: 'groceries'},
        {...CALM_DAY, mood: 'stressed', categoryId: 'groceries'},
      ],
      6,
    ),
  );

  async function addStressedExpenses(fields) {
    for (const categoryId of ['dining', 'shopping', 'travel']) {
      await addExpense(services, {localDate: '2027-01-02', categoryId, localTime: null, ...fields});
    }
  }

  it('names the category and time of day that hold most of it', async () => {
    await addStressedExpenses({categoryId: 'dining', localTime: '01:30'});

    expect(await loadPeriod()).toMatchObject({
      differenceSource: {group: 'category', id: 'dining', dayPeriod: 'night'},
    });
  });

  it('names the kind when no category holds most of it', async () => {
    await addStressedExpenses({kindId: 'impulse'});

    expect(await loadPeriod()).toMatchObject({
      differenceSource: {group: 'kind', id: 'impulse', dayPeriod: null},
    });
  });

  it('is null when it is spread evenly', async () => {
    await addStressedExpenses({});

    expect(await loadPeriod()).toMatchObject({differenceSource: null});
  });
});
