import {sumUnconvertedCounts} from '@domain/expenses/totals';
import {calculateMoodAverages, compareMoods} from '@domain/insights/moodAverages';
import {MIN_MOOD_DAY_COUNT} from '@domain/insights/moodPatterns';
import {type ConnectionPeriod, getPeriodRange} from '@domain/insights/periods';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {readDifferenceSource} from './readDifferenceSource';
import {readMoodPatterns} from './readMoodPatterns';

export type Connections = Awaited<ReturnType<typeof loadConnections>>;

export async function loadConnections(
  {repository}: Services,
  {period, today}: {period: ConnectionPeriod; today: CalendarDate},
) {
  const range = getPeriodRange(period, today);
  const moodTotals = await repository.analytics.sumByDayMood(range);
  const averages = calculateMoodAverages(moodTotals, await readMoodPatterns(repository, today));
  const [comparison = null] = compareMoods(averages);
  return {
    averages,
    comparison,
    differenceSource: comparison && (await readDifferenceSource(repository, comparison)),
    moodsBelowMinimum: moodTotals
      .map(({mood, dates}) => ({mood, dayCount: dates.length}))
      .filter(({dayCount}) => dayCount < MIN_MOOD_DAY_COUNT),
    unconvertedCount: sumUnconvertedCounts(moodTotals),
  };
}
