import {listWeekdayIndexes} from '@domain/dates/calendarDate';
import {BREAKDOWN_GROUPS, buildGroupFilter} from '@domain/insights/breakdown';
import {accumulateDailyTotals, sumWeekdaySpending} from '@domain/insights/monthSeries';
import {DAY_PERIODS} from '@domain/insights/periods';
import {sumTotals} from '@domain/money/statistics';
import {MOODS} from '@domain/types';
import {loadInsights} from '@useCases/insights/loadInsights';
import Decimal from 'decimal.js';
import fc from 'fast-check';

import {addExpense, addMood, TEST_DATE} from '../../support/builders';
import {createTestServices} from '../../support/createTestServices';

const expenseArbitrary = fc.record({
  amount: fc
    .bigInt({min: 1n, max: 10n ** 12n})
    .map(thousandths => Decimal.div(String(thousandths), 1000).toFixed()),
  localDate: fc.constantFrom('2027-01-01', '2027-01-08', '2027-01-10', TEST_DATE),
  localTime: fc.constantFrom(
    null,
    '00:00',
    '04:59',
    '05:00',
    '11:59',
    '12:00',
    '17:00',
    '20:59',
    '21:00',
  ),
  categoryId: fc.constantFrom('dining', 'coffee', 'other'),
  kindId: fc.constantFrom(null, 'need', 'treat'),
  dayMood: fc.constantFrom(null, ...MOODS),
});

/** Calls `assertProperty` with the insights of random months in a three-decimal currency. */
function checkProperty(assertProperty) {
  const property = fc.asyncProperty(fc.array(expenseArbitrary, {minLength: 1}), async expenses => {
    const services = await createTestServices({settings: {homeCurrency: 'BHD'}});
    for (const {dayMood, ...fields} of expenses) {
      if (dayMood) {
        await addMood(services, dayMood, fields.localDate);
      }
      await addExpense(services, {...fields, currency: 'BHD'});
    }
    const insights = await loadInsights(services, {month: '2027-01', today: TEST_DATE});
    const expectedTotal = Decimal.sum(...expenses.map(({amount}) => amount)).toFixed();
    await assertProperty({insights, expectedTotal, totals: services.repository.totals});
  });
  return fc.assert(property, {numRuns: 10});
}

it('sums the month in SQL as decimal.js does', () =>
  checkProperty(({insights, expectedTotal}) => expect(insights.total).toBe(expectedTotal)));

it.each(BREAKDOWN_GROUPS)('has a %s breakdown that adds up to the total', group =>
  checkProperty(({insights, expectedTotal}) =>
    expect(sumTotals(insights.breakdowns[group])).toBe(expectedTotal),
  ),
);

it('has weekday totals that add up to the total', () =>
  checkProperty(({insights, expectedTotal}) => {
    const weekdays = listWeekdayIndexes(0).map(index =>
      sumWeekdaySpending(insights.dailyTotals, index),
    );
    expect(sumTotals(weekdays)).toBe(expectedTotal);
  }));

it('has time-of-day totals that add up to the total', () =>
  checkProperty(({insights, expectedTotal}) =>
    expect(sumTotals(insights.dayPeriodTotals)).toBe(expectedTotal),
  ));

it('has a running total that ends at the total', () =>
  checkProperty(({insights, expectedTotal}) =>
    expect(accumulateDailyTotals(insights.dailyTotals, TEST_DATE).at(-1)).toBe(expectedTotal),
  ));

it.each(BREAKDOWN_GROUPS)('has a filter whose expenses add up to each %s slice', group =>
  checkProperty(async ({insights, totals}) => {
    for (const {key, total} of insights.breakdowns[group]) {
      expect(
        await totals.sumMatching({...insights.range, ...buildGroupFilter(group, [key])}),
      ).toMatchObject({total});
    }
  }),
);

it.each(DAY_PERIODS)('has a filter whose expenses add up to the $name bar', timeRange =>
  checkProperty(async ({insights, totals}) => {
    const total = sumTotals(insights.dayPeriodTotals.filter(({key}) => key === timeRange.name));
    expect(await totals.sumMatching({...insights.range, timeRange})).toMatchObject({total});
  }),
);
