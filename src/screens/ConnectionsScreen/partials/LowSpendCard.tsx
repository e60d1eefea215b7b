import {AppText} from '@components/atoms/AppText';
import {MoodFace} from '@components/atoms/MoodFace';
import {BarRow} from '@components/molecules/BarRow';
import {Callout} from '@components/molecules/Callout';
import {ChartCard} from '@components/molecules/ChartCard';
import {MOOD_COLORS} from '@constants/colors';
import {
  calculateLowSpendShare,
  listLowSpendMoods,
  type MoodAverage,
} from '@domain/insights/moodAverages';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import {useFormatter} from '@i18n/FormatterProvider';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

const MAX_MOOD_COUNT = 4;

/** Renders nothing when no mood has a low-spend day. */
export function LowSpendCard({averages}: {averages: readonly MoodAverage[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPercent} = useFormatter();
  const {formatMood, formatListTitle} = useMoodComparisonText();
  const moods = listLowSpendMoods(averages).slice(0, MAX_MOOD_COUNT);
  const [firstMood] = moods;
  if (!firstMood) {
    return null;
  }

  function openLowSpendExpenses({mood, lowSpendDates}: MoodAverage) {
    navigation.navigate('ExpenseList', {
      title: formatListTitle(mood),
      filter: {dates: lowSpendDates, isBillPayment: false},
      explanation: t('insights.connections.lowSpend.rule'),
    });
  }

  return (
    <ChartCard title={t('insights.connections.lowSpend.title')} detail={t('insights.billsLeftOut')}>
      {moods.map(moodAverage => {
        const {mood, lowSpendDates, noSpendDayCount, dayCount} = moodAverage;
        return (
          <BarRow
            key={mood}
            leading={<MoodFace mood={mood} size={30} />}
            label={t(`moods.names.${mood}`)}
            detail={
              noSpendDayCount > 0
                ? t('insights.connections.lowSpend.noSpend', {total: noSpendDayCount})
                : undefined
            }
            valueText={t('insights.connections.lowSpend.share', {
              part: lowSpendDates.length,
              total: dayCount,
            })}
            fraction={calculateLowSpendShare(moodAverage)}
            tint={MOOD_COLORS[mood]}
            onPress={() => openLowSpendExpenses(moodAverage)}
          />
        );
      })}
      <AppText variant="caption" color="textSecondary">
        {t('insights.connections.lowSpend.rule')}
      </AppText>
      <Callout
        message={t('insights.connections.lowSpend.caption', {
          mood: formatMood(firstMood.mood),
          share: formatPercent(calculateLowSpendShare(firstMood)),
        })}
      />
    </ChartCard>
  );
}
