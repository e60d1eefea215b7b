import {Icon} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {MoodFace} from '@components/atoms/MoodFace';
import {getCategoryColor} from '@constants/colors';
import {SIZES} from '@constants/layout';
import type {Mood} from '@domain/types';
import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

const CENTER_SIZE = 68;

export interface IllustrationProps {
  center: Mood | IconDefinition;
  /** Two tilted tiles, at the lower left and the upper right. */
  sideIcons?: readonly [IconDefinition, IconDefinition];
}

export function Illustration({center, sideIcons}: IllustrationProps) {
  const {colors, isDark} = useTheme();
  const tileStyle = [styles.sideTile, {backgroundColor: colors.surface}];
  return (
    <View aria-hidden style={[styles.halo, {backgroundColor: colors.accentSoft}]}>
      {typeof center === 'string' ? (
        <MoodFace mood={center} size={CENTER_SIZE} />
      ) : (
        <View style={[styles.centerTile, {backgroundColor: colors.brand}]}>
          <Icon icon={center} size={28} color="accent" />
        </View>
      )}
      {sideIcons && (
        <>
          <View style={[tileStyle, styles.lowerLeft]}>
            <IconTile icon={sideIcons[0]} tint={getCategoryColor('brown', isDark)} />
          </View>
          <View style={[tileStyle, styles.upperRight]}>
            <IconTile icon={sideIcons[1]} tint={getCategoryColor('green', isDark)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 130,
    height: 130,
    borderRadius: 65,
  },
  centerTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CENTER_SIZE,
    height: CENTER_SIZE,
    borderRadius: 23,
  },
  sideTile: {position: 'absolute', borderRadius: SIZES.iconTile / 3},
  lowerLeft: {left: -17, bottom: 20, transform: [{rotate: '-12deg'}]},
  upperRight: {right: -17, top: 18, transform: [{rotate: '10deg'}]},
});
