import {
  addCalendarDays,
  toCalendarDate,
  toLocalInstant,
  toTimeOfDay,
} from '@domain/dates/calendarDate';
import type {CalendarDate, Mood} from '@domain/types';
import type {Services} from '@services/Services';
import {saveExpense} from '@useCases/expenses/saveExpense';
import {saveJournalText} from '@useCases/journal/editJournalEntry';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {saveMood} from '@useCases/moods/saveMood';
import Decimal from 'decimal.js';

import {createRandom, type Random} from './random';
import {
  JOURNAL_TEXTS,
  MOOD_WEIGHTS,
  PURCHASE_HABITS,
  type PurchaseHabit,
  SAMPLE_SOURCES,
} from './sampleHabits';
import {listWeightedMoods} from './weightedMoods';

const SEED = 20_270_121;
/** A fixed count gives the same sequence of days, and so the same insights, on any start date. */
const DAY_COUNT = 184;
const JOURNAL_PROBABILITY = 0.6;
const WEIGHTED_MOODS = listWeightedMoods(MOOD_WEIGHTS);
const TODAY_MERCHANTS = ['Corner Café', 'Green Market'];
/** Added to a recent day, these make it a 30-day high, which gives it an inbox card. */
const OVERSPEND_MERCHANTS = [
  'Green Market',
  'Noodle Bar',
  'Online shop',
  'Picture House',
  'Pharmacy',
];
const OVERSPEND_DAY_OFFSET = -2;

interface SampleDay {
  date: CalendarDate;
  mood: Mood;
  habits: PurchaseHabit[];
  hasText: boolean;
}

function selectHabits(merchants: string[]): PurchaseHabit[] {
  return PURCHASE_HABITS.filter(habit => merchants.includes(habit.merchant));
}

async function writeDay(
  services: Services,
  random: Random,
  {date, mood, habits, hasText}: SampleDay,
) {
  await saveMood(services, {
    id: services.generateId(),
    date,
    mood,
    intensity: random.nextInteger(2, 5),
  });
  for (const {merchant, categoryId, kindId, payWithId, centsRange, hourRange} of habits) {
    const instant = toLocalInstant(date);
    instant.setHours(random.nextInteger(...hourRange), random.nextInteger(0, 11) * 5);
    await saveExpense(services, {
      id: services.generateId(),
      amount: Decimal.div(random.nextInteger(...centsRange), 100).toFixed(2),
      currency: 'USD',
      localDate: date,
      localTime: toTimeOfDay(instant),
      merchant,
      categoryId,
      kindId,
      payWithId,
    });
  }
  if (hasText) {
    await saveJournalText(services, {date, text: random.pickItem(JOURNAL_TEXTS[mood])});
  }
}

/** Writes six months of moods, expenses and journal entries, up to today, through the use cases. */
export async function seedSampleJournal(services: Services): Promise<void> {
  const random = createRandom(SEED);
  const today = toCalendarDate(services.clock.now());
  for (const source of SAMPLE_SOURCES) {
    await savePayWithSource(services, source);
  }
  for (
    let date = addCalendarDays(today, -DAY_COUNT);
    date < today;
    date = addCalendarDays(date, 1)
  ) {
    const mood = random.pickItem(WEIGHTED_MOODS);
    const habits = PURCHASE_HABITS.filter(
      habit => random.nextFraction() < (habit.probabilityByMood?.[mood] ?? habit.probability),
    );
    await writeDay(services, random, {
      date,
      mood,
      habits,
      hasText: random.nextFraction() < JOURNAL_PROBABILITY,
    });
  }
  await writeDay(services, random, {
    date: today,
    mood: 'calm',
    habits: selectHabits(TODAY_MERCHANTS),
    hasText: true,
  });
  await writeDay(services, random, {
    date: addCalendarDays(today, OVERSPEND_DAY_OFFSET),
    mood: 'stressed',
    habits: selectHabits(OVERSPEND_MERCHANTS),
    hasText: true,
  });
}
