import {AmountText} from '@components/atoms/AmountText';
import {MoodChip} from '@components/molecules/MoodChip';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import type {TodayOverview} from '@useCases/today/loadToday';
import {useTranslation} from 'react-i18next';

import {MonthStats} from './MonthStats';

interface TodaySummaryProps {
  overview: TodayOverview;
  onPressMood(): void;
}

export function TodaySummary({overview: {mood, spendingTotal}, onPressMood}: TodaySummaryProps) {
  const {t} = useTranslation();
  return (
    <SummaryCard
      label={t('today.spentToday')}
      accessory={<MoodChip variant="onBrand" mood={mood} onPress={onPressMood} />}>
      <AmountText variant="amount" color="onBrand" amount={spendingTotal.total} />
      <UnconvertedNote count={spendingTotal.unconvertedCount} color="onBrandMuted" />
      <MonthStats />
    </SummaryCard>
  );
}
