import {addCalendarDays} from '@domain/dates/calendarDate';
import {capitalizeText} from '@domain/text';
import type {CalendarDate, CalendarMonth, TimeOfDay} from '@domain/types';
import type {TFunction} from 'i18next';

const DATE_STYLES = {
  /** Thursday, 21 January */
  weekdayDayMonth: {weekday: 'long', day: 'numeric', month: 'long'},
  /** Thu, 21 Jan */
  shortWeekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'short'},
  /** 21 January */
  dayMonth: {day: 'numeric', month: 'long'},
  /** 21 Jan */
  dayShortMonth: {day: 'numeric', month: 'short'},
  /** 21 January 2027 */
  dayMonthYear: {day: 'numeric', month: 'long', year: 'numeric'},
  /** 21 Jan 2027 */
  dayShortMonthYear: {day: 'numeric', month: 'short', year: 'numeric'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  narrowWeekday: {weekday: 'narrow'},
  monthYear: {month: 'long', year: 'numeric'},
  month: {month: 'long'},
  shortMonth: {month: 'short'},
  time12Hour: {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'},
  time24Hour: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY: CalendarDate = '2023-01-01';

interface DateFormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  today: CalendarDate;
  t: TFunction;
}

/** Values are formatted in UTC, so the device's time zone never moves a calendar date. */
export function createDateFormatter({locale, uses24HourClock, today, t}: DateFormatterOptions) {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const relativeDayNames = {
    [addCalendarDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [addCalendarDays(today, 1)]: t('common.tomorrow'),
  };

  function formatDateTime(date: CalendarDate, time: TimeOfDay, style: DateStyle): string {
    const dateFormat =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(locale, {...DATE_STYLES[style], timeZone: 'UTC'});
    dateFormats.set(style, dateFormat);
    return dateFormat.format(new Date(`${date}T${time}:00Z`));
  }

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return formatDateTime(date, '12:00', style);
  }

  /** Uses `style` in the current year, and adds the year otherwise. */
  function formatRecentDate(date: CalendarDate, style: DateStyle = 'dayShortMonth'): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'dayShortMonthYear');
  }

  return {
    formatDate,
    formatRecentDate,

    /** A heading for `date`: Today, Yesterday, Tomorrow, or else the date with an initial capital. */
    formatDayTitle: (date: CalendarDate, style: DateStyle = 'weekdayDayMonth'): string =>
      relativeDayNames[date] ?? capitalizeText(formatRecentDate(date, style)),

    formatMonth: (month: CalendarMonth, style: DateStyle = 'monthYear'): string =>
      formatDate(`${month}-01`, style),

    /** `weekdayIndex` is 0 for Sunday. */
    formatWeekday: (weekdayIndex: number, style: DateStyle = 'weekday'): string =>
      formatDate(addCalendarDays(REFERENCE_SUNDAY, weekdayIndex), style),

    formatTime: (time: TimeOfDay): string =>
      formatDateTime(REFERENCE_SUNDAY, time, uses24HourClock ? 'time24Hour' : 'time12Hour'),
  };
}
