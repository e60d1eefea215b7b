import {COMPACT_FONT_SCALE} from '@constants/typography';
import {useTheme} from '@theme/ThemeProvider';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({count}: {count: number}) {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: colors.accent}]}>
      <AppText variant="micro" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
  },
});
