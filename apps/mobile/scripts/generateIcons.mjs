// Renders assets/logo.svg into the launcher icons of both native projects.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const LOGO_PATH = path.join(APP_DIRECTORY, 'assets/logo.svg');
const BRAND_COLOR = '#0066D6';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Writes a square PNG of `size` pixels whose logo spans the fraction `logoScale` of it. */
async function writeIcon(relativePath, { size, logoScale, isOpaque }) {
  const padding = Math.round((size * (1 - logoScale)) / 2);
  const background = isOpaque ? BRAND_COLOR : 'transparent';
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(LOGO_PATH)
    .resize(size - 2 * padding)
    // The App Store rejects an icon that has an alpha channel.
    .flatten(isOpaque && { background })
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background })
    .toFile(outputPath);
}

await writeIcon('ios/Matjjang/Images.xcassets/AppIcon.appiconset/AppIcon.png', {
  size: 1024,
  logoScale: 0.8,
  isOpaque: true,
});

for (const [density, pixelRatio] of Object.entries(ANDROID_DENSITIES)) {
  const directory = `android/app/src/main/res/mipmap-${density}`;
  await writeIcon(`${directory}/ic_launcher.png`, {
    size: 48 * pixelRatio,
    logoScale: 0.8,
    isOpaque: true,
  });
  // A launcher's mask is guaranteed to keep only the central 66 dp circle of the 108 dp layer.
  await writeIcon(`${directory}/ic_launcher_foreground.png`, {
    size: 108 * pixelRatio,
    logoScale: 0.54,
    isOpaque: false,
  });
}
