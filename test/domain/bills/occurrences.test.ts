import {
  findSettledDueDate,
  getDueDateOnOrAfter,
  getNextDueDate,
  getPreviousDueDate,
  listSettleableDueDates,
  listUnpaidDueDates,
} from '@domain/bills/occurrences';
import {addCalendarDays} from '@domain/dates/calendarDate';
import {CADENCES} from '@domain/types';
import fc from 'fast-check';

const OCCURRENCE_COUNTS_IN_10_YEARS = {weekly: 522, monthly: 120, quarterly: 40, yearly: 10};
const MONTH_COUNTS = {monthly: 1, quarterly: 3, yearly: 12};

function buildSchedule(cadence, anchorDate, nextDueDate = anchorDate) {
  return {cadence, anchorDate, nextDueDate};
}

/** An oracle on UTC arithmetic that shares no code with the implementation. */
function calculateExpectedDueDate({cadence, anchorDate}, index) {
  const [year, month, day] = anchorDate.split('-').map(Number);
  const monthIndex = month - 1 + index * MONTH_COUNTS[cadence];
  const timestamp =
    cadence === 'weekly'
      ? Date.UTC(year, month - 1, day + 7 * index)
      : Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0));
  return new Date(timestamp).toISOString().slice(0, 10);
}

const scheduleArbitrary = fc.record({
  cadence: fc.constantFrom(...CADENCES),
  anchorDate: fc.oneof(
    fc.constantFrom('2024-01-29', '2024-01-30', '2024-01-31', '2024-02-29', '2024-08-31'),
    fc.nat(1460).map(dayCount => addCalendarDays('2024-01-01', dayCount)),
  ),
});

describe('getNextDueDate', () => {
  it.each([
    ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
    ['monthly', '2027-01-31', '2027-03-31', '2027-04-30'],
    ['yearly', '2024-02-29', '2024-02-29', '2025-02-28'],
    ['yearly', '2024-02-29', '2027-02-28', '2028-02-29'],
    ['quarterly', '2026-11-30', '2027-02-28', '2027-05-30'],
    ['weekly', '2024-10-28', '2024-10-28', '2024-11-04'],
  ])('%s from %s: follows %s with %s', (cadence, anchorDate, dueDate, expectedDueDate) => {
    expect(getNextDueDate({cadence, anchorDate}, dueDate)).toBe(expectedDueDate);
  });

  it('never drifts over 10 years, for any cadence and start day', () => {
    fc.assert(
      fc.property(scheduleArbitrary, schedule => {
        const expectedDueDates = Array.from(
          {length: OCCURRENCE_COUNTS_IN_10_YEARS[schedule.cadence] + 1},
          (_, index) => calculateExpectedDueDate(schedule, index),
        );

        const nextDueDates = expectedDueDates.map(dueDate => getNextDueDate(schedule, dueDate));

        expect(nextDueDates.slice(0, -1)).toEqual(expectedDueDates.slice(1));
      }),
    );
  });
});

describe('getPreviousDueDate', () => {
  it('returns the preceding occurrence on both sides of the anchor', () => {
    fc.assert(
      fc.property(scheduleArbitrary, fc.integer({min: -40, max: 40}), (schedule, index) => {
        const dueDate = calculateExpectedDueDate(schedule, index);

        expect(getPreviousDueDate(schedule, dueDate)).toBe(
          calculateExpectedDueDate(schedule, index - 1),
        );
      }),
    );
  });
});

describe('getDueDateOnOrAfter', () => {
  it('returns the date itself when an occurrence is due on it', () => {
    expect(getDueDateOnOrAfter(buildSchedule('monthly', '2027-01-31'), '2027-04-30')).toBe(
      '2027-04-30',
    );
  });
});

describe('listUnpaidDueDates', () => {
  const june = {startDate: '2027-06-01', endDate: '2027-06-30'};

  it('starts at the next due date', () => {
    const schedule = buildSchedule('weekly', '2027-06-05', '2027-06-19');

    expect(listUnpaidDueDates(schedule, june)).toEqual(['2027-06-19', '2027-06-26']);
  });

  it('leaves out the occurrences before the range', () => {
    expect(listUnpaidDueDates(buildSchedule('monthly', '2027-03-31'), june)).toEqual([
      '2027-06-30',
    ]);
  });
});

describe('findSettledDueDate for rent that is next due on 1 May', () => {
  it.each([
    ['2027-05-20', '2027-05-01'],
    ['2027-04-26', '2027-05-01'],
    ['2027-04-17', '2027-05-01'],
    ['2027-04-16', '2027-04-01'],
    ['2027-01-30', '2027-02-01'],
  ])('assigns a payment on %s to %s', (paymentDate, expectedDueDate) => {
    expect(findSettledDueDate(buildSchedule('monthly', '2027-05-01'), paymentDate)).toBe(
      expectedDueDate,
    );
  });
});

describe('listSettleableDueDates', () => {
  it('offers nothing after the open occurrence', () => {
    expect(listSettleableDueDates(buildSchedule('monthly', '2027-05-01'), '2027-05-01')).toEqual([
      '2027-05-01',
      '2027-04-01',
      '2027-03-01',
      '2027-02-01',
    ]);
  });

  it('keeps a stored due date from an earlier schedule', () => {
    expect(listSettleableDueDates(buildSchedule('monthly', '2027-05-01'), '2026-06-15')).toContain(
      '2026-06-15',
    );
  });
});
