import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {RADII, SIZES} from '@constants/layout';
import {type Tone, TONES} from '@constants/tones';
import {TEXT_STYLES} from '@constants/typography';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const TONE_ICONS = {positive: faLightbulb, notice: faCircleExclamation, neutral: faCircleInfo};

interface CalloutProps {
  message: string;
  tone?: Tone;
  icon?: IconDefinition;
  action?: {label: string; onPress(): void};
}

/** One sentence on a tinted strip: lime under a chart, amber for something worth a look. */
export function Callout({
  message,
  tone = 'positive',
  icon = TONE_ICONS[tone],
  action,
}: CalloutProps) {
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.callout, {backgroundColor: colors[background]}]}>
      <View style={[styles.icon, {height: TEXT_STYLES.bodySmall.lineHeight * fontScale}]}>
        <Icon icon={icon} size={15} color={foreground} />
      </View>
      <View style={styles.content}>
        <AppText variant="bodySmall" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="control" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  icon: {justifyContent: 'center'},
  content: {flex: 1},
  action: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -10,
    paddingVertical: 10,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
