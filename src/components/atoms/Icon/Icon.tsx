import type {ColorToken} from '@constants/colors';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {useTheme} from '@theme/ThemeProvider';
import {memo} from 'react';
import {View} from 'react-native';

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorToken;
  /** A mood or category color. It takes precedence over `color`. */
  tint?: string;
}

/** Icons are decorative: the control or row that holds one carries the accessibility label. */
export const Icon = memo(function IconView({
  icon,
  size = 16,
  color = 'textPrimary',
  tint,
}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={tint ?? colors[color]} />
    </View>
  );
});
