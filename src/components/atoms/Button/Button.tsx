import type {ColorToken} from '@constants/colors';
import {RADII, SIZES} from '@constants/layout';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  /** A secondary action on a card or sheet. */
  muted: {background: 'surfaceMuted', foreground: 'textPrimary'},
  /** A secondary action on the screen background. */
  surface: {background: 'surface', foreground: 'textPrimary'},
  brand: {background: 'brand', foreground: 'accent'},
  destructive: {background: 'destructive', foreground: 'onDestructive'},
  text: {background: null, foreground: 'link'},
  textOnBrand: {background: null, foreground: 'onBrand'},
  textDestructive: {background: null, foreground: 'destructive'},
} satisfies Record<string, {background: ColorToken | null; foreground: ColorToken}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  icon?: IconDefinition;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={isCompact ? 13 : 15} color={foreground} />}
      <AppText
        variant={isCompact ? 'control' : 'row'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SIZES.button,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 16,
    borderRadius: SIZES.touchTarget / 2,
  },
  label: {flexShrink: 1},
});
