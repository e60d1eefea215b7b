import {PlusJakartaSans_500Medium} from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import {PlusJakartaSans_700Bold} from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import {PlusJakartaSans_800ExtraBold} from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type {TextStyle} from 'react-native';

export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const MEDIUM = 'PlusJakartaSans_500Medium';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

export const TEXT_STYLES = {
  amount: {fontFamily: EXTRA_BOLD, fontSize: 40, lineHeight: 50, letterSpacing: -1},
  display: {fontFamily: EXTRA_BOLD, fontSize: 34, lineHeight: 41, letterSpacing: -0.8},
  tabTitle: {fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.6},
  title: {fontFamily: EXTRA_BOLD, fontSize: 21, lineHeight: 28, letterSpacing: -0.3},
  section: {fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 23},
  row: {fontFamily: BOLD, fontSize: 16, lineHeight: 21},
  body: {fontFamily: MEDIUM, fontSize: 15, lineHeight: 22},
  bodySmall: {fontFamily: MEDIUM, fontSize: 14, lineHeight: 20},
  control: {fontFamily: BOLD, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: MEDIUM, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: BOLD, fontSize: 12, lineHeight: 16},
  micro: {fontFamily: BOLD, fontSize: 11, lineHeight: 14},
  label: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit for text in a fixed space, such as a header, tab, grid tile or chart. */
export const COMPACT_FONT_SCALE = 1.25;

const MAX_FONT_SCALE = 2;

/** Body text doubles with the system font size. Larger text grows less, but never ends smaller. */
export function getMaxFontScale(variant: TextVariant): number {
  const sizeRatio = TEXT_STYLES.section.fontSize / TEXT_STYLES[variant].fontSize;
  return Math.max(COMPACT_FONT_SCALE, MAX_FONT_SCALE * Math.min(1, sizeRatio));
}
