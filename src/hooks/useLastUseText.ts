import {countDaysBetween} from '@domain/dates/calendarDate';
import type {CalendarDate} from '@domain/types';
import {useTranslation} from 'react-i18next';

import {useToday} from './useDeviceState';

/** Returns the function that says how long a subscription has gone unused. */
export function useLastUseText() {
  const {t} = useTranslation();
  const today = useToday();
  return function formatLastUse(lastUsedAt: CalendarDate | null): string {
    if (lastUsedAt === null) {
      return t('bills.usage.none');
    }
    const count = countDaysBetween(lastUsedAt, today);
    return count > 0 ? t('bills.usage.daysAgo', {count}) : t('bills.usage.today');
  };
}
