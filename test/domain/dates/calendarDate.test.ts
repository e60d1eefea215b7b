import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getWeekdayIndex,
  isCalendarDate,
  toCalendarDate,
  toLocalInstant,
} from '@domain/dates/calendarDate';
import fc from 'fast-check';

const calendarDates = fc
  .date({min: new Date('2000-01-01'), max: new Date('2050-01-01'), noInvalidDate: true})
  .map(instant => instant.toISOString().slice(0, 10));

it.each([
  ['2024-10-28', 7, '2024-11-04'],
  ['2024-03-09', 2, '2024-03-11'],
  ['2024-02-28', 1, '2024-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %i days, giving %s', (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

it('clamps to the last day of a shorter month', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('counts exactly the days that were added', () => {
  fc.assert(
    fc.property(calendarDates, fc.integer({min: -800, max: 800}), (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

it.each(['00:00', '02:30', '23:59'])('keeps the date of a local instant at %s', time => {
  fc.assert(
    fc.property(calendarDates, date => {
      expect(toCalendarDate(toLocalInstant(date, time))).toBe(date);
    }),
    {examples: [['2024-03-10'], ['2024-11-03']]},
  );
});

it('returns 6 as the weekday index of Saturday 2 March 2024', () => {
  expect(getWeekdayIndex('2024-03-02')).toBe(6);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-1', ''])('rejects %p as a calendar date', text => {
  expect(isCalendarDate(text)).toBe(false);
});
