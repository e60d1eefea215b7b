import {AppText} from '@components/atoms/AppText';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Touchable} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

/** The value moves below the labels when it would leave them less than this. */
const MIN_LABEL_WIDTH = 100;

interface BarRowProps {
  label: string;
  /** Lighter text after the label. */
  detail?: string;
  valueText: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  tint?: string;
  leading: ReactNode;
  onPress(): void;
}

/** One row of a horizontal bar chart. */
export function BarRow({label, detail, valueText, fraction, tint, leading, onPress}: BarRowProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      aria-label={[label, valueText, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={[styles.labels, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
            <AppText variant="control" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            {detail !== undefined && (
              <AppText variant="caption" color="textSecondary" style={styles.label}>
                {detail}
              </AppText>
            )}
          </View>
          <AppText variant="control" align="right" style={styles.value}>
            {valueText}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} tint={tint} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: SIZES.touchTarget},
  content: {flex: 1, gap: 6},
  texts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  labels: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  label: {flexShrink: 1},
  value: {maxWidth: '100%', marginLeft: 'auto'},
});
