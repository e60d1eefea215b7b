/** Renders every launcher, notification and splash image from the SVG files in assets/branding. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const COIN_PATH = 'assets/branding/coin.svg';
const MONOCHROME_COIN_PATH = 'assets/branding/coin-monochrome.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Spentiment/Images.xcassets';

const BRAND_COLOR = '#0E0C5C';
const ANDROID_DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Sizes are in density-independent pixels. */
interface IconSpec {
  sourcePath: string;
  canvasSize: number;
  coinSize: number;
  /** The shape that is filled with BRAND_COLOR. The canvas is transparent without one. */
  background?: 'square' | 'circle';
}

const ANDROID_ICONS: Record<string, IconSpec> = {
  // Android 7 has no adaptive icons.
  'mipmap/ic_launcher': {sourcePath: COIN_PATH, canvasSize: 48, coinSize: 34, background: 'circle'},
  // A launcher shows the central 72 dp of an adaptive icon.
  'mipmap/ic_launcher_foreground': {sourcePath: COIN_PATH, canvasSize: 108, coinSize: 52},
  'mipmap/ic_launcher_monochrome': {
    sourcePath: MONOCHROME_COIN_PATH,
    canvasSize: 108,
    coinSize: 46,
  },
  'drawable/ic_notification': {sourcePath: MONOCHROME_COIN_PATH, canvasSize: 24, coinSize: 22},
  'drawable/splash_logo': {sourcePath: COIN_PATH, canvasSize: 288, coinSize: 128},
};

const IOS_APP_ICONS: Record<string, IconSpec> = {
  default: {sourcePath: COIN_PATH, canvasSize: 1024, coinSize: 740, background: 'square'},
  dark: {sourcePath: COIN_PATH, canvasSize: 1024, coinSize: 740},
  tinted: {sourcePath: MONOCHROME_COIN_PATH, canvasSize: 1024, coinSize: 720},
};

const IOS_SPLASH_LOGO: IconSpec = {sourcePath: COIN_PATH, canvasSize: 128, coinSize: 128};
const IN_APP_LOGO: IconSpec = {sourcePath: COIN_PATH, canvasSize: 192, coinSize: 192};

function createCanvasSvg(pixelSize: number, background: IconSpec['background']): Buffer {
  const fill = background ? BRAND_COLOR : 'none';
  const cornerRadius = background === 'circle' ? '50%' : '0';
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>
    </svg>`,
  );
}

async function renderIcon(outputPath: string, spec: IconSpec, scale = 1): Promise<void> {
  const coin = await sharp(spec.sourcePath)
    .resize(Math.round(spec.coinSize * scale))
    .toBuffer();
  const icon = sharp(createCanvasSvg(spec.canvasSize * scale, spec.background)).composite([
    {input: coin},
  ]);
  if (spec.background === 'square') {
    // App Store Connect rejects a default icon that has an alpha channel.
    icon.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await icon.png({compressionLevel: 9}).toFile(outputPath);
}

async function renderAndroidIcons(): Promise<void> {
  for (const [resourceId, spec] of Object.entries(ANDROID_ICONS)) {
    const [resourceType, name] = resourceId.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`;
      await renderIcon(outputPath, spec, scale);
    }
  }
}

async function renderIosIcons(): Promise<void> {
  for (const [appearance, spec] of Object.entries(IOS_APP_ICONS)) {
    await renderIcon(`${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/${appearance}.png`, spec);
  }
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_CATALOG_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`;
    await renderIcon(outputPath, IOS_SPLASH_LOGO, scale);
  }
}

async function generateIcons(): Promise<void> {
  await renderIcon('assets/branding/logo.png', IN_APP_LOGO);
  await renderAndroidIcons();
  await renderIosIcons();
}

generateIcons();
