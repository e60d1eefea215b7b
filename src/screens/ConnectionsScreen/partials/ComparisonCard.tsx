import {AppText} from '@components/atoms/AppText';
import {MoodFace} from '@components/atoms/MoodFace';
import {Touchable} from '@components/atoms/Touchable';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {RADII} from '@constants/layout';
import type {MoodAverage, MoodComparison} from '@domain/insights/moodAverages';
import {useMoodComparisonText} from '@hooks/useMoodComparisonText';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useMoodExpenseList} from '../useMoodExpenseList';

function AverageTile({moodAverage}: {moodAverage: MoodAverage}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAverage, formatListTitle} = useMoodComparisonText();
  const openMoodExpenses = useMoodExpenseList();
  const averageText = formatAverage(moodAverage.average);
  const dayCountText = t('insights.dayCount', {count: moodAverage.dayCount});
  return (
    <Touchable
      aria-label={[formatListTitle(moodAverage.mood), averageText, dayCountText].join(', ')}
      onPress={() => openMoodExpenses(moodAverage)}
      style={[styles.tile, {backgroundColor: colors.brandOverlay}]}>
      <MoodFace mood={moodAverage.mood} size={36} />
      <View style={styles.tileTexts}>
        <AppText variant="title" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
          {averageText}
        </AppText>
        <AppText variant="caption" color="onBrandMuted">
          {dayCountText}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ComparisonCard({comparison}: {comparison: MoodComparison}) {
  const {formatConfidence, formatStatement} = useMoodComparisonText();
  return (
    <SummaryCard label={formatConfidence(comparison.isClear)}>
      <AppText variant="title" color="onBrand">
        {formatStatement(comparison)}
      </AppText>
      <View style={styles.tiles}>
        <AverageTile moodAverage={comparison.subject} />
        <AverageTile moodAverage={comparison.baseline} />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8},
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  tileTexts: {flexShrink: 1},
});
