import type {DateOrder} from '@domain/csvImport/types';
import {buildCalendarDate, isCalendarDate} from '@domain/dates/calendarDate';
import {normalizeText} from '@domain/text';
import type {CalendarDate} from '@domain/types';
import {millisecondsInSecond, secondsInDay} from 'date-fns/constants';

/** The date under each order; null where that day does not exist. An ISO date is equal in both. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

/** English, Spanish, German and French names and their abbreviations, without accents. */
const MONTH_NAMES = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
/** Both allow a weekday in front. */
const DAY_THEN_MONTH_NAME =
  /^(?:[a-z]+[., ]+)?(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de )?([a-z]+)[-/., ]*(?:de )?(\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY =
  /^(?:[a-z]+[., ]+)?([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;
/** Spreadsheet day numbers from 1982 to 2064. */
const SERIAL_NUMBER = /^[3-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 4) {
    return year;
  }
  return 1900 + year >= MIN_YEAR ? 1900 + year : 2000 + year;
}

function buildValidDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const year = expandYear(yearText);
  const monthNumber = Number(monthText) || MONTH_NAMES.findIndex(name => name.test(monthText)) + 1;
  const date = buildCalendarDate(year, monthNumber, Number(dayText));
  return year >= MIN_YEAR && year <= MAX_YEAR && isCalendarDate(date) ? date : null;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return buildValidDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const monthFirst = MONTH_NAME_THEN_DAY.exec(text);
  if (monthFirst) {
    return buildValidDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  }
  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  return dayFirst && buildValidDate(dayFirst[3], dayFirst[2], dayFirst[1]);
}

/** Returns null when `dateText` is not a date under either order. */
export function parseDateCandidates(dateText: string): DateCandidates | null {
  const text = normalizeText(dateText).replace(/(,| at)$/, '');
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const dmy = buildValidDate(yearLast[3], yearLast[2], yearLast[1]);
    const mdy = buildValidDate(yearLast[3], yearLast[1], yearLast[2]);
    return dmy || mdy ? {dmy, mdy} : null;
  }
  const date = parseUnambiguousDate(text);
  return date ? {dmy: date, mdy: date} : null;
}

/** Separates the date in `text` from the time that follows it. `timeText` may be empty. */
export function splitDateTime(text: string): {dateText: string; timeText: string} {
  if (SERIAL_NUMBER.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    const elapsedMs = Math.round(dayCount * secondsInDay) * millisecondsInSecond;
    const isoText = new Date(SERIAL_EPOCH_MS + elapsedMs).toISOString();
    const timeText = Number.isInteger(dayCount) ? '' : isoText.slice(11, 16);
    return {dateText: isoText.slice(0, 10), timeText};
  }
  const separatorIndex = text.includes(':') ? text.search(/[Tt\s]\d\d?:/) : -1;
  return separatorIndex === -1
    ? {dateText: text, timeText: ''}
    : {dateText: text.slice(0, separatorIndex), timeText: text.slice(separatorIndex + 1)};
}
