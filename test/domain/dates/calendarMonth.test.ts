import {getMonthRange, offsetMonth} from '@domain/dates/calendarMonth';

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({startDate: '2028-02-01', endDate: '2028-02-29'});
});

it('offsets a month across a year boundary', () => {
  expect(offsetMonth('2027-01', -2)).toBe('2026-11');
});
