import {countDaysBetween} from '@domain/dates/calendarDate';
import type {Bill, CalendarDate} from '@domain/types';

const RECENT_PAYMENT_DAY_COUNT = 60;
const RECENT_USE_DAY_COUNT = 30;
const RENEWAL_NOTICE_DAY_COUNT = 14;

function isActiveSubscription({type, active}: Bill): boolean {
  return active && type === 'subscription';
}

/** The waste rule: active, paid in the last 60 days, and with no use in the last 30. */
export function isUnusedSubscription(
  bill: Bill,
  lastPaidDate: CalendarDate | null,
  today: CalendarDate,
): boolean {
  const isWithinDays = (date: CalendarDate | null, dayCount: number) =>
    date !== null && countDaysBetween(date, today) <= dayCount;
  return (
    isActiveSubscription(bill) &&
    isWithinDays(lastPaidDate, RECENT_PAYMENT_DAY_COUNT) &&
    !isWithinDays(bill.lastUsedAt, RECENT_USE_DAY_COUNT)
  );
}

/** Returns true from 14 days before a yearly subscription renews until the day that it does. */
export function isRenewingSoon(bill: Bill, today: CalendarDate): boolean {
  return (
    isActiveSubscription(bill) &&
    bill.cadence === 'yearly' &&
    bill.nextDueDate >= today &&
    countDaysBetween(today, bill.nextDueDate) <= RENEWAL_NOTICE_DAY_COUNT
  );
}
