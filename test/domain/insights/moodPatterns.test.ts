import {findEvaluationWindow, findMoodPatterns} from '@domain/insights/moodPatterns';
import {runRankSumTest} from '@domain/insights/rankSumTest';

import {buildDays, HAPPY_DAY, STRESSED_DAY} from '../../support/insightBuilders';

const MONDAY = '2024-01-01';

function calculateZScore(days, mood) {
  return runRankSumTest(days).find(result => result.mood === mood).zScore;
}

describe('runRankSumTest', () => {
  it.each([
    [6, 2],
    [30, 5.29],
  ])('scores %i days that alternate 2,480 and 790 as z = %f', (dayCount, expectedZScore) => {
    const days = buildDays(MONDAY, [STRESSED_DAY, HAPPY_DAY], dayCount);

    expect(calculateZScore(days, 'stressed')).toBeCloseTo(expectedZScore, 2);
  });

  it('gives the cheaper mood a negative score', () => {
    expect(calculateZScore(buildDays(MONDAY, [STRESSED_DAY, HAPPY_DAY], 6), 'happy')).toBeCloseTo(
      -2,
    );
  });

  it('ranks totals by value, not by their text', () => {
    const pattern = [
      {mood: 'stressed', total: '100'},
      {mood: 'happy', total: '99.999'},
    ];

    expect(calculateZScore(buildDays(MONDAY, pattern, 6), 'stressed')).toBeCloseTo(2);
  });

  it('returns 0 when only the weekend separates the moods', () => {
    const week = [...Array(5).fill(HAPPY_DAY), STRESSED_DAY, STRESSED_DAY];

    expect(calculateZScore(buildDays(MONDAY, week, 70), 'stressed')).toBe(0);
  });

  it('returns 0 when every day has the same mood', () => {
    const pattern = [STRESSED_DAY, {mood: 'stressed', total: '5'}];

    expect(calculateZScore(buildDays(MONDAY, pattern, 30), 'stressed')).toBe(0);
  });
});

describe('findMoodPatterns', () => {
  it('returns the direction of a significant mood', () => {
    const days = buildDays(MONDAY, [STRESSED_DAY, HAPPY_DAY, {...HAPPY_DAY, mood: 'calm'}], 30);

    expect(findMoodPatterns(days, 3)).toEqual([{mood: 'stressed', direction: 'higher'}]);
  });

  it('finds no pattern in one long run of each mood', () => {
    const days = buildDays(MONDAY, [...Array(15).fill(STRESSED_DAY), ...Array(15).fill(HAPPY_DAY)]);

    expect(findMoodPatterns(days, 3)).toEqual([]);
  });

  it('finds no pattern in a single purchase among no-spend days', () => {
    const days = buildDays(MONDAY, [STRESSED_DAY, ...Array(29).fill({mood: 'happy', total: '0'})]);

    expect(findMoodPatterns(days, 3)).toEqual([]);
  });
});

describe('findEvaluationWindow', () => {
  it('returns null before 30 mood days', () => {
    expect(findEvaluationWindow(29)).toBeNull();
  });

  it.each([
    [30, 30, 0, 3],
    [59, 30, 29, 3],
    [60, 60, 0, 3],
    [90, 90, 0, 3],
    [364, 180, 184, 3],
    [729, 365, 364, 3.5],
    [1094, 730, 364, 3.5],
  ])('at %i mood days tests the first %i', (moodDayCount, dayCount, omittedDayCount, minZScore) => {
    expect(findEvaluationWindow(moodDayCount)).toEqual({dayCount, omittedDayCount, minZScore});
  });

  it('advances the last window after each further 365 mood days', () => {
    expect(findEvaluationWindow(1095)).toEqual({dayCount: 730, omittedDayCount: 0, minZScore: 3.5});
  });
});
