import type {ColorToken} from '@constants/colors';
import {SIZES} from '@constants/layout';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

import {CountBadge} from '../CountBadge';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorToken;
  /** Null draws the icon alone. */
  background?: ColorToken | null;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  background = 'surface',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && {backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={17} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
  },
  badge: {position: 'absolute', top: -2, right: -2},
});
