import {OTHER_CATEGORY_ID} from '@data/builtInLabels';
import type {Queries} from '@db/repository';
import type {ExpenseFilter} from '@domain/expenses/expenseList';
import {
  buildGroupFilter,
  type DayBreakdown,
  findDifferenceKey,
  findMajorityKey,
} from '@domain/insights/breakdown';
import {isHigherAverage, type MoodComparison} from '@domain/insights/moodAverages';
import type {DayPeriodName} from '@domain/insights/periods';
import {sumTotals} from '@domain/money/statistics';
import type {CalendarDate} from '@domain/types';

/** Bounds the expenses read for a long period. */
const MAX_DAY_COUNT = 60;
const GROUPS = ['category', 'kind'] as const;

export interface DifferenceSource {
  group: (typeof GROUPS)[number];
  id: string;
  /** The time of day that holds most of this spending on the higher mood's days, if any does. */
  dayPeriod: DayPeriodName | null;
  /** Set when only this many of the latest days of each mood were compared. */
  dayLimit: number | null;
}

async function readBreakdown(
  queries: Queries,
  group: DifferenceSource['group'],
  dates: CalendarDate[],
): Promise<DayBreakdown> {
  const groupTotals = await queries.totals.sumByGroup(group, {dates, isBillPayment: false});
  return {groupTotals, dayCount: dates.length};
}

async function readMainDayPeriod(queries: Queries, filter: ExpenseFilter) {
  const periodTotals = await queries.analytics.sumByDayPeriod({...filter, isBillPayment: false});
  return findMajorityKey(periodTotals, sumTotals(periodTotals));
}

/** Returns the category, or else the kind, that accounts for most of the difference, if any does. */
export async function readDifferenceSource(
  queries: Queries,
  {subject, baseline}: MoodComparison,
): Promise<DifferenceSource | null> {
  const [higher, lower] = isHigherAverage(subject, baseline)
    ? [subject, baseline]
    : [baseline, subject];
  const higherDates = higher.dates.slice(-MAX_DAY_COUNT);
  const lowerDates = lower.dates.slice(-MAX_DAY_COUNT);
  const dayLimit = Math.max(higher.dayCount, lower.dayCount) > MAX_DAY_COUNT ? MAX_DAY_COUNT : null;
  for (const group of GROUPS) {
    const id = findDifferenceKey(
      await readBreakdown(queries, group, higherDates),
      await readBreakdown(queries, group, lowerDates),
    );
    if (id !== null && id !== OTHER_CATEGORY_ID) {
      const filter = {dates: higherDates, ...buildGroupFilter(group, [id])};
      return {group, id, dayPeriod: await readMainDayPeriod(queries, filter), dayLimit};
    }
  }
  return null;
}
