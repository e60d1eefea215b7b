import {countDaysBetween} from '@domain/dates/calendarDate';
import type {BillNotice, PlannedReminder} from '@domain/reminders/planReminders';
import type {Reminder} from '@services/ReminderScheduler';
import type {TFunction} from 'i18next';

type ReminderContent = Pick<Reminder, 'title' | 'body' | 'target'>;

function describeDueDate({date, dueDate}: BillNotice, t: TFunction): string {
  const dayCount = countDaysBetween(date, dueDate);
  if (dayCount < 0) {
    return t('reminders.bill.overdue');
  }
  return dayCount === 0
    ? t('reminders.bill.dueToday')
    : t('reminders.bill.dueIn', {count: dayCount});
}

function formatBillNotices(
  notices: readonly BillNotice[],
  t: TFunction,
  hidesBillNames: boolean,
): ReminderContent {
  const [firstNotice] = notices;
  if (firstNotice && notices.length === 1) {
    return {
      title: hidesBillNames ? t('reminders.bill.privateTitle') : firstNotice.bill.name,
      body: describeDueDate(firstNotice, t),
      target: {screen: 'bill', billId: firstNotice.bill.id},
    };
  }
  return {
    title: t('reminders.bill.groupTitle', {total: notices.length}),
    body: hidesBillNames
      ? t('reminders.bill.privateGroupBody')
      : notices.map(notice => notice.bill.name).join(', '),
    target: {screen: 'bills'},
  };
}

/** Returns the notification for `reminder`. It can appear on a lock screen, so it has no amount. */
export function formatReminder(
  reminder: PlannedReminder,
  t: TFunction,
  hidesBillNames: boolean,
): Reminder {
  const {date, time} = reminder;
  if (reminder.kind === 'bills') {
    const content = formatBillNotices(reminder.notices, t, hidesBillNames);
    return {id: `bills-${date}`, date, time, repeatsDaily: false, ...content};
  }
  return {
    id: 'daily',
    date,
    time,
    repeatsDaily: true,
    title: t('reminders.daily.title'),
    body: t('reminders.daily.body'),
    target: {screen: 'today'},
  };
}
