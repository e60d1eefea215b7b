import {useFormatter} from '@i18n/FormatterProvider';
import SystemDateTimePicker, {
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import {useCallback} from 'react';

import type {DateTimePickerProps} from '../DateTimePicker';

export function AndroidDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {firstWeekdayIndex, uses24HourClock} = useFormatter();
  // The library resets the open dialog to `value` whenever this callback changes.
  const confirmValue = useCallback((_event: unknown, date: Date) => onConfirm(date), [onConfirm]);
  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      is24Hour={uses24HourClock}
      firstDayOfWeek={firstWeekdayIndex as AndroidNativeProps['firstDayOfWeek']}
      onValueChange={confirmValue}
      onDismiss={onCancel}
      onError={onCancel}
    />
  );
}
