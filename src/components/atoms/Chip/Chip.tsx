import type {ColorToken} from '@constants/colors';
import {RADII, SIZES} from '@constants/layout';
import {getMaxFontScale} from '@constants/typography';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';

const VARIANTS = {
  /** On the screen background. */
  surface: {background: 'surface', text: 'textPrimary', icon: 'link'},
  /** On a card or sheet. */
  muted: {background: 'surfaceMuted', text: 'textPrimary', icon: 'textSecondary'},
  onBrand: {background: 'brandOverlay', text: 'onBrand', icon: 'onBrand'},
  selected: {background: 'link', text: 'onLink', icon: 'onLink'},
  /** A dashed outline for a value that is offered and not yet applied. */
  suggestion: {background: null, text: 'link', icon: 'link'},
} satisfies Record<string, {background: ColorToken | null; text: ColorToken; icon: ColorToken}>;

export interface ChipProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  label: string;
  /** Lighter text after the label. */
  detail?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconDefinition;
  leading?: ReactNode;
  trailingIcon?: IconDefinition;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  detail,
  variant = 'surface',
  icon,
  leading,
  trailingIcon,
  accessibilityLabel = label,
  maxFontSizeMultiplier = getMaxFontScale('control'),
  ...touchableProps
}: ChipProps) {
  const {colors} = useTheme();
  const palette = VARIANTS[variant];
  const fillStyle = palette.background
    ? {backgroundColor: colors[palette.background]}
    : [styles.outline, {borderColor: colors.link}];
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, fillStyle, leading !== undefined && styles.withLeading]}>
        {leading}
        {icon && <Icon icon={icon} size={13} color={palette.icon} />}
        <AppText
          variant="control"
          color={palette.text}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {detail}
          </AppText>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={11} color={palette.icon} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
  withLeading: {paddingLeft: 8},
  outline: {borderWidth: 1, borderStyle: 'dashed'},
  label: {flexShrink: 1},
});
