import {buildCalendarDate, isCalendarDate} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';

import {MONTH_NUMBERS} from '../keywords/keywordTables';
import type {DateOrder} from '../localeConventions';

/** The three parts of a date as printed, and the orders in which they may be read. */
export interface DateMatch {
  parts: string[];
  orders: DateOrder[];
  isDamaged: boolean;
}

interface DateFormat {
  /** Has three capture groups. */
  pattern: RegExp;
  orders: DateOrder[];
  isDamaged?: boolean;
}

const NUMBER = '(\\d{1,2})';
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const FULL_YEAR = '(20\\d\\d)';
const YEAR = '(20\\d\\d|\\d\\d)';
const MONTH_NAME = `(?<![a-z])(${[...MONTH_NUMBERS.keys()].join('|')})(?![a-z])`;
/** Specks beside a separator are read as punctuation. */
const SEPARATOR = '[ .,:]?[/.-][ .,:]?';
const WORD_SEPARATOR = "(?: del? |[ ,.'/-]{0,3})";
const START = '(?<!\\d[/.]?)';
/** A time may follow without a space, as in `05-18-201911:19`. */
const END = '(?=\\d{1,2}:\\d\\d|(?![:/]?\\d))';

const DAY_OR_MONTH_FIRST: DateOrder[] = ['dayFirst', 'monthFirst'];
const ANY_ORDER: DateOrder[] = [...DAY_OR_MONTH_FIRST, 'yearFirst'];

/** In order of precedence: text that one format reads as a date is not offered to later ones. */
const DATE_FORMATS: Record<string, DateFormat> = {
  iso: {
    pattern: new RegExp(`${START}${FULL_YEAR} ?[/.年-] ?${NUMBER} ?[/.月-] ?${NUMBER}${END}`, 'g'),
    orders: ['yearFirst'],
  },
  fullYear: {
    pattern: new RegExp(
      `${START}${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${FULL_YEAR}${END}`,
      'g',
    ),
    orders: DAY_OR_MONTH_FIRST,
  },
  monthNameAndFullYear: {
    pattern: new RegExp(
      `${MONTH_NAME}${WORD_SEPARATOR}${DAY}${WORD_SEPARATOR}${FULL_YEAR}${END}`,
      'g',
    ),
    orders: ['monthFirst'],
  },
  monthNameAndApostrophe: {
    pattern: new RegExp(`${MONTH_NAME}${WORD_SEPARATOR}${DAY} ?['’′] ?(\\d\\d)${END}`, 'g'),
    orders: ['monthFirst'],
  },
  dayAndMonthName: {
    pattern: new RegExp(
      `${START}${DAY}${WORD_SEPARATOR}${MONTH_NAME}${WORD_SEPARATOR}${YEAR}${END}`,
      'g',
    ),
    orders: ['dayFirst'],
  },
  monthNameAndShortYear: {
    pattern: new RegExp(`${MONTH_NAME}${WORD_SEPARATOR}${DAY}[ ,./-]{1,3}(\\d\\d)${END}`, 'g'),
    orders: ['monthFirst'],
  },
  shortYearWithSlashes: {
    pattern: new RegExp(`${START}${NUMBER} ?/ ?${NUMBER} ?/ ?(\\d\\d)${END}`, 'g'),
    orders: ANY_ORDER,
  },
  shortYearWithHyphens: {
    pattern: new RegExp(`(?<!\\d-?)${NUMBER}-${NUMBER}-(\\d\\d)(?!-\\d)${END}`, 'g'),
    orders: ANY_ORDER,
  },
  shortYearWithDots: {
    pattern: new RegExp(`${START}${NUMBER}\\.${NUMBER}\\.(\\d\\d)(?!\\.\\d)${END}`, 'g'),
    orders: ANY_ORDER,
  },
  joinedToOtherDigits: {
    pattern: new RegExp(`([0-3]?\\d)/${NUMBER}/${YEAR}`, 'g'),
    orders: DAY_OR_MONTH_FIRST,
    isDamaged: true,
  },
  misreadSeparators: {
    pattern: new RegExp(
      `${START}(\\d\\d)[/.,: 17il-]?(\\d\\d)[/.,: 17il-]?${FULL_YEAR}${END}`,
      'g',
    ),
    orders: DAY_OR_MONTH_FIRST,
    isDamaged: true,
  },
  insideDocumentNumber: {
    pattern: new RegExp(`${START}${FULL_YEAR}(\\d\\d)(\\d\\d)`, 'g'),
    orders: ['yearFirst'],
    isDamaged: true,
  },
};

const PART_INDEXES: Record<DateOrder, {year: number; month: number; day: number}> = {
  dayFirst: {day: 0, month: 1, year: 2},
  monthFirst: {month: 0, day: 1, year: 2},
  yearFirst: {year: 0, month: 1, day: 2},
};

const LETTER_O_IN_NUMBER = /(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g;
const ZERO_IN_MONTH_NAME = /0(?=[ck]t)|(?<=n)0(?=v)/g;

/** Returns null when `parts` in that `order` are not an existing day. */
export function buildDateFromParts(parts: string[], order: DateOrder): CalendarDate | null {
  const numbers = parts.map(part => MONTH_NUMBERS.get(part) ?? Number(part));
  const {year, month, day} = PART_INDEXES[order];
  const date = buildCalendarDate(
    2000 + ((numbers[year] ?? 0) % 100),
    numbers[month] ?? 0,
    numbers[day] ?? 0,
  );
  return isCalendarDate(date) ? date : null;
}

/** Returns the dates in a normalised `line`, each with only the orders that give an existing day. */
export function matchDates(line: string): DateMatch[] {
  const matches: DateMatch[] = [];
  let remainder = line.replace(LETTER_O_IN_NUMBER, '0').replace(ZERO_IN_MONTH_NAME, 'o');
  for (const {pattern, orders, isDamaged = false} of Object.values(DATE_FORMATS)) {
    for (const [text, ...parts] of remainder.matchAll(pattern)) {
      const validOrders = orders.filter(order => buildDateFromParts(parts, order) !== null);
      if (validOrders.length > 0) {
        matches.push({parts, orders: validOrders, isDamaged});
        remainder = remainder.replace(text, ' ');
      }
    }
  }
  return matches;
}
