import type {Mood} from '@domain/types';

export const LIGHT_COLORS = {
  background: '#F4F4F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEAF3',
  divider: '#ECECF4',
  /** The selected segment of a control on `surfaceMuted`. */
  surfaceSelected: '#FFFFFF',
  textPrimary: '#16153A',
  textSecondary: '#5B5A7C',
  link: '#2F2BB0',
  onLink: '#FFFFFF',
  brand: '#0E0C5C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B4B2E4',
  /** Chips and tracks on `brand`. */
  brandOverlay: 'rgba(255,255,255,0.13)',
  accent: '#C9F776',
  onAccent: '#16153A',
  accentSoft: '#EDFAD3',
  onAccentSoft: '#2E4A0C',
  noticeSoft: '#FDF0D5',
  onNoticeSoft: '#6E4500',
  destructive: '#B3261E',
  onDestructive: '#FFFFFF',
  chartPrimary: '#2F2BB0',
  chartMuted: '#D5D4EE',
  scrim: 'rgba(14,12,50,0.5)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0B0B1E',
  surface: '#181834',
  surfaceMuted: '#25254A',
  divider: '#26264A',
  surfaceSelected: '#3A3970',
  textPrimary: '#F3F2FF',
  textSecondary: '#A9A8CC',
  link: '#C9F776',
  onLink: '#16153A',
  brand: '#232078',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BDBBEE',
  brandOverlay: 'rgba(255,255,255,0.13)',
  accent: '#C9F776',
  onAccent: '#16153A',
  accentSoft: '#25331A',
  onAccentSoft: '#D6F7A0',
  noticeSoft: '#3A2D12',
  onNoticeSoft: '#F7D489',
  destructive: '#FFB4AB',
  onDestructive: '#16153A',
  chartPrimary: '#A5A2FF',
  chartMuted: '#3A3970',
  scrim: 'rgba(0,0,0,0.62)',
};

export const MOOD_COLORS: Record<Mood, string> = {
  calm: '#6FD3C3',
  happy: '#FFD15C',
  celebrating: '#FF9CCB',
  stressed: '#FF9F6E',
  sad: '#82B4FF',
  anxious: '#BFA2FF',
  bored: '#C3CC8C',
  tired: '#AEB4CC',
};

const SLATE = {light: '#5B5A7C', dark: '#B5B4D4'};

/** The values of `Category.color`. */
export const CATEGORY_COLORS: Record<string, {light: string; dark: string}> = {
  green: {light: '#2E7D32', dark: '#86D98A'},
  teal: {light: '#00807A', dark: '#68DCD2'},
  cyan: {light: '#00759C', dark: '#72D2F2'},
  blue: {light: '#1769C9', dark: '#86BBFF'},
  indigo: {light: '#4B45D1', dark: '#ABA7FF'},
  purple: {light: '#8136C7', dark: '#D0A3FF'},
  magenta: {light: '#A8369F', dark: '#F2A0EB'},
  pink: {light: '#C22E7B', dark: '#FF95C8'},
  orange: {light: '#C2500A', dark: '#FFAE78'},
  amber: {light: '#946A00', dark: '#F5CF63'},
  brown: {light: '#8A5A34', dark: '#DDB48F'},
  slate: SLATE,
};

/** An unknown `colorKey`, as an archive of a later release may hold, is slate. */
export function getCategoryColor(colorKey: string, isDark: boolean): string {
  const {light, dark} = CATEGORY_COLORS[colorKey] ?? SLATE;
  return isDark ? dark : light;
}

/** Returns the six-digit `hexColor` with an alpha channel of `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
