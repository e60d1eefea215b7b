import {applyOpacity} from '@constants/colors';
import {useTheme} from '@theme/ThemeProvider';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PASS_DURATION_MS = 1400;
const START_FRACTION = 0.08;
const END_FRACTION = 0.92;

/** A line that moves up and down its parent. Reanimated stops it under Reduce Motion. */
export function ScanLine() {
  const {colors} = useTheme();
  const [height, setHeight] = useState(0);
  const fraction = useSharedValue(START_FRACTION);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fraction.get() * height}],
  }));
  const colorStyle = {
    backgroundColor: colors.accent,
    boxShadow: `0 0 18px 6px ${applyOpacity(colors.accent, 0.55)}`,
  };

  useEffect(() => {
    fraction.set(withRepeat(withTiming(END_FRACTION, {duration: PASS_DURATION_MS}), -1, true));
  }, [fraction]);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.line, colorStyle, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {height: 3, marginHorizontal: 14, borderRadius: 2},
});
