import {useTheme} from '@theme/ThemeProvider';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tint?: string;
  trackTint?: string;
  /** Without a label the bar is decorative, as when its row already states the figure. */
  accessibilityLabel?: string;
}

export function ProgressBar({fraction, tint, trackTint, accessibilityLabel}: ProgressBarProps) {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}>
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={tint ?? colors.chartPrimary}
        unfilledColor={trackTint ?? colors.surfaceMuted}
      />
    </View>
  );
}
