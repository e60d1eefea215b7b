import {addCalendarDays} from '@domain/dates/calendarDate';
import {planReminders} from '@domain/reminders/planReminders';
import {CADENCES} from '@domain/types';
import fc from 'fast-check';

import {buildStoredBill} from '../../support/billBuilders';

const BILLS_ONLY = {dailyReminderTime: null, areBillRemindersEnabled: true};
const WITH_DAILY = {...BILLS_ONLY, dailyReminderTime: '21:00'};
const JUNE_FIRST = new Date('2027-06-01T12:00');

function listFirstDates(overrides, now = JUNE_FIRST) {
  const bill = buildStoredBill({nextDueDate: '2027-06-10', reminderDaysBefore: 3, ...overrides});
  return planReminders([bill], BILLS_ONLY, now)
    .slice(0, 4)
    .map(reminder => reminder.date);
}

describe("a monthly bill due on 10 June with 3 days' notice", () => {
  it('gets 7 June, one overdue notice, then the 7th of each later month', () => {
    expect(listFirstDates({})).toEqual(['2027-06-07', '2027-06-11', '2027-07-07', '2027-08-07']);
  });

  it('gets no overdue notice with autopay', () => {
    expect(listFirstDates({autopay: true})).toEqual([
      '2027-06-07',
      '2027-07-07',
      '2027-08-07',
      '2027-09-07',
    ]);
  });

  it('keeps the notice of 7 June until 09:00 on that day', () => {
    expect(listFirstDates({}, new Date('2027-06-07T08:59'))[0]).toBe('2027-06-07');
  });

  it('gets a notice on the due date once the advance notice has passed', () => {
    expect(listFirstDates({}, new Date('2027-06-07T09:00'))[0]).toBe('2027-06-10');
  });

  it('does not repeat the overdue notice', () => {
    expect(listFirstDates({}, new Date('2027-06-15T12:00'))[0]).toBe('2027-07-07');
  });

  it('gets nothing while inactive', () => {
    expect(listFirstDates({active: false})).toEqual([]);
  });
});

it('groups the bills of one day into one reminder', () => {
  const bills = [
    buildStoredBill({name: 'Rent', nextDueDate: '2027-06-10', reminderDaysBefore: 3}),
    buildStoredBill({name: 'Water', nextDueDate: '2027-06-07', reminderDaysBefore: 0}),
  ];

  expect(planReminders(bills, BILLS_ONLY, JUNE_FIRST)[0]).toMatchObject({
    date: '2027-06-07',
    notices: [{bill: {name: 'Rent'}}, {bill: {name: 'Water'}}],
  });
});

it('mentions only the overdue occurrence when the next notice falls on the same day', () => {
  const bill = buildStoredBill({
    cadence: 'weekly',
    nextDueDate: '2027-06-10',
    reminderDaysBefore: 6,
  });

  expect(planReminders([bill], BILLS_ONLY, JUNE_FIRST)[1]).toMatchObject({
    date: '2027-06-11',
    notices: [{dueDate: '2027-06-10'}],
  });
});

it('plans only the daily reminder while bill reminders are off', () => {
  const settings = {...WITH_DAILY, areBillRemindersEnabled: false};

  expect(planReminders([buildStoredBill()], settings, JUNE_FIRST)).toEqual([
    {kind: 'daily', date: '2027-06-01', time: '21:00'},
  ]);
});

it('starts the daily reminder tomorrow when its time has passed', () => {
  expect(planReminders([], WITH_DAILY, new Date('2027-06-01T22:00'))).toMatchObject([
    {date: '2027-06-02'},
  ]);
});

it('fits 30 bills and the daily reminder in 48 notifications, earliest first', () => {
  const billArbitrary = fc
    .record({
      cadence: fc.constantFrom(...CADENCES),
      nextDueDate: fc.nat(120).map(dayCount => addCalendarDays('2027-05-01', dayCount)),
      reminderDaysBefore: fc.nat(14),
      autopay: fc.boolean(),
    })
    .map(buildStoredBill);
  fc.assert(
    fc.property(fc.array(billArbitrary, {minLength: 30, maxLength: 30}), bills => {
      const [dailyReminder, ...billReminders] = planReminders(bills, WITH_DAILY, JUNE_FIRST);
      const dates = billReminders.map(reminder => reminder.date);

      expect(dailyReminder.kind).toBe('daily');
      expect(dates).toHaveLength(47);
      expect(dates).toEqual([...new Set(dates)].sort());
    }),
    {numRuns: 30},
  );
});
