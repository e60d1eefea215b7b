import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {getMonthRange, offsetMonth, toCalendarMonth} from '@domain/dates/calendarMonth';
import type {CalendarDate, DateRange} from '@domain/types';
import {useToday} from '@hooks/useDeviceState';
import {useTranslation} from 'react-i18next';

type PresetName = 'all' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';

interface RangePresetsProps {
  range: Partial<DateRange>;
  onChange(range: Partial<DateRange>): void;
}

function getYearRange(year: number): DateRange {
  return {startDate: `${year}-01-01`, endDate: `${year}-12-31`};
}

function listPresets(today: CalendarDate): ({name: PresetName} & Partial<DateRange>)[] {
  const month = toCalendarMonth(today);
  const year = Number(today.slice(0, 4));
  return [
    {name: 'all'},
    {name: 'thisMonth', ...getMonthRange(month)},
    {name: 'lastMonth', ...getMonthRange(offsetMonth(month, -1))},
    {name: 'thisYear', ...getYearRange(year)},
    {name: 'lastYear', ...getYearRange(year - 1)},
  ];
}

export function RangePresets({range, onChange}: RangePresetsProps) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <ChipRow>
      {listPresets(today).map(({name, startDate, endDate}) => {
        const isSelected = range.startDate === startDate && range.endDate === endDate;
        return (
          <Chip
            key={name}
            role="radio"
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'surface'}
            label={t(`csv.export.presets.${name}`)}
            onPress={() => onChange({startDate, endDate})}
          />
        );
      })}
    </ChipRow>
  );
}
