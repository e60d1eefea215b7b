import type {CalendarDate, CurrencyCode} from '@domain/types';
import type {DeviceLocale} from '@services/DeviceLocale';
import {createContext, type PropsWithChildren, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createAmountFormatter} from './amountFormatter';
import {createDateFormatter} from './dateFormatter';

export type Formatter = ReturnType<typeof createAmountFormatter> &
  ReturnType<typeof createDateFormatter> &
  Pick<DeviceLocale, 'firstWeekdayIndex' | 'uses24HourClock'> & {
    /** The BCP 47 tag that the functions format for. */
    locale: string;
    homeCurrency: CurrencyCode;
  };

const FormatterContext = createContext<Formatter | null>(null);

/** Returns `language` with the region of `languageTag`, so month names match the app's text. */
function combineLanguageAndRegion(language: string, languageTag: string): string {
  const region = languageTag.split('-').find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return region ? `${language}-${region}` : language;
}

interface FormatterProviderProps extends PropsWithChildren {
  deviceLocale: DeviceLocale;
  homeCurrency: CurrencyCode;
  today: CalendarDate;
}

export function FormatterProvider({
  deviceLocale,
  homeCurrency,
  today,
  children,
}: FormatterProviderProps) {
  const {t, i18n} = useTranslation();
  const formatter = useMemo(() => {
    const {languageTag, firstWeekdayIndex, uses24HourClock} = deviceLocale;
    const locale = combineLanguageAndRegion(i18n.language, languageTag);
    return {
      ...createAmountFormatter(languageTag, homeCurrency),
      ...createDateFormatter({locale, uses24HourClock, today, t}),
      locale,
      homeCurrency,
      firstWeekdayIndex,
      uses24HourClock,
    };
  }, [deviceLocale, homeCurrency, i18n.language, t, today]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider');
  }
  return formatter;
}
