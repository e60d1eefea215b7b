import {AppText} from '@components/atoms/AppText';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import {countDaysInMonth, getMonthRange} from '@domain/dates/calendarMonth';
import {calculateShare} from '@domain/money/statistics';
import type {CalendarMonth, DecimalString} from '@domain/types';
import {useFormatter} from '@i18n/FormatterProvider';
import {useTheme} from '@theme/ThemeProvider';
import {type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';

const PLOT_HEIGHT = 88;
/** Excludes the space that LineChart reserves for axis labels of its own. */
const CHART_HEIGHT = PLOT_HEIGHT + 12;
const MARKER_RADIUS = 6;
/** Coordinates are in dp above the axis. They leave room for the marker at both extremes. */
const COORDINATE_RANGE = PLOT_HEIGHT - 2 * MARKER_RADIUS;
const PROJECTION_DASHES = [2, 6];
const AXIS_LABEL_WIDTH = 52;

interface CumulativeChartProps {
  month: CalendarMonth;
  /** One for each elapsed day of `month`. */
  runningTotals: readonly DecimalString[];
  /** The end of the dotted projection. Undefined for a month that has ended. */
  estimatedTotal?: DecimalString;
  accessibilityLabel: string;
}

/** Returns one point for each of `dayCount` days: the running totals, then a line to `endTotal`. */
function buildPoints(
  runningTotals: readonly DecimalString[],
  endTotal: DecimalString,
  dayCount: number,
) {
  const toCoordinate = (total: DecimalString) =>
    MARKER_RADIUS + calculateShare(total, endTotal) * COORDINATE_RANGE;
  const coordinates = runningTotals.map(toCoordinate);
  const lastCoordinate = coordinates.at(-1) ?? 0;
  const remainingDayCount = dayCount - coordinates.length;
  const step = (toCoordinate(endTotal) - lastCoordinate) / remainingDayCount;
  const projection = Array.from(
    {length: remainingDayCount},
    (_, index) => lastCoordinate + step * (index + 1),
  );
  return [...coordinates, ...projection].map(value => ({value}));
}

function AxisLabel({children}: PropsWithChildren) {
  return (
    <AppText variant="caption" color="onBrandMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </AppText>
  );
}

/** The running total of a month, drawn for a SummaryCard. */
export function CumulativeChart({
  month,
  runningTotals,
  estimatedTotal,
  accessibilityLabel,
}: CumulativeChartProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatter();
  const [width, setWidth] = useState(0);
  const {startDate, endDate} = getMonthRange(month);
  const dayCount = countDaysInMonth(month);
  const points = buildPoints(
    runningTotals,
    estimatedTotal ?? runningTotals.at(-1) ?? '0',
    dayCount,
  );
  const lastIndex = runningTotals.length - 1;
  const spacing = (width - 2 * MARKER_RADIUS) / (dayCount - 1);
  const todayLabelLeft = MARKER_RADIUS + lastIndex * spacing - AXIS_LABEL_WIDTH / 2;
  const hasTodayLabel =
    todayLabelLeft >= AXIS_LABEL_WIDTH && todayLabelLeft <= width - 2 * AXIS_LABEL_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.chart}>
        {width > 0 && (
          <LineChart
            data={points
              .slice(0, runningTotals.length)
              .map((point, index) => ({...point, hideDataPoint: index < lastIndex}))}
            areaChart1
            color1={colors.accent}
            thickness1={3}
            startFillColor1={colors.accent}
            endFillColor1={colors.accent}
            startOpacity={0.22}
            endOpacity={0.04}
            dataPointsColor1={colors.onBrand}
            dataPointsRadius1={MARKER_RADIUS}
            data2={points}
            startIndex2={lastIndex}
            color2={colors.onBrandMuted}
            strokeDashArray2={PROJECTION_DASHES}
            hideDataPoints2
            strokeLinecap="round"
            width={width}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            spacing={spacing}
            initialSpacing={MARKER_RADIUS}
            endSpacing={0}
            xAxisColor={colors.brandOverlay}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disableScroll
          />
        )}
      </View>
      <View style={styles.axis}>
        <AxisLabel>{formatDate(startDate, 'dayShortMonth')}</AxisLabel>
        {hasTodayLabel && (
          <View style={[styles.todayLabel, {left: todayLabelLeft}]}>
            <AxisLabel>{t('common.today')}</AxisLabel>
          </View>
        )}
        <AxisLabel>{formatDate(endDate, 'dayShortMonth')}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, pointerEvents: 'none'},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
  todayLabel: {position: 'absolute', alignItems: 'center', width: AXIS_LABEL_WIDTH},
});
