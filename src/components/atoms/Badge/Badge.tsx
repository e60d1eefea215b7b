import {type Tone, TONES} from '@constants/tones';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface BadgeProps {
  tone: Tone;
  label?: string;
  icon?: IconDefinition;
}

export function Badge({tone, label, icon}: BadgeProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={11} color={foreground} />}
      {label !== undefined && (
        <AppText variant="tag" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 22,
    paddingHorizontal: 8,
    borderRadius: 9,
  },
});
