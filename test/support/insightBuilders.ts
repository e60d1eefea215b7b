import {addCalendarDays} from '@domain/dates/calendarDate';
import {generateInsights} from '@useCases/insights/generateInsights';
import {loadInbox} from '@useCases/insights/inbox';

import {addBill, addPastPayments} from './billBuilders';
import {addExpense, addMood, TEST_DATE} from './builders';

export const STRESSED_DAY = {mood: 'stressed', total: '2480'};
export const HAPPY_DAY = {mood: 'happy', total: '790'};

/** Returns `dayCount` consecutive days from `startDate` that cycle through `pattern`. */
export function buildDays(startDate, pattern, dayCount = pattern.length) {
  return Array.from({length: dayCount}, (_, index) => ({
    ...pattern[index % pattern.length],
    date: addCalendarDays(startDate, index),
  }));
}

/** Saves each day's `mood`, if any, and one expense of its `total`, if any, with its other fields. */
export async function addDays(services, startDate, pattern, dayCount) {
  for (const {date, mood, total, ...fields} of buildDays(startDate, pattern, dayCount)) {
    if (mood) {
      await addMood(services, mood, date);
    }
    if (total) {
      await addExpense(services, {localDate: date, amount: total, ...fields});
    }
  }
}

export async function addPaidBill(services, amounts, overrides = {}) {
  const bill = await addBill(services, overrides);
  return {bill, payments: await addPastPayments(services, bill, amounts)};
}

/** Runs the generation and returns the visible cards of `kind`. */
export async function generateCards(services, kind, today = TEST_DATE) {
  await generateInsights(services, today);
  const cards = await loadInbox(services);
  return cards.filter(card => card.evidence.kind === kind);
}
