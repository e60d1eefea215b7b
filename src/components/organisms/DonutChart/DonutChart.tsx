import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {SIZES} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {calculateShare, sumTotals} from '@domain/money/statistics';
import type {DecimalString} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import type {ReactNode} from 'react';
import {type GestureResponderEvent, StyleSheet, useWindowDimensions, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';

import {findSliceIndex} from './findSliceIndex';

const RADIUS = 66;
const INNER_RADIUS = 47;
/** The touchable ring is wider than the drawn one. */
const INNER_TOUCH_RADIUS = RADIUS - SIZES.touchTarget;
const SLICE_GAP = 3;
const MIN_LEGEND_WIDTH = 160;
/** A longer amount is abbreviated, as in $2.2M. */
const MAX_AMOUNT_LENGTH = 8;
/** A longer total takes a smaller font to stay inside the ring. */
const MAX_LARGE_TOTAL_LENGTH = 7;

export interface DonutSlice {
  id: string;
  label: string;
  total: DecimalString;
  color: string;
  icon: ReactNode;
  onPress(): void;
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  accessibilityLabel: string;
}

/** A donut with its total in the center. The legend moves below it when the row is too narrow. */
export function DonutChart({slices, accessibilityLabel}: DonutChartProps) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {formatAmount, formatWholeAmount, formatCompactAmount} = useFormatter();
  const total = sumTotals(slices);
  const segments = slices.map(slice => ({
    value: calculateShare(slice.total, total),
    color: slice.color,
  }));

  function pressSlice({nativeEvent}: GestureResponderEvent) {
    const x = nativeEvent.locationX - RADIUS;
    const y = nativeEvent.locationY - RADIUS;
    const distance = Math.hypot(x, y);
    if (distance >= INNER_TOUCH_RADIUS && distance <= RADIUS) {
      const shares = segments.map(({value}) => value);
      slices[findSliceIndex(shares, x, y)]?.onPress();
    }
  }

  function formatShortAmount(amount: DecimalString): string {
    const text = formatWholeAmount(amount);
    return text.length > MAX_AMOUNT_LENGTH ? formatCompactAmount(amount) : text;
  }

  const totalText = formatShortAmount(total);
  return (
    <View style={styles.container}>
      <View accessible role="figure" aria-label={`${accessibilityLabel}, ${formatAmount(total)}`}>
        <PieChart
          donut
          data={segments}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          innerCircleBorderWidth={0}
          strokeWidth={SLICE_GAP}
          strokeColor={colors.surface}
        />
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={pressSlice}
          style={[StyleSheet.absoluteFill, styles.touchLayer]}>
          <AppText
            variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'control' : 'section'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {totalText}
          </AppText>
        </View>
      </View>
      <View style={[styles.legend, {flexBasis: MIN_LEGEND_WIDTH * fontScale}]}>
        {slices.map(slice => (
          <Touchable
            key={slice.id}
            aria-label={`${slice.label}, ${formatAmount(slice.total)}`}
            onPress={slice.onPress}
            style={styles.legendRow}>
            {slice.icon}
            <AppText variant="bodySmall" numberOfLines={2} style={styles.legendLabel}>
              {slice.label}
            </AppText>
            <AppText variant="control">{formatShortAmount(slice.total)}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 8,
  },
  touchLayer: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only'},
  legend: {flexGrow: 1, flexShrink: 1},
  legendRow: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget},
  legendLabel: {flex: 1},
});
