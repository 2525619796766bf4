import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp, {type Sharp} from 'sharp';

import tokens from '../../src/constant/tokens.json';
import {ANDROID_MAIN_DIRECTORY, IOS_APP_DIRECTORY} from './paths';

/** The sources use the canvas of an Android adaptive icon, in dp. */
const CANVAS_SIZE = 108;
const LAUNCHER_VISIBLE_SIZE = 72;
const NOTIFICATION_VISIBLE_SIZE = 56;
const LAUNCH_LOGO_POINTS = 216;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** Renders the central `visibleSize` units of a source as `sizePixels` pixels. */
function renderSource(
  name: 'foreground' | 'monochrome',
  sizePixels: number,
  visibleSize: number = CANVAS_SIZE,
): Sharp {
  const canvasPixels = Math.round((sizePixels * CANVAS_SIZE) / visibleSize);
  const margin = Math.round((canvasPixels - sizePixels) / 2);
  return sharp(path.join(__dirname, 'icons', `${name}.svg`))
    .resize(canvasPixels)
    .extract({
      left: margin,
      top: margin,
      width: sizePixels,
      height: sizePixels,
    });
}

function renderOpaqueIcon(sizePixels: number): Sharp {
  return renderSource('foreground', sizePixels, LAUNCHER_VISIBLE_SIZE).flatten({
    background: tokens.color.brand,
  });
}

async function writeImages(
  outputDirectory: string,
  images: Record<string, Sharp>,
): Promise<void> {
  for (const [relativePath, image] of Object.entries(images)) {
    const outputPath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
  }
}

async function renderIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const canvasPixels = CANVAS_SIZE * scale;
    await writeImages(path.join(ANDROID_MAIN_DIRECTORY, 'res'), {
      [`mipmap-${density}/ic_launcher.png`]: renderOpaqueIcon(48 * scale),
      [`mipmap-${density}/ic_launcher_foreground.png`]: renderSource(
        'foreground',
        canvasPixels,
      ),
      [`mipmap-${density}/ic_launcher_monochrome.png`]: renderSource(
        'monochrome',
        canvasPixels,
      ),
      [`drawable-${density}/launch_logo.png`]: renderSource(
        'foreground',
        LAUNCH_LOGO_POINTS * scale,
      ),
      [`drawable-${density}/ic_notification.png`]: renderSource(
        'monochrome',
        24 * scale,
        NOTIFICATION_VISIBLE_SIZE,
      ),
    });
  }
  await writeImages(path.join(IOS_APP_DIRECTORY, 'Images.xcassets'), {
    'AppIcon.appiconset/icon.png': renderOpaqueIcon(1024),
    'LaunchLogo.imageset/logo@2x.png': renderSource(
      'foreground',
      LAUNCH_LOGO_POINTS * 2,
    ),
    'LaunchLogo.imageset/logo@3x.png': renderSource(
      'foreground',
      LAUNCH_LOGO_POINTS * 3,
    ),
  });
}

void renderIcons();
