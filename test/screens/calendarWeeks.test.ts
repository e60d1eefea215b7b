import {buildCalendarWeeks} from '@screens/JournalScreen/mappers';

it.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 4],
  ['Saturday', 6, 6],
])(
  'puts Friday 1 January 2027 in its column when weeks start on %s',
  (_name, firstWeekdayIndex, expectedIndex) => {
    const [firstWeek] = buildCalendarWeeks('2027-01', firstWeekdayIndex);

    expect(firstWeek.indexOf('2027-01-01')).toBe(expectedIndex);
  },
);

it('has six rows when the month spans six weeks', () => {
  expect(buildCalendarWeeks('2027-01', 0)).toHaveLength(6);
});
