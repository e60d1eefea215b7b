import {getDueDateOnOrAfter} from '@domain/bills/occurrences';
import {sumUnpaidOccurrences} from '@domain/bills/unpaidTotal';
import {getMonthRange, toCalendarMonth} from '@domain/dates/calendarMonth';
import {estimateMonthEnd, type MonthEstimate} from '@domain/insights/monthEstimate';
import {calculateTypicalDay, includeBaselineDays} from '@domain/insights/overspend';
import type {Bill, CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

function omitOccurrencesBefore(bill: Bill, date: CalendarDate): Bill {
  return bill.nextDueDate < date ? {...bill, nextDueDate: getDueDateOnOrAfter(bill, date)} : bill;
}

/** `bills` holds every stored bill. */
export async function readMonthEstimate(
  {repository, settingsStorage}: Services,
  bills: readonly Bill[],
  today: CalendarDate,
): Promise<MonthEstimate> {
  const {homeCurrency} = await settingsStorage.loadSettings();
  const range = getMonthRange(toCalendarMonth(today));
  const dueBills = sumUnpaidOccurrences(
    bills.map(bill => omitOccurrencesBefore(bill, range.startDate)),
    range.endDate,
    homeCurrency,
    await repository.exchangeRates.getRateTable(),
  );
  return estimateMonthEnd(await repository.totals.listDailyTotals(range), dueBills, today);
}

/** Returns the typical day and the month-end estimate, or null when there is no expense at all. */
export async function loadMonthOutlook(services: Services, today: CalendarDate) {
  const {analytics, bills, totals} = services.repository;
  if (!(await analytics.findFirstExpenseDate())) {
    return null;
  }
  const recentTotals = await totals.listDailyTotals(
    includeBaselineDays({startDate: today, endDate: today}),
  );
  return {
    typicalDayTotal: calculateTypicalDay(recentTotals, today).medianTotal,
    estimate: await readMonthEstimate(services, await bills.listAll(), today),
  };
}
