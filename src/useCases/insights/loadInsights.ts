import type {Queries} from '@db/repository';
import {addCalendarDays} from '@domain/dates/calendarDate';
import {getMonthRange, offsetMonth, toCalendarMonth} from '@domain/dates/calendarMonth';
import {sumUnconvertedCounts} from '@domain/expenses/totals';
import {listTrendingBills, summarizeWaste} from '@domain/insights/billFindings';
import {BILL_PAYMENTS_KEY} from '@domain/insights/breakdown';
import {findComparisonRange, getElapsedRange} from '@domain/insights/monthSeries';
import {
  calculateTypicalDay,
  findOverspendDays,
  includeBaselineDays,
} from '@domain/insights/overspend';
import {sumTotals} from '@domain/money/statistics';
import type {CalendarDate, CalendarMonth, DailyTotal, DateRange} from '@domain/types';
import type {Services} from '@services/Services';

import {readBillOverviews} from '../bills/readBillOverviews';
import {readMonthEstimate} from './loadMonthOutlook';
import {readDayDetails} from './readDayDetails';

const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0] as const;

export type MonthInsights = NonNullable<Awaited<ReturnType<typeof loadInsights>>>;

async function readBreakdowns({totals}: Queries, range: DateRange) {
  const billTotal = await totals.sumMatching({...range, isBillPayment: true});
  const billTotals = billTotal.expenseCount > 0 ? [{...billTotal, key: BILL_PAYMENTS_KEY}] : [];
  const nonBillFilter = {...range, isBillPayment: false};
  return {
    category: await totals.sumByGroup('category', range),
    mood: [...billTotals, ...(await totals.sumByGroup('mood', nonBillFilter))],
    kind: [...billTotals, ...(await totals.sumByGroup('kind', nonBillFilter))],
  };
}

/** Returns the totals of the six months that end at `endDate`, oldest first. */
async function readMonthlyTotals({analytics}: Queries, endDate: CalendarDate) {
  const lastMonth = toCalendarMonth(endDate);
  const {startDate} = getMonthRange(offsetMonth(lastMonth, MONTH_OFFSETS[0]));
  const groupTotals = await analytics.sumByMonth({startDate, endDate});
  return MONTH_OFFSETS.map(offset => {
    const month = offsetMonth(lastMonth, offset);
    return {month, total: groupTotals.find(({key}) => key === month)?.total ?? '0'};
  });
}

/** Returns null when `range` is null or has no expenses. */
async function readPreviousMonth({analytics}: Queries, range: DateRange | null) {
  if (!range) {
    return null;
  }
  const [monthTotal] = await analytics.sumByMonth(range);
  return monthTotal ? {month: monthTotal.key, total: monthTotal.total} : null;
}

async function readOverspend(
  queries: Queries,
  dailyTotals: readonly DailyTotal[],
  range: DateRange,
) {
  const overspendDays = findOverspendDays(dailyTotals, range.startDate);
  const details = await readDayDetails(
    queries,
    overspendDays.map(({date}) => date),
  );
  return {
    days: overspendDays.flatMap(({medianTotal}, index) => {
      const detail = details[index];
      return detail ? {...detail, medianTotal} : [];
    }),
    missingDayCount: calculateTypicalDay(dailyTotals, addCalendarDays(range.endDate, 1))
      .missingDayCount,
  };
}

/** Returns the figures of `month` up to `today`, or null when there is no expense at all. */
export async function loadInsights(
  services: Services,
  {month, today}: {month: CalendarMonth; today: CalendarDate},
) {
  const {repository, settingsStorage} = services;
  const firstExpenseDate = await repository.analytics.findFirstExpenseDate();
  if (!firstExpenseDate) {
    return null;
  }
  const {homeCurrency} = await settingsStorage.loadSettings();
  const range = getElapsedRange(month, today);
  const totalsWithBaseline = await repository.totals.listDailyTotals(includeBaselineDays(range));
  const dailyTotals = totalsWithBaseline.filter(({date}) => date >= range.startDate);
  const overviews = await readBillOverviews(repository, today, {includesAnomalies: false});
  const bills = overviews.map(({bill}) => bill);
  const isCurrentMonth = month === toCalendarMonth(today);
  return {
    month,
    range,
    dailyTotals,
    total: sumTotals(dailyTotals),
    unconvertedCount: sumUnconvertedCounts(dailyTotals),
    estimate: isCurrentMonth ? await readMonthEstimate(services, bills, today) : null,
    previousMonth: await readPreviousMonth(
      repository,
      findComparisonRange(month, today, firstExpenseDate),
    ),
    breakdowns: await readBreakdowns(repository, range),
    overspend: await readOverspend(repository, totalsWithBaseline, range),
    dayPeriodTotals: await repository.analytics.sumByDayPeriod({...range, isBillPayment: false}),
    monthlyTotals: await readMonthlyTotals(repository, range.endDate),
    trendingBills: listTrendingBills(overviews),
    waste: summarizeWaste(overviews, homeCurrency, await repository.exchangeRates.getRateTable()),
  };
}
