import {MonthSheet} from '@components/organisms/MonthSheet';
import {toCalendarMonth} from '@domain/dates/calendarMonth';
import {capitalizeText} from '@domain/text';
import type {CalendarMonth} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useState} from 'react';

import {useToday} from './useDeviceState';
import {useVisibility} from './useVisibility';

/** The month that a tab shows. It follows the current month until the user picks another. */
export function useMonthPicker() {
  const {formatMonth} = useFormatter();
  const currentMonth = toCalendarMonth(useToday());
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);
  const sheet = useVisibility();
  const month = pastMonth ?? currentMonth;

  function selectMonth(selectedMonth: CalendarMonth) {
    setPastMonth(selectedMonth === currentMonth ? null : selectedMonth);
  }

  return {
    month,
    monthTitle: capitalizeText(formatMonth(month)),
    selectMonth,
    openMonthSheet: sheet.show,
    monthSheetElement: (
      <MonthSheet
        isVisible={sheet.isVisible}
        onClose={sheet.hide}
        selectedMonth={month}
        latestMonth={currentMonth}
        onSelect={selectMonth}
      />
    ),
  };
}
