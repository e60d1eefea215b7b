import {calculateTypicalDay, findOverspendDays} from '@domain/insights/overspend';

import {buildDays} from '../../support/insightBuilders';

const START_DATE = '2027-01-01';
const TYPICAL_WEEK = Array(7).fill('20');

function buildDailyTotals(amounts) {
  return buildDays(
    START_DATE,
    amounts.map(nonBillTotal => ({nonBillTotal})),
  );
}

describe('findOverspendDays', () => {
  it('omits 30.00 when the median is 20', () => {
    expect(findOverspendDays(buildDailyTotals([...TYPICAL_WEEK, '30.00']), START_DATE)).toEqual([]);
  });

  it('returns 30.01 when the median is 20', () => {
    expect(findOverspendDays(buildDailyTotals([...TYPICAL_WEEK, '30.01']), START_DATE)).toEqual([
      {date: '2027-01-08', total: '30.01', medianTotal: '20', isThirtyDayHigh: true},
    ]);
  });

  it('returns nothing after only 6 days with spending', () => {
    expect(
      findOverspendDays(buildDailyTotals([...Array(6).fill('20'), '0', '500']), START_DATE),
    ).toEqual([]);
  });

  it('marks only a day above the previous 30 as a high', () => {
    expect(
      findOverspendDays(buildDailyTotals([...TYPICAL_WEEK, '90', '90']), START_DATE),
    ).toMatchObject([
      {date: '2027-01-09', isThirtyDayHigh: false},
      {date: '2027-01-08', isThirtyDayHigh: true},
    ]);
  });
});

describe('calculateTypicalDay', () => {
  it('ignores days without spending', () => {
    const dailyTotals = buildDailyTotals([...TYPICAL_WEEK, ...Array(10).fill('0')]);

    expect(calculateTypicalDay(dailyTotals, '2027-01-20').medianTotal).toBe('20');
  });

  it('averages the two middle days of an even count', () => {
    const dailyTotals = buildDailyTotals(['100', '9', '30', '21', '5', '20', '8', '70']);

    expect(calculateTypicalDay(dailyTotals, '2027-01-20').medianTotal).toBe('20.5');
  });

  it('includes the day 30 days earlier', () => {
    expect(calculateTypicalDay(buildDailyTotals(TYPICAL_WEEK), '2027-01-31')).toEqual({
      medianTotal: '20',
      missingDayCount: 0,
    });
  });

  it('excludes the day 31 days earlier', () => {
    expect(calculateTypicalDay(buildDailyTotals(TYPICAL_WEEK), '2027-02-01')).toEqual({
      medianTotal: null,
      missingDayCount: 1,
    });
  });
});
