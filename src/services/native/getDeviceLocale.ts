import {getCalendars, getLocales, Weekday} from 'expo-localization';

import type {DeviceLocale} from '../DeviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [{languageTag, currencyCode}] = getLocales();
  const [{firstWeekday, uses24hourClock}] = getCalendars();
  return {
    // Android 14 appends regional preferences as a Unicode extension, such as `-u-fw-mon`.
    languageTag: languageTag.replace(/-u-.*/, ''),
    currencyCode,
    firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: uses24hourClock ?? false,
  };
}
