import {Chip} from '@components/atoms/Chip';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useToday} from '@hooks/useDeviceState';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

import {useExpenseField} from '../useExpenseField';

export function DateTimeChips() {
  const {t} = useTranslation();
  const {formatDayTitle, formatTime} = useFormatter();
  const {pickDate, pickTime, pickerElement} = useDateTimePicker();
  const today = useToday();
  const [date, setDate] = useExpenseField('localDate');
  const [time, setTime] = useExpenseField('localTime');
  const dateText = formatDayTitle(date, 'dayShortMonth');
  const timeText = time ? formatTime(time) : t('expenses.addTime');

  async function changeDate() {
    setDate((await pickDate({title: t('common.date'), date, maximumDate: today})) ?? date);
  }

  async function changeTime() {
    setTime((await pickTime({title: t('common.time'), time})) ?? time);
  }

  return (
    <>
      <Chip
        variant="onBrand"
        icon={faCalendarDay}
        label={dateText}
        accessibilityLabel={`${t('common.date')}, ${dateText}`}
        onPress={changeDate}
      />
      <Chip
        variant="onBrand"
        label={timeText}
        accessibilityLabel={`${t('common.time')}, ${timeText}`}
        onPress={changeTime}
      />
      {pickerElement}
    </>
  );
}
