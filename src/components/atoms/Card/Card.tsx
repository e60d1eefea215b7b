import {RADII, SPACING} from '@constants/layout';
import {useTheme} from '@theme/ThemeProvider';
import type {PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Touchable} from '../Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, named by `accessibilityLabel`. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({onPress, accessibilityLabel, style, children}: CardProps) {
  const {colors} = useTheme();
  const cardStyle = [styles.card, {backgroundColor: colors.surface}, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, padding: SPACING.cardPadding, borderRadius: RADII.card},
});
