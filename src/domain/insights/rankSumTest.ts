import {getWeekdayIndex} from '@domain/dates/calendarDate';
import type {CalendarDate, DecimalString, Mood} from '@domain/types';

import {groupByAscendingTotal} from './amountOrder';

const WEEKEND_INDEXES = [0, 6];

/** A day with its latest mood and its spending without bill payments. */
export interface MoodDay {
  date: CalendarDate;
  mood: Mood;
  total: DecimalString;
}

interface MoodTestResult {
  mood: Mood;
  dayCount: number;
  /** Positive when the days of `mood` cost more than the other days. */
  zScore: number;
}

interface ScoredDay extends Omit<MoodDay, 'date'> {
  isWeekend: boolean;
  score: number;
}

/** Sets each `score` to `midrank / (n + 1) − 0.5`, where n is the length of `stratum`. */
function assignRankScores(stratum: ScoredDay[]): void {
  let lowerDayCount = 0;
  for (const tiedDays of groupByAscendingTotal(stratum)) {
    const midrank = lowerDayCount + (tiedDays.length + 1) / 2;
    for (const day of tiedDays) {
      day.score = midrank / (stratum.length + 1) - 0.5;
    }
    lowerDayCount += tiedDays.length;
  }
}

function sumSquaredScores(days: readonly ScoredDay[]): number {
  return days.reduce((sum, day) => sum + day.score ** 2, 0);
}

function sumByMood(days: readonly ScoredDay[], getValue: (day: ScoredDay) => number) {
  const sums = new Map<Mood, number>();
  days.forEach(day => sums.set(day.mood, (sums.get(day.mood) ?? 0) + getValue(day)));
  return sums;
}

function countByMood(days: readonly ScoredDay[]): Map<Mood, number> {
  return sumByMood(days, () => 1);
}

/** Returns the variance of each mood's score sum in `stratum`, under the null hypothesis. */
function calculateVariances(stratum: readonly ScoredDay[]): Map<Mood, number> {
  const size = stratum.length;
  const scale = size > 1 ? sumSquaredScores(stratum) / (size * (size - 1)) : 0;
  return new Map(
    [...countByMood(stratum)].map(([mood, count]) => [mood, count * (size - count) * scale]),
  );
}

/** Returns the lag-1 autocorrelation of the scores, whose mean is 0, floored at 0. */
function calculateAutocorrelation(days: readonly ScoredDay[]): number {
  const productSum = days.reduce(
    (sum, day, index) => sum + day.score * (days[index + 1]?.score ?? 0),
    0,
  );
  return productSum > 0 ? productSum / sumSquaredScores(days) : 0;
}

/**
 * Runs a van Elteren test of each mood's days against the rest, with weekdays and weekends as
 * strata. The variance is inflated when both spending and the mood persist from day to day.
 * `days` must be in date order.
 */
export function runRankSumTest(days: readonly MoodDay[]): MoodTestResult[] {
  const scoredDays = days.map(({date, mood, total}) => ({
    mood,
    total,
    isWeekend: WEEKEND_INDEXES.includes(getWeekdayIndex(date)),
    score: 0,
  }));
  const strata = [
    scoredDays.filter(day => !day.isWeekend),
    scoredDays.filter(day => day.isWeekend),
  ];
  strata.forEach(assignRankScores);

  const scoreSums = sumByMood(scoredDays, day => day.score);
  const stratumVariances = strata.map(calculateVariances);
  const autocorrelation = calculateAutocorrelation(scoredDays);
  const repeatCounts = countByMood(
    scoredDays.filter((day, index) => day.mood === scoredDays[index + 1]?.mood),
  );

  return [...countByMood(scoredDays)].map(([mood, dayCount]) => {
    const variance = stratumVariances.reduce((sum, byMood) => sum + (byMood.get(mood) ?? 0), 0);
    if (variance === 0) {
      return {mood, dayCount, zScore: 0};
    }
    const dayShare = dayCount / days.length;
    const repeatShare = (repeatCounts.get(mood) ?? 0) / dayCount;
    const correlation = autocorrelation * Math.max(0, (repeatShare - dayShare) / (1 - dayShare));
    const standardError = Math.sqrt((variance * (1 + correlation)) / (1 - correlation));
    return {mood, dayCount, zScore: (scoreSums.get(mood) ?? 0) / standardError};
  });
}
