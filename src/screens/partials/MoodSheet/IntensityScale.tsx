import {AppText} from '@components/atoms/AppText';
import {Touchable} from '@components/atoms/Touchable';
import {MOOD_COLORS} from '@constants/colors';
import {RADII} from '@constants/layout';
import {INTENSITY_LEVELS} from '@domain/moods';
import type {Mood} from '@domain/types';
import {useTheme} from '@theme/ThemeProvider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface IntensityScaleProps {
  mood: Mood | null;
  intensity: number;
  onSelect(intensity: number): void;
}

export function IntensityScale({mood, intensity, onSelect}: IntensityScaleProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const filledColor = mood ? MOOD_COLORS[mood] : colors.chartMuted;
  const filledTextColor = mood ? 'onAccent' : 'textPrimary';
  return (
    <View style={styles.scale}>
      <View role="radiogroup" style={styles.row}>
        {INTENSITY_LEVELS.map(level => {
          const isFilled = level <= intensity;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-label={t('moods.intensity.level', {level})}
              aria-checked={level === intensity}
              onPress={() => onSelect(level)}
              style={[
                styles.level,
                {backgroundColor: isFilled ? filledColor : colors.surfaceMuted},
              ]}>
              <AppText variant="row" color={isFilled ? filledTextColor : 'textSecondary'}>
                {level}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {t('moods.intensity.low')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('moods.intensity.high')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {gap: 6},
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  level: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 46,
    borderRadius: RADII.control,
  },
});
