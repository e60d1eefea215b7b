import {SummaryStats} from '@components/molecules/SummaryStats';
import type {DateRange} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

interface RangeStatsProps {
  range: DateRange;
  countLabel: string;
  count: number;
}

export function RangeStats({range, countLabel, count}: RangeStatsProps) {
  const {t} = useTranslation();
  const {formatDate, formatInteger} = useFormatter();
  return (
    <SummaryStats
      stats={[
        {label: t('history.filters.from'), value: formatDate(range.startDate, 'dayShortMonthYear')},
        {label: t('history.filters.to'), value: formatDate(range.endDate, 'dayShortMonthYear')},
        {label: countLabel, value: formatInteger(count)},
      ]}
    />
  );
}
