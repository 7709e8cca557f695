// Renders icon.svg to assets/images. Run with `npm run icons`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from '@playwright/test';

const SOURCE_PATH = path.join(__dirname, 'icon.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const SOURCE_SIZE = 1024;

// Android masks an adaptive icon, and guarantees only a circle of 66 of its 108 units.
const ADAPTIVE_SCALE = 0.68;

/** `size` is in pixels. `scale` zooms the drawing about its center. */
const IMAGES = [
  { name: 'icon', variant: '', size: 1024, scale: 1 },
  { name: 'icon-dark', variant: 'dark', size: 1024, scale: 1 },
  { name: 'icon-tinted', variant: 'tinted', size: 1024, scale: 1 },
  { name: 'adaptive-background', variant: 'no-deck', size: 432, scale: ADAPTIVE_SCALE },
  { name: 'adaptive-foreground', variant: 'no-background', size: 432, scale: ADAPTIVE_SCALE },
  { name: 'adaptive-monochrome', variant: 'silhouette', size: 432, scale: ADAPTIVE_SCALE },
  { name: 'notification', variant: 'silhouette', size: 96, scale: 1.25 },
  { name: 'splash-light', variant: 'on-light', size: 720, scale: 1 },
  { name: 'splash-dark', variant: 'no-background', size: 720, scale: 1 },
];

for (const { name, variant, size, scale } of IMAGES) {
  test(`render ${name}.png`, async ({ page }) => {
    const viewSize = SOURCE_SIZE / scale;
    const origin = (SOURCE_SIZE - viewSize) / 2;
    const svg = readFileSync(SOURCE_PATH, 'utf8').replace(
      /viewBox="[^"]*"/,
      `viewBox="${origin} ${origin} ${viewSize} ${viewSize}" class="${variant}" display="block"`,
    );
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  });
}
