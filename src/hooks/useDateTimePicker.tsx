import {toCalendarDate, toLocalInstant, toTimeOfDay} from '@domain/dates/calendarDate';
import type {CalendarDate, TimeOfDay} from '@domain/types';
import type {DateTimePickerProps} from '@services/DateTimePicker';
import {useState} from 'react';

import {useToday} from './useDeviceState';
import {useServices} from './useServices';

interface DateRequest {
  title: string;
  date: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/**
 * `pickDate` and `pickTime` open the platform's picker and resolve to null when it is cancelled.
 * Render `pickerElement` anywhere in the component.
 */
export function useDateTimePicker() {
  const {DateTimePicker} = useServices();
  const today = useToday();
  const [pickerProps, setPickerProps] = useState<DateTimePickerProps | null>(null);

  async function openPicker(props: Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'>) {
    const value = await new Promise<Date | null>(resolve =>
      setPickerProps({...props, onConfirm: resolve, onCancel: () => resolve(null)}),
    );
    setPickerProps(null);
    return value;
  }

  async function pickDate({
    title,
    date,
    minimumDate,
    maximumDate,
  }: DateRequest): Promise<CalendarDate | null> {
    const value = await openPicker({
      mode: 'date',
      title,
      value: toLocalInstant(date),
      minimumDate: minimumDate ? toLocalInstant(minimumDate, '00:00') : undefined,
      maximumDate: maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined,
    });
    return value && toCalendarDate(value);
  }

  async function pickTime({
    title,
    time,
  }: {
    title: string;
    time: TimeOfDay | null;
  }): Promise<TimeOfDay | null> {
    const value = await openPicker({mode: 'time', title, value: toLocalInstant(today, time)});
    return value && toTimeOfDay(value);
  }

  const pickerElement = pickerProps && <DateTimePicker key={pickerProps.title} {...pickerProps} />;
  return {pickDate, pickTime, pickerElement};
}
