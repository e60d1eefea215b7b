import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {capitalizeText} from '@domain/text';
import type {CalendarMonth} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTranslation} from 'react-i18next';

const MAX_MONTH_COUNT = 6;

interface OtherMonthsProps {
  months: readonly CalendarMonth[];
  onSelect(month: CalendarMonth): void;
}

/** Shortcuts to the latest months that have a received summary. */
export function OtherMonths({months, onSelect}: OtherMonthsProps) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  if (months.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('household.otherMonths')} />
      <ChipRow>
        {months.slice(0, MAX_MONTH_COUNT).map(month => (
          <Chip
            key={month}
            label={capitalizeText(formatMonth(month))}
            onPress={() => onSelect(month)}
          />
        ))}
      </ChipRow>
    </>
  );
}
