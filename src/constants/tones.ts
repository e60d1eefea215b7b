import type {ColorToken} from './colors';

/** The color pairs of badges and callouts. Amber (`notice`) marks something worth a look. */
export const TONES = {
  positive: {background: 'accentSoft', foreground: 'onAccentSoft'},
  notice: {background: 'noticeSoft', foreground: 'onNoticeSoft'},
  neutral: {background: 'surfaceMuted', foreground: 'textSecondary'},
} satisfies Record<string, {background: ColorToken; foreground: ColorToken}>;

export type Tone = keyof typeof TONES;
