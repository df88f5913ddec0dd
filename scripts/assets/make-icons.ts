import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../browser/chromium.ts';
import { MOBILE } from '../paths.ts';

const WATER = '#2C5A5E';
const PAPER = '#F7F3EB';
const NIGHT = '#0F1719';
const MOONLIT = '#9CCBC4';

/** Each ring is wider, thinner and fainter than the last, as a ripple is. In hundredths of the picture. */
const RINGS = [
  { radius: 15.5, width: 2.7, opacity: 0.9 },
  { radius: 26, width: 2, opacity: 0.55 },
  { radius: 38, width: 1.4, opacity: 0.3 },
];

interface Picture {
  size: number;
  ink: string;
  ground?: string;
  scale?: number;
  /** Thicker lines, for a mark drawn a few millimetres wide. */
  weight?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, ink: PAPER, ground: WATER },
  'icon-dark': { size: 1024, ink: MOONLIT, ground: NIGHT },
  // Android shows only the middle two thirds of an adaptive icon.
  adaptive: { size: 432, ink: PAPER, scale: 0.64 },
  notification: { size: 96, ink: '#FFFFFF', scale: 1.15, weight: 2.2 },
  splash: { size: 640, ink: WATER, weight: 0.4 },
  'splash-dark': { size: 640, ink: MOONLIT, weight: 0.4 },
};

function draw({ ink, ground = 'none', scale = 1, weight = 1 }: Picture): string {
  const rings = RINGS.map(
    ({ radius, width, opacity }) =>
      `<circle r="${radius}" stroke-width="${width * weight}" opacity="${opacity}"/>`,
  );
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})">
      <circle r="6" fill="${ink}"/>
      <g fill="none" stroke="${ink}">${rings.join('')}</g>
    </g>
  </svg>`;
}

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.size, height: picture.size });
  await page.setContent(draw(picture));
  await page.screenshot({ path: join(MOBILE, `assets/icons/${name}.png`), omitBackground: !picture.ground });
}
await browser.close();
