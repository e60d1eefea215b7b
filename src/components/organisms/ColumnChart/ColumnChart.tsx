import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {useTheme} from '@theme/ThemeProvider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_FRACTION = 0.72;
const BAR_RADIUS = 10;
const VALUE_TEXT_HEIGHT = 22;

export interface ChartColumn {
  key: string;
  /** Sets the height of the bar only. Not negative. */
  value: number;
  /** Shown above the bar. Keep it short, as `formatNarrowAmount` does. */
  valueText: string;
  /** Shown below the bar. */
  label: string;
  isHighlighted?: boolean;
  /** Defaults to `label` and `valueText`. */
  accessibilityLabel?: string;
  onPress?(): void;
}

/** Rounded bars for 1 to 7 values, which share the available width. */
export function ColumnChart({columns}: {columns: readonly ChartColumn[]}) {
  const {colors} = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const columnWidth = Math.floor(availableWidth / columns.length);
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const maxValue = Math.max(...columns.map(column => column.value)) || 1;

  function getBarHeight({value}: ChartColumn): number {
    return Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
  }

  return (
    <View
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, availableWidth === 0 && styles.unmeasured]}>
      <View aria-hidden style={[styles.bars, {left: (columnWidth - barWidth) / 2}]}>
        <BarChart
          data={columns.map(column => ({
            value: getBarHeight(column),
            frontColor: column.isHighlighted ? colors.chartPrimary : colors.chartMuted,
          }))}
          width={columnWidth * columns.length}
          height={MAX_BAR_HEIGHT}
          maxValue={MAX_BAR_HEIGHT}
          barWidth={barWidth}
          barBorderRadius={BAR_RADIUS}
          spacing={columnWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
      {columns.map(column => (
        <ColumnTexts
          key={column.key}
          column={column}
          width={columnWidth}
          barHeight={getBarHeight(column)}
        />
      ))}
    </View>
  );
}

interface ColumnTextsProps {
  column: ChartColumn;
  width: number;
  barHeight: number;
}

/** Lies over one bar, so the whole column is one touch target and one screen reader item. */
function ColumnTexts({column, width, barHeight}: ColumnTextsProps) {
  const {label, valueText, accessibilityLabel = `${label}, ${valueText}`, onPress} = column;
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  const content = (
    <>
      <View style={[styles.plot, {paddingBottom: barHeight + 2}]}>
        <AppText variant="tag" {...textProps}>
          {valueText}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" {...textProps}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={{width}}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={{width}}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer bars with the card's content.
  chart: {flexDirection: 'row', marginHorizontal: -8},
  unmeasured: {opacity: 0},
  bars: {
    position: 'absolute',
    top: VALUE_TEXT_HEIGHT,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  plot: {justifyContent: 'flex-end', height: VALUE_TEXT_HEIGHT + MAX_BAR_HEIGHT, marginBottom: 6},
});
