import {Button} from '@components/atoms/Button';
import {Sheet, SheetBody} from '@components/organisms/Sheet';
import {RADII} from '@constants/layout';
import {TEXT_STYLES} from '@constants/typography';
import {toCalendarDate, toLocalInstant, toTimeOfDay} from '@domain/dates/calendarDate';
import type {DateTimePickerProps} from '@services/DateTimePicker';
import {useTheme} from '@theme/ThemeProvider';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const inputStyle = {
    padding: 16,
    border: 0,
    borderRadius: RADII.button,
    fontFamily: TEXT_STYLES.row.fontFamily,
    fontSize: 20,
    color: colors.textPrimary,
    background: colors.surfaceMuted,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function confirmValue() {
    const input = inputRef.current;
    if (input?.reportValidity()) {
      onConfirm(
        mode === 'date'
          ? toLocalInstant(input.value)
          : toLocalInstant(toCalendarDate(value), input.value),
      );
    }
  }

  return (
    <Sheet isVisible onClose={onCancel} title={title}>
      <SheetBody footer={<Button label={t('common.done')} onPress={confirmValue} />}>
        <input
          ref={inputRef}
          required
          type={mode}
          aria-label={title}
          defaultValue={mode === 'date' ? toCalendarDate(value) : toTimeOfDay(value)}
          min={minimumDate && toCalendarDate(minimumDate)}
          max={maximumDate && toCalendarDate(maximumDate)}
          style={inputStyle}
        />
      </SheetBody>
    </Sheet>
  );
}
