import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {MoodChip} from '@components/molecules/MoodChip';
import type {CalendarDate, Mood} from '@domain/types';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useDateTimePicker} from '@hooks/useDateTimePicker';
import {useToday} from '@hooks/useDeviceState';
import {useVisibility} from '@hooks/useVisibility';
import {useFormatter} from '@i18n/FormatterProvider';
import {MoodSheet} from '@screens/partials/MoodSheet';
import {useTranslation} from 'react-i18next';

interface DayChipsProps {
  date: CalendarDate;
  mood: Mood | null;
  onChangeDate(date: CalendarDate): void;
}

export function DayChips({date, mood, onChangeDate}: DayChipsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {pickDate, pickerElement} = useDateTimePicker();
  const today = useToday();
  const moodSheet = useVisibility();
  const dateText = formatDate(date, 'dayShortMonthYear');

  async function changeDate() {
    const pickedDate = await pickDate({title: t('common.date'), date, maximumDate: today});
    if (pickedDate) {
      onChangeDate(pickedDate);
    }
  }

  return (
    <ChipRow>
      <Chip
        icon={faCalendarDay}
        label={dateText}
        accessibilityLabel={`${t('common.date')}, ${dateText}`}
        onPress={changeDate}
      />
      <MoodChip mood={mood} onPress={moodSheet.show} />
      <MoodSheet date={date} isVisible={moodSheet.isVisible} onClose={moodSheet.hide} />
      {pickerElement}
    </ChipRow>
  );
}
