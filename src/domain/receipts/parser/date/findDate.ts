import {countDaysBetween} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';

import {hasKeyword} from '../keywords/matchKeywords';
import {type DateOrder, getLocaleDateOrder} from '../localeConventions';
import {
  AMBIGUOUS_CONFIDENCE,
  convertToConfidence,
  MISSING_FIELD,
  type ParsedField,
  rankCandidates,
  type ScoringRules,
} from '../scoring';
import {buildDateFromParts, type DateMatch, matchDates} from './dateFormats';

const SUFFICIENT_SCORE = 4;
/** A receipt from another time zone can be dated tomorrow. */
const MAX_DAYS_AHEAD = 1;
const MAX_AGE_DAYS = 20 * 365;
/** Most receipts are scanned within days, so a date this recent confirms the order of the locale. */
const RECENT_DAY_COUNT = 14;
const TIME_OF_DAY = /\d:[0-5]\d/;

interface DateCandidate {
  date: CalendarDate;
  line: string;
  match: DateMatch;
  order: DateOrder;
  expectedOrder: DateOrder;
  occurrenceCount: number;
  ageDays: number;
}

function hasPlausibleOrder({match, order, expectedOrder}: DateCandidate): boolean {
  const startsWithShortYear = order === 'yearFirst' && match.parts[0]?.length !== 4;
  return order === expectedOrder || (!startsWithShortYear && getUnambiguousOrder(match) === order);
}

const DATE_RULES: ScoringRules<DateCandidate> = {
  wellFormed: {weight: 3, appliesTo: ({match}) => !match.isDamaged},
  plausibleOrder: {weight: 2, appliesTo: hasPlausibleOrder},
  dateLabel: {weight: 1, appliesTo: ({line}) => hasKeyword(line, 'date')},
  besideTime: {weight: 0.75, appliesTo: ({line}) => TIME_OF_DAY.test(line)},
  fullYear: {
    weight: 0.5,
    appliesTo: ({match}) => !match.isDamaged && match.parts.some(part => part.length === 4),
  },
  repeated: {weight: 1, appliesTo: ({occurrenceCount}) => occurrenceCount > 1},
  inAddress: {weight: -0.5, appliesTo: ({line}) => hasKeyword(line, 'address')},
  expiryLabel: {weight: -4, appliesTo: ({line}) => hasKeyword(line, 'expiry')},
  future: {weight: -6, appliesTo: ({ageDays}) => ageDays < -MAX_DAYS_AHEAD},
  implausiblyOld: {weight: -5, appliesTo: ({ageDays}) => ageDays > MAX_AGE_DAYS},
};

/** Returns null when day and month can be swapped. */
function getUnambiguousOrder({orders}: DateMatch): DateOrder | null {
  return orders.includes('dayFirst') && orders.includes('monthFirst') ? null : (orders[0] ?? null);
}

/** A numeric date such as 25/03/2024 shows the order of every date on its receipt. */
function detectDateOrder(matches: DateMatch[], languageTag: string): DateOrder {
  const localeOrder = getLocaleDateOrder(languageTag);
  const numericMatches = matches.filter(
    ({parts, isDamaged}) => !isDamaged && /^\d\d?,\d+,\d+$/.test(parts.join()),
  );
  const counterexample = numericMatches.find(
    ({orders}) => !orders.includes(localeOrder) && orders[0] !== 'yearFirst',
  );
  return counterexample?.orders[0] ?? localeOrder;
}

/** Returns true when `best` with day and month swapped is also a past date, and nothing rules it out. */
function isSwappable(best: DateCandidate, candidates: DateCandidate[]): boolean {
  const isOrderProven = candidates.some(({match}) => getUnambiguousOrder(match) !== null);
  const hasSwappedReading = candidates.some(
    ({match, order, date, ageDays}) =>
      match === best.match && order !== 'yearFirst' && date !== best.date && ageDays >= 0,
  );
  return hasSwappedReading && !isOrderProven && best.ageDays > RECENT_DAY_COUNT;
}

/** Returns the day of the sale; among equally likely dates, the first. `lines` are normalised. */
export function findDate(
  lines: string[],
  languageTag: string,
  today: CalendarDate,
): ParsedField<CalendarDate> {
  const matches = lines.flatMap(line => matchDates(line).map(match => ({line, match})));
  const expectedOrder = detectDateOrder(
    matches.map(({match}) => match),
    languageTag,
  );
  const readings = matches.flatMap(({line, match}) =>
    match.orders.flatMap(order => {
      const date = buildDateFromParts(match.parts, order);
      return date === null ? [] : [{line, match, order, date}];
    }),
  );
  const candidates = readings.map(reading => ({
    ...reading,
    expectedOrder,
    occurrenceCount: readings.filter(({date}) => date === reading.date).length,
    ageDays: countDaysBetween(reading.date, today),
  }));
  const [best] = rankCandidates(candidates, DATE_RULES);
  if (!best) {
    return MISSING_FIELD;
  }
  const maxConfidence = isSwappable(best, candidates) ? AMBIGUOUS_CONFIDENCE : 1;
  return {
    value: best.date,
    confidence: Math.min(convertToConfidence(best.score, SUFFICIENT_SCORE), maxConfidence),
  };
}
