/** Renders the app icons and splash logos of both platforms from mark.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import iconSet from '../../ios/Asfound/Images.xcassets/AppIcon.appiconset/Contents.json';
import { lightPalette } from '../../src/theme/palettes';
import { renderMark } from './renderMark';

const IOS_ASSETS_DIRECTORY = 'ios/Asfound/Images.xcassets';
const ANDROID_RESOURCES_DIRECTORY = 'android/app/src/main/res';

const IOS_SCALES = [1, 2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICON_MARK_RATIO = 0.64;
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
/** Keeps the corners inside the 66 dp circle that no launcher mask cuts. */
const ADAPTIVE_MARK_DP = 44;
/** Android shows the central 192 dp circle of this square. */
const SPLASH_CANVAS_DP = 288;
/** In dp on Android. Also the image size in LaunchScreen.storyboard. */
const SPLASH_MARK_POINTS = 112;

async function writePng(image: Sharp, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

/** Has no alpha channel, which the App Store rejects. */
async function renderOpaqueIcon(canvasPixels: number): Promise<Sharp> {
  const mark = await renderMark({
    variant: 'light',
    canvasPixels,
    markRatio: ICON_MARK_RATIO,
  });
  return mark.flatten({ background: lightPalette.background });
}

async function writeIosIcons(): Promise<void> {
  for (const { filename, size, scale } of iconSet.images) {
    await writePng(
      await renderOpaqueIcon(parseFloat(size) * parseFloat(scale)),
      `${IOS_ASSETS_DIRECTORY}/AppIcon.appiconset/${filename}`,
    );
  }
}

async function writeIosSplashLogos(scale: number): Promise<void> {
  const canvasPixels = SPLASH_MARK_POINTS * scale;
  for (const variant of ['light', 'dark'] as const) {
    await writePng(
      await renderMark({ variant, canvasPixels, markRatio: 1 }),
      `${IOS_ASSETS_DIRECTORY}/SplashLogo.imageset/${variant}@${scale}x.png`,
    );
  }
}

async function writeAndroidIcons(
  density: string,
  scale: number,
): Promise<void> {
  const directory = `${ANDROID_RESOURCES_DIRECTORY}/mipmap-${density}`;
  const layout = {
    canvasPixels: ADAPTIVE_ICON_DP * scale,
    markRatio: ADAPTIVE_MARK_DP / ADAPTIVE_ICON_DP,
  };
  await writePng(
    await renderMark({ ...layout, variant: 'light' }),
    `${directory}/ic_launcher_foreground.png`,
  );
  await writePng(
    await renderMark({ ...layout, variant: 'monochrome' }),
    `${directory}/ic_launcher_monochrome.png`,
  );
  await writePng(
    await renderLegacyIcon(LEGACY_ICON_DP * scale),
    `${directory}/ic_launcher.png`,
  );
}

/** Launchers before Android 8 apply no mask, so this icon has its own shape. */
async function renderLegacyIcon(canvasPixels: number): Promise<Sharp> {
  const plate = `<svg width="${canvasPixels}" height="${canvasPixels}">
    <rect x="4%" y="4%" width="92%" height="92%" rx="20%" fill="${lightPalette.background}"/>
  </svg>`;
  const mark = await renderMark({
    variant: 'light',
    canvasPixels,
    markRatio: ICON_MARK_RATIO * 0.92,
  });
  return mark.composite([{ input: Buffer.from(plate), blend: 'dest-over' }]);
}

async function writeAndroidSplashLogos(
  density: string,
  scale: number,
): Promise<void> {
  const layout = {
    canvasPixels: SPLASH_CANVAS_DP * scale,
    markRatio: SPLASH_MARK_POINTS / SPLASH_CANVAS_DP,
  };
  await writePng(
    await renderMark({ ...layout, variant: 'light' }),
    `${ANDROID_RESOURCES_DIRECTORY}/drawable-${density}/splash_logo.png`,
  );
  await writePng(
    await renderMark({ ...layout, variant: 'dark' }),
    `${ANDROID_RESOURCES_DIRECTORY}/drawable-night-${density}/splash_logo.png`,
  );
}

async function main(): Promise<void> {
  await writeIosIcons();
  for (const scale of IOS_SCALES) {
    await writeIosSplashLogos(scale);
  }
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeAndroidIcons(density, scale);
    await writeAndroidSplashLogos(density, scale);
  }
}

void main();
