import {CURRENCY_CODES} from '@data/currencies';
import type {DeviceLocale} from '@services/DeviceLocale';
import {daysInWeek} from 'date-fns/constants';

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** Firefox has no `getWeekInfo`. `firstDay` is 1 for Monday through 7 for Sunday. */
type BrowserLocale = Intl.Locale & {getWeekInfo?(): {firstDay: number}};

export function getBrowserLocale(): DeviceLocale {
  const {locale: languageTag, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const locale: BrowserLocale = new Intl.Locale(languageTag).maximize();
  const {region = 'US'} = locale;
  // A browser names no currency. Outside the euro area, an ISO code starts with its region.
  const regionCurrency = CURRENCY_CODES.find(code => code.startsWith(region)) ?? null;
  return {
    languageTag,
    currencyCode: EURO_REGIONS.includes(region) ? 'EUR' : regionCurrency,
    firstWeekdayIndex: (locale.getWeekInfo?.().firstDay ?? 1) % daysInWeek,
    uses24HourClock: !hour12,
  };
}
