import type {Mood} from '@domain/types';

import {type MoodDay, runRankSumTest} from './rankSumTest';

/** A mood's average appears at this many days. */
export const MIN_MOOD_DAY_COUNT = 3;
export const MIN_PATTERN_DAY_COUNT = 30;

/** The test runs only at these counts of mood days, so daily viewing adds no false positives. */
const CHECKPOINTS = [
  {dayCount: MIN_PATTERN_DAY_COUNT, minZScore: 3},
  {dayCount: 60, minZScore: 3},
  {dayCount: 90, minZScore: 3},
  {dayCount: 180, minZScore: 3},
  {dayCount: 365, minZScore: 3.5},
  {dayCount: 730, minZScore: 3.5},
];
/** After the last checkpoint, its window advances in steps of this many mood days. */
const WINDOW_STEP_DAY_COUNT = 365;

/** The `dayCount` mood days before the last `omittedDayCount`, which await the next checkpoint. */
interface EvaluationWindow {
  dayCount: number;
  omittedDayCount: number;
  minZScore: number;
}

export interface MoodPattern {
  mood: Mood;
  direction: 'higher' | 'lower';
}

/** Returns the window of the latest checkpoint reached, or null before the first. */
export function findEvaluationWindow(moodDayCount: number): EvaluationWindow | null {
  const checkpoint = CHECKPOINTS.filter(({dayCount}) => dayCount <= moodDayCount).at(-1);
  if (!checkpoint) {
    return null;
  }
  const omittedDayCount = (moodDayCount - checkpoint.dayCount) % WINDOW_STEP_DAY_COUNT;
  return {...checkpoint, omittedDayCount};
}

/** Returns the moods whose |z| over `windowDays` is at least `minZScore`, strongest first. */
export function findMoodPatterns(windowDays: readonly MoodDay[], minZScore: number): MoodPattern[] {
  return runRankSumTest(windowDays)
    .filter(({dayCount}) => Math.min(dayCount, windowDays.length - dayCount) >= MIN_MOOD_DAY_COUNT)
    .filter(({zScore}) => Math.abs(zScore) >= minZScore)
    .sort((first, second) => Math.abs(second.zScore) - Math.abs(first.zScore))
    .map(({mood, zScore}) => ({mood, direction: zScore > 0 ? 'higher' : 'lower'}));
}
