import type {Queries} from '@db/repository';
import {countDaysBetween} from '@domain/dates/calendarDate';
import {buildBillDrafts} from '@domain/insights/billDrafts';
import type {InsightDraft} from '@domain/insights/insight';
import {calculateMoodAverages, compareMoods} from '@domain/insights/moodAverages';
import {findOverspendDays, includeBaselineDays} from '@domain/insights/overspend';
import {DEFAULT_CONNECTION_PERIOD, getPeriodRange} from '@domain/insights/periods';
import {
  buildEstimateDraft,
  buildMoodDraft,
  buildOverspendDraft,
} from '@domain/insights/spendingDrafts';
import type {CalendarDate, CurrencyCode} from '@domain/types';
import type {Services} from '@services/Services';

import {readBillOverviews} from '../bills/readBillOverviews';
import {readMonthEstimate} from './loadMonthOutlook';
import {readMoodPatterns} from './readMoodPatterns';

/** A journal this many days old gets estimate cards, so its first expense creates none. */
const MIN_ESTIMATE_HISTORY_DAY_COUNT = 7;
/** The second period serves a journal with too few recent moods. */
const MOOD_CARD_PERIODS = [DEFAULT_CONNECTION_PERIOD, 'all'] as const;

async function readMoodDrafts(queries: Queries, today: CalendarDate, currency: CurrencyCode) {
  const patterns = await readMoodPatterns(queries, today);
  for (const period of MOOD_CARD_PERIODS) {
    const moodTotals = await queries.analytics.sumByDayMood(getPeriodRange(period, today));
    const comparisons = compareMoods(calculateMoodAverages(moodTotals, patterns));
    if (comparisons.length > 0) {
      return comparisons.map(comparison => buildMoodDraft(comparison, currency));
    }
  }
  return [];
}

/** Returns a card for each 30-day high among the last 30 days. */
async function readOverspendDrafts(queries: Queries, today: CalendarDate, currency: CurrencyCode) {
  const range = getPeriodRange('month', today);
  const dailyTotals = await queries.totals.listDailyTotals(includeBaselineDays(range));
  const dailyMoods = await queries.moodEntries.listDailyMoods(range);
  return findOverspendDays(dailyTotals, range.startDate)
    .filter(day => day.isThirtyDayHigh)
    .map(day => {
      const mood = dailyMoods.find(({date}) => date === day.date)?.mood ?? null;
      return buildOverspendDraft(day, mood, currency);
    });
}

/** Returns every card that the journal supports on `today`. */
export async function readInsightDrafts(
  services: Services,
  today: CalendarDate,
): Promise<InsightDraft[]> {
  const {repository, settingsStorage} = services;
  const {homeCurrency} = await settingsStorage.loadSettings();
  const overviews = await readBillOverviews(repository, today);
  const estimate = await readMonthEstimate(
    services,
    overviews.map(({bill}) => bill),
    today,
  );
  const firstExpenseDate = (await repository.analytics.findFirstExpenseDate()) ?? today;
  const hasEstimateCard =
    estimate.totalToDate !== '0' &&
    countDaysBetween(firstExpenseDate, today) >= MIN_ESTIMATE_HISTORY_DAY_COUNT;
  return [
    ...(await readMoodDrafts(repository, today, homeCurrency)),
    ...(await readOverspendDrafts(repository, today, homeCurrency)),
    ...overviews.flatMap(buildBillDrafts),
    ...(hasEstimateCard ? [buildEstimateDraft(estimate, today, homeCurrency)] : []),
  ];
}
