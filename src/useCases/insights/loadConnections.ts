import type {Queries} from '@db/repository';
import {countUnconverted} from '@domain/insights/breakdown';
import {calculateMoodAverages, compareMoods} from '@domain/insights/moodAverages';
import {MIN_MOOD_DAY_COUNT} from '@domain/insights/moodPatterns';
import {type ConnectionPeriod, getPeriodRange} from '@domain/insights/periods';
import type {CalendarDate, DateRange} from '@domain/types';
import type {Services} from '@services/Services';

import {readDayDetails} from './readDayDetails';
import {readDifferenceSource} from './readDifferenceSource';
import {readMoodPatterns} from './readMoodPatterns';

const JOURNAL_DAY_COUNT = 3;

export type Connections = Awaited<ReturnType<typeof loadConnections>>;

async function readJournalDays(queries: Queries, range: DateRange, sortOrder: 'ASC' | 'DESC') {
  const {analytics} = queries;
  const dates = await analytics.listJournalDatesBySpending(range, sortOrder, JOURNAL_DAY_COUNT);
  return readDayDetails(queries, dates);
}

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
    unconvertedCount: countUnconverted(moodTotals),
    journalDays: {
      highest: await readJournalDays(repository, range, 'DESC'),
      lowest: await readJournalDays(repository, range, 'ASC'),
    },
  };
}
