// Renders the icons with Chromium. The results are committed, so a phone build needs no browser.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/ui/tokens';

import { getLaunchOptions } from '../browser/chromium';
import { createSvg, drawBackground, drawEmblem, drawSmallStar, scaleShape } from './artwork';

const { light, dark } = PALETTES;
const cover = drawBackground(light.accent);
const roundedCover = drawBackground(light.accent, 44);
const emblem = drawEmblem(light.paper, dark.accent);
const nightEmblem = drawEmblem(dark.accent, dark.outline);

const ICON_SCALE = 0.78;
// Inside the circle that no launcher masks: 61% of an adaptive icon, and 80% of a maskable one.
const ADAPTIVE_SCALE = 0.53;
const MASKABLE_SCALE = 0.68;

const IMAGES: readonly (readonly [path: string, size: number, content: string])[] = [
  ['assets/icons/icon.png', 1024, cover + scaleShape(ICON_SCALE, emblem)],
  ['assets/icons/adaptive.png', 1024, scaleShape(ADAPTIVE_SCALE, emblem)],
  ['assets/icons/monochrome.png', 1024, scaleShape(ADAPTIVE_SCALE, drawEmblem('white', 'white'))],
  [
    'assets/icons/splash-light.png',
    1024,
    scaleShape(0.98, drawEmblem(light.accent, light.outline)),
  ],
  ['assets/icons/splash-dark.png', 1024, scaleShape(0.98, nightEmblem)],
  ['assets/icons/notification.png', 96, scaleShape(0.92, drawSmallStar('white'))],
  ['public/icons/apple-touch.png', 180, cover + scaleShape(ICON_SCALE, emblem)],
  ['public/icons/icon-192.png', 192, roundedCover + scaleShape(ICON_SCALE, emblem)],
  ['public/icons/icon-512.png', 512, roundedCover + scaleShape(ICON_SCALE, emblem)],
  ['public/icons/maskable-512.png', 512, cover + scaleShape(MASKABLE_SCALE, emblem)],
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [path, size, content] of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(createSvg(content))}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

const favicon = roundedCover + scaleShape(0.84, drawSmallStar(light.paper));
writeFileSync('public/favicon.svg', createSvg(favicon));
void renderImages();
