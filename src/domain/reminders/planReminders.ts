import {getDueDateOnOrAfter, getNextDueDate} from '@domain/bills/occurrences';
import {addCalendarDays, toCalendarDate, toTimeOfDay} from '@domain/dates/calendarDate';
import type {Settings} from '@domain/settings';
import type {Bill, CalendarDate, TimeOfDay} from '@domain/types';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_PENDING_COUNT = 48;
const BILL_REMINDER_TIME: TimeOfDay = '09:00';

/** On `date`, a notification mentions the occurrence of `bill` that is due on `dueDate`. */
export interface BillNotice {
  date: CalendarDate;
  bill: Bill;
  dueDate: CalendarDate;
  /** An advance notice recurs for each later occurrence. A follow-up is for the open one only. */
  kind: 'advance' | 'followUp';
}

export type PlannedReminder = {date: CalendarDate; time: TimeOfDay} & (
  {kind: 'daily'} | {kind: 'bills'; notices: BillNotice[]}
);

/** Returns today while `time` is still ahead, and otherwise tomorrow. */
function getFirstDeliveryDate(time: TimeOfDay, now: Date): CalendarDate {
  return addCalendarDays(toCalendarDate(now), toTimeOfDay(now) < time ? 0 : 1);
}

export function getReminderDate(bill: Bill, dueDate: CalendarDate): CalendarDate {
  return addCalendarDays(dueDate, -bill.reminderDaysBefore);
}

function createAdvanceNotice(bill: Bill, dueDate: CalendarDate): BillNotice {
  return {kind: 'advance', date: getReminderDate(bill, dueDate), bill, dueDate};
}

function findFirstAdvanceNotice(bill: Bill, startDate: CalendarDate): BillNotice {
  const minDueDate = addCalendarDays(startDate, bill.reminderDaysBefore);
  const dueDate =
    bill.nextDueDate < minDueDate ? getDueDateOnOrAfter(bill, minDueDate) : bill.nextDueDate;
  return createAdvanceNotice(bill, dueDate);
}

/**
 * A bill without `autopay` gets one overdue notice, the day after it is due. Once its advance
 * notice has passed, as for a bill added at short notice, it also gets one on the due date.
 */
function listFollowUpNotices(bill: Bill, startDate: CalendarDate): BillNotice[] {
  if (bill.autopay) {
    return [];
  }
  const dueDate = bill.nextDueDate;
  const overdueDate = addCalendarDays(dueDate, 1);
  const dates = getReminderDate(bill, dueDate) < startDate ? [dueDate, overdueDate] : [overdueDate];
  return dates
    .filter(date => date >= startDate)
    .map(date => ({kind: 'followUp', date, bill, dueDate}));
}

function keepFirstNoticePerBill(notices: BillNotice[]): BillNotice[] {
  return notices.filter(notice => notice === notices.find(other => other.bill === notice.bill));
}

/** Merges the notices of all `bills` in date order, one reminder a day, up to `maxCount`. */
function planBillReminders(
  bills: readonly Bill[],
  startDate: CalendarDate,
  maxCount: number,
): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  let queue = bills.flatMap(bill => [
    ...listFollowUpNotices(bill, startDate),
    findFirstAdvanceNotice(bill, startDate),
  ]);
  while (queue.length > 0 && reminders.length < maxCount) {
    const {date} = queue.reduce((earliest, notice) =>
      notice.date < earliest.date ? notice : earliest,
    );
    const notices = queue.filter(notice => notice.date === date);
    const nextNotices = notices
      .filter(notice => notice.kind === 'advance')
      .map(({bill, dueDate}) => createAdvanceNotice(bill, getNextDueDate(bill, dueDate)));
    reminders.push({
      kind: 'bills',
      date,
      time: BILL_REMINDER_TIME,
      notices: keepFirstNoticePerBill(notices),
    });
    queue = queue.filter(notice => notice.date !== date).concat(nextNotices);
  }
  return reminders;
}

/** Returns the repeating daily reminder, then the bill reminders, earliest first. */
export function planReminders(
  bills: readonly Bill[],
  {
    dailyReminderTime: time,
    areBillRemindersEnabled,
  }: Pick<Settings, 'dailyReminderTime' | 'areBillRemindersEnabled'>,
  now: Date,
): PlannedReminder[] {
  const dailyReminders: PlannedReminder[] = time
    ? [{kind: 'daily', date: getFirstDeliveryDate(time, now), time}]
    : [];
  const billReminders = planBillReminders(
    areBillRemindersEnabled ? bills.filter(bill => bill.active) : [],
    getFirstDeliveryDate(BILL_REMINDER_TIME, now),
    MAX_PENDING_COUNT - dailyReminders.length,
  );
  return [...dailyReminders, ...billReminders];
}
