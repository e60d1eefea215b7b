import {type ConnectionPeriod, getPeriodRange} from '@domain/insights/periods';
import type {CalendarDate} from '@domain/types';
import type {Services} from '@services/Services';

import {type DayDetail, readDayDetails} from './readDayDetails';

const DAY_COUNT = 3;

interface JournalDaysRequest {
  period: ConnectionPeriod;
  today: CalendarDate;
  selection: 'highest' | 'lowest';
}

/** Returns the days with journal text that have the highest, or the lowest, spending. */
export async function loadJournalDaysBySpending(
  {repository}: Services,
  {period, today, selection}: JournalDaysRequest,
): Promise<DayDetail[]> {
  const dates = await repository.analytics.listJournalDatesBySpending(
    getPeriodRange(period, today),
    selection === 'highest' ? 'DESC' : 'ASC',
    DAY_COUNT,
  );
  return readDayDetails(repository, dates);
}
