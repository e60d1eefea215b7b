import {RADII, SIZES} from '@constants/layout';
import {COMPACT_FONT_SCALE} from '@constants/typography';
import type {CurrencyCode} from '@domain/types';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';

export function CurrencyTile({currency}: {currency: CurrencyCode}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors.surfaceMuted}]}>
      <AppText variant="tag" color="link" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {currency}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: SIZES.iconTile,
    paddingHorizontal: 4,
    borderRadius: RADII.control,
  },
});
