import {toCalendarMonth} from '@domain/dates/calendarMonth';
import type {CalendarDate, CurrencyCode, Mood} from '@domain/types';

import type {InsightDraft} from './insight';
import type {MonthEstimate} from './monthEstimate';
import type {MoodAverage, MoodComparison} from './moodAverages';
import type {OverspendDay} from './overspend';

function describeAverage({mood, total, average, dayCount}: MoodAverage) {
  return {mood, total, average, dayCount};
}

/** The early look has one id whichever moods lead it. Each clear pattern has its own. */
export function buildMoodDraft(
  {isClear, subject, baseline}: MoodComparison,
  currency: CurrencyCode,
): InsightDraft {
  return {
    id: isClear ? `moodSpend:${subject.mood}:${subject.direction}` : 'moodSpend:early',
    refIds: subject.dates,
    evidence: {
      kind: 'moodSpend',
      currency,
      isClear,
      subject: describeAverage(subject),
      baseline: describeAverage(baseline),
    },
  };
}

export function buildOverspendDraft(
  {date, total, medianTotal}: OverspendDay,
  mood: Mood | null,
  currency: CurrencyCode,
): InsightDraft {
  return {
    id: `overspend:${date}`,
    refIds: [date],
    evidence: {kind: 'overspend', currency, date, total, medianTotal, mood},
  };
}

export function buildEstimateDraft(
  {totalToDate, estimatedTotal, isEarly}: MonthEstimate,
  date: CalendarDate,
  currency: CurrencyCode,
): InsightDraft {
  return {
    id: `estimate:${toCalendarMonth(date)}`,
    refIds: [],
    evidence: {kind: 'estimate', currency, date, totalToDate, estimatedTotal, isEarly},
  };
}
