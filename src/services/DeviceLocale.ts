import type {CurrencyCode} from '@domain/types';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `'en-GB'`. */
  languageTag: string;
  currencyCode: CurrencyCode | null;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
  uses24HourClock: boolean;
}
