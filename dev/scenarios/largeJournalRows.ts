import {addCalendarMonths, toLocalInstant} from '@domain/dates/calendarDate';
import {convertToHomeCurrency, type RateTable} from '@domain/money/conversion';
import type {
  Bill,
  CalendarDate,
  CurrencyCode,
  Entity,
  Expense,
  JournalEntry,
  MoodEntry,
} from '@domain/types';
import {MOODS} from '@domain/types';

import type {Random} from './random';
import {JOURNAL_TEXTS, PURCHASE_HABITS} from './sampleHabits';

const MOOD_PROBABILITY = 0.9;
const JOURNAL_PROBABILITY = 0.5;
const NOTE_PROBABILITY = 0.2;
const FOREIGN_CURRENCY_PROBABILITY = 0.02;
const FOREIGN_CURRENCIES = ['EUR', 'GBP', 'MXN', 'CHF'];
const BRANCH_NAMES = ['Harbour', 'Station', 'Old Town', 'Riverside', 'Airport', 'Park', 'Plaza'];
const BRANCH_AREAS = ['', ' North', ' South', ' East', ' West', ' Central'];
const NOTES = [
  'On the way home',
  'Split with a friend',
  'Forgot my lunch',
  'For the weekend',
  'Worth it after a long day',
  'Claim back from work',
];
const BILL_TEMPLATES = [
  {name: 'Energy', type: 'bill', categoryId: 'utilities'},
  {name: 'Phone', type: 'bill', categoryId: 'utilities'},
  {name: 'Streaming', type: 'subscription', categoryId: 'subscriptions'},
  {name: 'Cloud storage', type: 'subscription', categoryId: 'subscriptions'},
  {name: 'Insurance', type: 'commitment', categoryId: 'housing'},
] as const;

export interface RowContext {
  random: Random;
  homeCurrency: CurrencyCode;
  rates: RateTable;
}

export interface JournalDayRows {
  date: CalendarDate;
  moodEntry: MoodEntry | null;
  journalEntry: JournalEntry | null;
}

/** Returns a seeded id with the length and distribution of a UUID. */
function generateId(random: Random): string {
  const generateGroup = () => random.nextInteger(0x1000, 0xffff).toString(16);
  return 'xx-x-x-x-xxx'.replace(/x/g, generateGroup);
}

function generateAmount(random: Random, minCents: number, maxCents: number): string {
  return (random.nextInteger(minCents, maxCents) / 100).toFixed(2);
}

function buildEntity(random: Random, instant: Date): Entity {
  return {id: generateId(random), updatedAt: instant.toISOString(), syncState: 'pending'};
}

export function buildDayRows({random}: RowContext, date: CalendarDate): JournalDayRows {
  const mood = random.pickItem(MOODS);
  const instant = toLocalInstant(date, '00:00');
  const moodEntry =
    random.nextFraction() < MOOD_PROBABILITY
      ? {
          ...buildEntity(random, instant),
          date,
          mood,
          intensity: random.nextInteger(1, 5),
          createdAt: instant.toISOString(),
        }
      : null;
  const journalEntry =
    random.nextFraction() < JOURNAL_PROBABILITY
      ? {
          ...buildEntity(random, instant),
          date,
          text: random.pickItem(JOURNAL_TEXTS[mood]),
          moodEntryId: moodEntry?.id ?? null,
        }
      : null;
  return {date, moodEntry, journalEntry};
}

function buildExpense(
  {random, homeCurrency, rates}: RowContext,
  day: JournalDayRows,
  fields: Pick<Expense, 'amount' | 'currency' | 'merchant' | 'categoryId'> & Partial<Expense>,
): Expense {
  const entity = buildEntity(random, toLocalInstant(day.date, fields.localTime));
  return {
    ...entity,
    ...convertToHomeCurrency(fields, homeCurrency, rates),
    occurredAt: entity.updatedAt,
    createdAt: entity.updatedAt,
    localDate: day.date,
    localTime: null,
    kindId: null,
    payWithId: null,
    moodEntryId: day.moodEntry?.id ?? null,
    billId: null,
    billDueDate: null,
    deletedBillId: null,
    journalEntryId: day.journalEntry?.id ?? null,
    isJournalUnlinked: false,
    receiptId: null,
    note: null,
    source: 'manual',
    ...fields,
  };
}

export function buildPurchase(context: RowContext, day: JournalDayRows): Expense {
  const {random, homeCurrency} = context;
  const {merchant, categoryId, kindId, payWithId, centsRange, hourRange} =
    random.pickItem(PURCHASE_HABITS);
  const isForeign = random.nextFraction() < FOREIGN_CURRENCY_PROBABILITY;
  const timeParts = [random.nextInteger(...hourRange), random.nextInteger(0, 59)];
  return buildExpense(context, day, {
    amount: generateAmount(random, ...centsRange),
    currency: isForeign ? random.pickItem(FOREIGN_CURRENCIES) : homeCurrency,
    merchant: `${merchant} ${random.pickItem(BRANCH_NAMES)}${random.pickItem(BRANCH_AREAS)}`,
    localTime: timeParts.map(part => String(part).padStart(2, '0')).join(':'),
    note: random.nextFraction() < NOTE_PROBABILITY ? random.pickItem(NOTES) : null,
    categoryId,
    kindId,
    payWithId,
  });
}

/** Returns a monthly bill that starts on `anchorDate`, paid on each due date in `daysByDate`. */
export function buildPaidBill(
  context: RowContext,
  {billNumber, anchorDate}: {billNumber: number; anchorDate: CalendarDate},
  daysByDate: Map<CalendarDate, JournalDayRows>,
): {bill: Bill; payments: Expense[]} {
  const {random, homeCurrency: currency} = context;
  const {type, categoryId, name: templateName} = random.pickItem(BILL_TEMPLATES);
  const name = `${templateName} ${billNumber}`;
  const entity = buildEntity(random, toLocalInstant(anchorDate));
  const amount = generateAmount(random, 500, 9000);
  const payments: Expense[] = [];
  let day = daysByDate.get(anchorDate);
  while (day) {
    payments.push(
      buildExpense(context, day, {
        amount,
        currency,
        categoryId,
        merchant: name,
        billId: entity.id,
        billDueDate: day.date,
        source: 'billPayment',
      }),
    );
    day = daysByDate.get(addCalendarMonths(anchorDate, payments.length));
  }
  const bill: Bill = {
    ...entity,
    name,
    type,
    expectedAmount: amount,
    currency,
    cadence: 'monthly',
    anchorDate,
    nextDueDate: addCalendarMonths(anchorDate, payments.length),
    reminderDaysBefore: 3,
    lastUsedAt: null,
    active: true,
    autopay: false,
    categoryId,
  };
  return {bill, payments};
}
