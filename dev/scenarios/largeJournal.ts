import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  toCalendarDate,
} from '@domain/dates/calendarDate';
import type {Services} from '@services/Services';
import {savePayWithSource} from '@useCases/labels/savePayWithSource';
import {runWrite} from '@useCases/writeContext';
import {monthsInYear} from 'date-fns/constants';

import {buildDayRows, buildPaidBill, buildPurchase} from './largeJournalRows';
import {createRandom} from './random';
import {SAMPLE_SOURCES} from './sampleHabits';

const SEED = 20_270_109;
const BILL_COUNT = 50;
/** Bills start within this many days of the first date, so their due dates spread over a month. */
const BILL_START_DAY_COUNT = 28;

interface LargeJournalOptions {
  /** Includes the bill payments, which are about 600 a year and are always written. */
  expenseCount: number;
  yearCount: number;
}

/** Writes `yearCount` years of expenses, moods, journal entries and bills, up to today. */
export async function seedLargeJournal(
  services: Services,
  {expenseCount, yearCount}: LargeJournalOptions,
): Promise<void> {
  for (const source of SAMPLE_SOURCES) {
    await savePayWithSource(services, source);
  }
  await runWrite(services, async ({queries, now, homeCurrency}) => {
    const context = {
      random: createRandom(SEED),
      homeCurrency,
      rates: await queries.exchangeRates.getRateTable(),
    };
    const today = toCalendarDate(now);
    const firstDate = addCalendarDays(addCalendarMonths(today, -yearCount * monthsInYear), 1);
    const days = Array.from({length: countDaysBetween(firstDate, today) + 1}, (_, dayIndex) =>
      buildDayRows(context, addCalendarDays(firstDate, dayIndex)),
    );
    await queries.moodEntries.saveAll(days.flatMap(day => day.moodEntry ?? []));
    await queries.journalEntries.saveAll(days.flatMap(day => day.journalEntry ?? []));

    const daysByDate = new Map(days.map(day => [day.date, day]));
    let remainingCount = expenseCount;
    for (let billNumber = 1; billNumber <= BILL_COUNT; billNumber += 1) {
      const anchorDate = addCalendarDays(firstDate, billNumber % BILL_START_DAY_COUNT);
      const {bill, payments} = buildPaidBill(context, {billNumber, anchorDate}, daysByDate);
      await queries.bills.save(bill);
      await queries.expenses.saveAll(payments);
      remainingCount -= payments.length;
    }

    for (const [dayIndex, day] of days.entries()) {
      const purchaseCount = Math.max(0, Math.round(remainingCount / (days.length - dayIndex)));
      await queries.expenses.saveAll(
        Array.from({length: purchaseCount}, () => buildPurchase(context, day)),
      );
      remainingCount -= purchaseCount;
    }
  });
}
