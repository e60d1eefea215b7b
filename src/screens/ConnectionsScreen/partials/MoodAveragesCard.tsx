import {AppText} from '@components/atoms/AppText';
import {MoodFace} from '@components/atoms/MoodFace';
import {BarRow} from '@components/molecules/BarRow';
import {ChartCard} from '@components/molecules/ChartCard';
import {UnconvertedNote} from '@components/molecules/UnconvertedNote';
import {MOOD_COLORS} from '@constants/colors';
import {MIN_MOOD_DAY_COUNT} from '@domain/insights/moodPatterns';
import {calculateShare} from '@domain/money/statistics';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import type {Connections} from '@useCases/insights/loadConnections';
import {useTranslation} from 'react-i18next';

import {useMoodExpenseList} from '../useMoodExpenseList';

/** Renders nothing when the period has no mood day. */
export function MoodAveragesCard({connections}: {connections: Connections}) {
  const {t} = useTranslation();
  const {formatAverage, formatConfidence} = useMoodComparisonText();
  const openMoodExpenses = useMoodExpenseList();
  const {averages, moodsBelowMinimum, unconvertedCount} = connections;
  if (averages.length === 0 && moodsBelowMinimum.length === 0) {
    return null;
  }
  const missingDayNotes = moodsBelowMinimum.map(({mood, dayCount}) =>
    t('insights.connections.averages.missing', {
      name: t(`moods.names.${mood}`),
      count: MIN_MOOD_DAY_COUNT - dayCount,
    }),
  );
  return (
    <ChartCard title={t('insights.connections.averages.title')} detail={t('insights.billsLeftOut')}>
      {averages.map(moodAverage => {
        const {mood, average, dayCount, isClear} = moodAverage;
        const confidence = formatConfidence(isClear).toLowerCase();
        return (
          <BarRow
            key={mood}
            leading={<MoodFace mood={mood} size={30} />}
            label={t(`moods.names.${mood}`)}
            detail={`${t('insights.dayCount', {count: dayCount})} · ${confidence}`}
            valueText={formatAverage(average)}
            fraction={calculateShare(average, averages[0]?.average ?? 0)}
            tint={MOOD_COLORS[mood]}
            onPress={() => openMoodExpenses(moodAverage)}
          />
        );
      })}
      {[...missingDayNotes, t('insights.connections.averages.rule')].map(note => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
      <UnconvertedNote count={unconvertedCount} />
    </ChartCard>
  );
}
