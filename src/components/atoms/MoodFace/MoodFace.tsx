import {MOOD_COLORS} from '@constants/colors';
import {MOOD_ICONS} from '@constants/moodIcons';
import type {Mood} from '@domain/types';
import {useTheme} from '@theme/ThemeProvider';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

/** The icon's eyes and mouth are cut-outs, so a dark circle behind it draws them. */
export function MoodFace({mood, size}: {mood: Mood; size: number}) {
  const {colors} = useTheme();
  const [width, height, , , path] = MOOD_ICONS[mood].icon;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Circle cx={width / 2} cy={height / 2} r={height * 0.46} fill={colors.onAccent} />
        <Path d={String(path)} fill={MOOD_COLORS[mood]} />
      </Svg>
    </View>
  );
}
