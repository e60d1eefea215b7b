import {RADII, SIZES, SPACING} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RowGroup} from '../RowGroup';

/** The final layout of a screen: cards of the given heights, then a list. */
export interface LoadingStateProps {
  cardHeights?: readonly number[];
  rowCount?: number;
}

export function LoadingState({cardHeights = [], rowCount = 3}: LoadingStateProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const fill = {backgroundColor: colors.surfaceMuted};
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}>
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, fill, {height}]} />
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({length: rowCount}, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.tile, fill]} />
              <View style={styles.lines}>
                <View style={[styles.titleLine, fill]} />
                <View style={[styles.subtitleLine, fill]} />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.cardGap},
  card: {borderRadius: RADII.card},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, height: SIZES.row},
  tile: {width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.control},
  lines: {flex: 1, gap: 8},
  titleLine: {width: '60%', height: 12, borderRadius: 6},
  subtitleLine: {width: '35%', height: 10, borderRadius: 5},
});
