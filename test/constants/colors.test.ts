import {DARK_COLORS, LIGHT_COLORS} from '@constants/colors';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(hexChannel => parseInt(hexChannel, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each([
    ['textPrimary', 'surfaceSelected'],
    ['textPrimary', 'chartMuted'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'surfaceMuted'],
    ['link', 'surfaceMuted'],
    ['destructive', 'surfaceMuted'],
    ['accent', 'brand'],
    ['onBrandMuted', 'brand'],
    ['onAccent', 'accent'],
    ['onLink', 'link'],
    ['onAccentSoft', 'accentSoft'],
    ['onNoticeSoft', 'noticeSoft'],
    ['onDestructive', 'destructive'],
  ])('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
