import {FormRow} from '@components/molecules/FormRow';
import type {DateRange} from '@domain/types';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface DateRangeRowsProps {
  range: Partial<DateRange>;
  onChange(range: Partial<DateRange>): void;
}

/** From and To rows whose pickers keep the start on or before the end. */
export function DateRangeRows({range: {startDate, endDate}, onChange}: DateRangeRowsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {pickDate, pickerElement} = useDateTimePicker();
  const today = useToday();

  async function changeStartDate() {
    const date = await pickDate({
      title: t('history.filters.from'),
      date: startDate ?? endDate ?? today,
      maximumDate: endDate,
    });
    onChange({startDate: date ?? startDate, endDate});
  }

  async function changeEndDate() {
    const date = await pickDate({
      title: t('history.filters.to'),
      date: endDate ?? startDate ?? today,
      minimumDate: startDate,
    });
    onChange({startDate, endDate: date ?? endDate});
  }

  return (
    <View>
      <FormRow
        icon={faCalendarDay}
        label={t('history.filters.from')}
        value={startDate && formatDate(startDate, 'dayShortMonthYear')}
        placeholder={t('history.filters.anyDate')}
        onPress={changeStartDate}
      />
      <FormRow
        icon={faCalendarCheck}
        label={t('history.filters.to')}
        value={endDate && formatDate(endDate, 'dayShortMonthYear')}
        placeholder={t('history.filters.anyDate')}
        onPress={changeEndDate}
      />
      {pickerElement}
    </View>
  );
}
