import {SPACING} from '@constants/layout';
import {StyleSheet} from 'react-native';

/** The space below the last item of a screen. It clears the tab bar's overlap or the home bar. */
export const CONTENT_BOTTOM_PADDING = 60;

export const contentStyles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 10,
  },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 2,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  staticContent: {flex: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.gutter, paddingTop: 2},
});
