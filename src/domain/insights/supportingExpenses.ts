import {toCalendarMonth} from '@domain/dates/calendarMonth';
import type {ExpenseFilter} from '@domain/expenses/expenseList';

import type {InsightDraft} from './insight';
import {getElapsedRange} from './monthSeries';

/** Returns the filter that matches the expenses behind a card. */
export function buildSupportingFilter({evidence, refIds}: InsightDraft): ExpenseFilter {
  switch (evidence.kind) {
    case 'moodSpend':
    case 'overspend':
      return {dates: refIds, isBillPayment: false};
    case 'estimate':
      return getElapsedRange(toCalendarMonth(evidence.date), evidence.date);
    default:
      return {ids: refIds};
  }
}
