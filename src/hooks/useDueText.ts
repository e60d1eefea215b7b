import {countDaysBetween} from '@domain/dates/calendarDate';
import type {Bill} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {daysInWeek} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';

/** Returns when a bill is due, such as "Due Saturday". An inactive bill shows its cadence. */
export function useDueText({active, autopay, cadence, nextDueDate}: Bill): string {
  const {t} = useTranslation();
  const {formatDate, formatRecentDate} = useFormatter();
  const dayCount = countDaysBetween(useToday(), nextDueDate);
  if (!active) {
    return t(`bills.cadences.${cadence}`);
  }
  if (dayCount < 0) {
    return t('bills.due.overdue', {date: formatRecentDate(nextDueDate)});
  }
  if (autopay) {
    return t('bills.due.autopay', {date: formatRecentDate(nextDueDate)});
  }
  if (dayCount <= 1) {
    return dayCount === 0 ? t('bills.due.today') : t('bills.due.tomorrow');
  }
  const date =
    dayCount < daysInWeek ? formatDate(nextDueDate, 'weekday') : formatRecentDate(nextDueDate);
  return t('bills.due.on', {date});
}
