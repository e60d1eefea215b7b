import {countDaysBetween} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';
import {useTranslation} from 'react-i18next';

import {useToday} from './useDeviceState';

/** Returns the function that says how long a subscription has gone unused. */
export function useLastUseText() {
  const {t} = useTranslation();
  const today = useToday();
  return function formatLastUse(lastUsedAt: CalendarDate | null): string {
    return lastUsedAt
      ? t('insights.waste.lastUsed', {count: countDaysBetween(lastUsedAt, today)})
      : t('bills.usage.none');
  };
}
