import {applyOpacity} from '@constants/colors';
import {SIZES} from '@constants/layout';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../Icon';

interface IconTileProps {
  icon: IconDefinition;
  /** A six-digit hex color. */
  tint?: string;
  size?: number;
}

export function IconTile({icon, tint, size = SIZES.iconTile}: IconTileProps) {
  const {colors} = useTheme();
  const color = tint ?? colors.chartPrimary;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: applyOpacity(color, 0.14),
        },
      ]}>
      <Icon icon={icon} size={Math.round(size * 0.44)} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
