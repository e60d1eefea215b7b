import {sumTotals} from '@domain/money/statistics';
import type {CalendarDate, DecimalString, Mood} from '@domain/types';
import Decimal from 'decimal.js';

import {MIN_MOOD_DAY_COUNT, type MoodPattern} from './moodPatterns';
import {roundDerivedAmount} from './roundDerivedAmount';

/** The days of one mood in a period, without bill payments. */
export interface MoodTotal {
  mood: Mood;
  total: DecimalString;
  dates: CalendarDate[];
  noSpendDayCount: number;
  /** The days that cost at most half of the period's average day, no-spend days included. */
  lowSpendDates: CalendarDate[];
  unconvertedCount: number;
}

export interface MoodAverage extends MoodTotal {
  average: DecimalString;
  dayCount: number;
  /** Compared with the other days of the period. Null when they are equal. */
  direction: MoodPattern['direction'] | null;
  /** True when the mood has a significant pattern in `direction`. */
  isClear: boolean;
}

export interface MoodComparison {
  isClear: boolean;
  subject: MoodAverage;
  baseline: MoodAverage;
}

export function isHigherAverage(
  first: Pick<MoodAverage, 'average'>,
  second: Pick<MoodAverage, 'average'>,
): boolean {
  return new Decimal(first.average).greaterThan(second.average);
}

function getDirection(average: Decimal, overallAverage: Decimal): MoodAverage['direction'] {
  if (average.equals(overallAverage)) {
    return null;
  }
  return average.greaterThan(overallAverage) ? 'higher' : 'lower';
}

/** Returns the daily average of each mood that has MIN_MOOD_DAY_COUNT days, highest first. */
export function calculateMoodAverages(
  moodTotals: readonly MoodTotal[],
  patterns: readonly MoodPattern[],
): MoodAverage[] {
  const overallDayCount = moodTotals.reduce((sum, {dates}) => sum + dates.length, 0);
  const overallAverage = Decimal.div(sumTotals(moodTotals), overallDayCount);
  return moodTotals
    .filter(({dates}) => dates.length >= MIN_MOOD_DAY_COUNT)
    .map(moodTotal => {
      const dayCount = moodTotal.dates.length;
      const average = Decimal.div(moodTotal.total, dayCount);
      const direction = getDirection(average, overallAverage);
      const isClear = patterns.some(
        pattern => pattern.mood === moodTotal.mood && pattern.direction === direction,
      );
      return {...moodTotal, average: roundDerivedAmount(average), dayCount, direction, isClear};
    })
    .sort((first, second) => new Decimal(second.average).comparedTo(first.average));
}

/** The baseline is the most frequent mood on the other side; the most extreme would exaggerate. */
function buildClearComparison(subject: MoodAverage, averages: readonly MoodAverage[]) {
  const [baseline] = averages
    .filter(({direction}) => direction !== subject.direction)
    .sort((first, second) => second.dayCount - first.dayCount);
  return baseline ? {isClear: true, subject, baseline} : null;
}

function isReversedComparison(first: MoodComparison, second: MoodComparison): boolean {
  return first.subject === second.baseline && first.baseline === second.subject;
}

/**
 * Returns one comparison for each clear mood, and no pair twice. Without a clear mood, it compares
 * the highest average with the lowest. `averages` must be in descending order.
 */
export function compareMoods(averages: readonly MoodAverage[]): MoodComparison[] {
  const clearComparisons = averages
    .filter(({isClear}) => isClear)
    .flatMap(subject => buildClearComparison(subject, averages) ?? []);
  if (clearComparisons.length > 0) {
    return clearComparisons.filter(
      (comparison, index) =>
        !clearComparisons
          .slice(0, index)
          .some(earlier => isReversedComparison(comparison, earlier)),
    );
  }
  const [subject, ...lowerAverages] = averages;
  const baseline = lowerAverages.at(-1);
  return subject && baseline ? [{isClear: false, subject, baseline}] : [];
}

export function calculateLowSpendShare({lowSpendDates, dates}: MoodTotal): number {
  return lowSpendDates.length / dates.length;
}

/** Returns the moods that have low-spend days, by descending share of their days. */
export function listLowSpendMoods(averages: readonly MoodAverage[]): MoodAverage[] {
  return averages
    .filter(({lowSpendDates}) => lowSpendDates.length > 0)
    .sort((first, second) => calculateLowSpendShare(second) - calculateLowSpendShare(first));
}
