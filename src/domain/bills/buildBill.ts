import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import {AppError} from '@domain/AppError';
import {isCalendarDate, toCalendarDate} from '@domain/dates/calendarDate';
import {createEditStamp} from '@domain/entity';
import {requireName} from '@domain/labels';
import {assertValidAmount} from '@domain/money/amountInput';
import type {Bill, CalendarDate} from '@domain/types';

import {getDueDateOnOrAfter} from './occurrences';

export const DEFAULT_REMINDER_DAYS_BEFORE = 3;
export const MAX_REMINDER_DAYS_BEFORE = 14;

/** The caller generates `id` once, so submitting the same input twice writes one row. */
export interface BillInput
  extends
    Pick<Bill, 'id' | 'name' | 'type' | 'expectedAmount' | 'currency' | 'cadence' | 'nextDueDate'>,
    Partial<Pick<Bill, 'reminderDaysBefore' | 'lastUsedAt' | 'active' | 'autopay'>> {
  /** Saved as Other when absent. */
  categoryId?: string | null;
}

function assertValidReminderDays(dayCount: number): void {
  if (!Number.isInteger(dayCount) || dayCount < 0 || dayCount > MAX_REMINDER_DAYS_BEFORE) {
    throw new AppError(
      'reminderDaysInvalid',
      `reminderDaysBefore must be an integer from 0 to 14, received ${dayCount}`,
    );
  }
}

function assertValidDueDate(date: CalendarDate): void {
  if (!isCalendarDate(date)) {
    throw new AppError('dueDateInvalid', `nextDueDate must be a calendar date, received ${date}`);
  }
}

/** An edit keeps the anchor while its due date is on the stored schedule, so the 31st survives February. */
function resolveAnchorDate({cadence, nextDueDate}: BillInput, previous: Bill | null): CalendarDate {
  const isOnSchedule =
    previous?.cadence === cadence &&
    nextDueDate >= previous.anchorDate &&
    nextDueDate === getDueDateOnOrAfter(previous, nextDueDate);
  return isOnSchedule ? previous.anchorDate : nextDueDate;
}

/** Returns the row that stores `input`. Throws an AppError when a field is invalid. */
export function buildBill(input: BillInput, previous: Bill | null, now: Date): Bill {
  const {cadence, active = true, reminderDaysBefore = DEFAULT_REMINDER_DAYS_BEFORE} = input;
  assertValidAmount(input.expectedAmount, input.currency);
  assertValidReminderDays(reminderDaysBefore);
  assertValidDueDate(input.nextDueDate);
  const today = toCalendarDate(now);
  const anchorDate = resolveAnchorDate(input, previous);
  const resumesFromToday = active && previous?.active === false && input.nextDueDate < today;
  return {
    id: input.id,
    name: requireName(input.name),
    type: input.type,
    expectedAmount: input.expectedAmount,
    currency: input.currency,
    cadence,
    anchorDate,
    nextDueDate: resumesFromToday
      ? getDueDateOnOrAfter({cadence, anchorDate}, today)
      : input.nextDueDate,
    reminderDaysBefore,
    lastUsedAt: input.lastUsedAt ?? null,
    active,
    autopay: input.autopay ?? false,
    categoryId: input.categoryId ?? OTHER_CATEGORY_ID,
    ...createEditStamp(now, previous),
  };
}
