// Draws the app's icons and splash marks: two arrows, beside the nine points of Qatar's flag.
import { chromium } from '@playwright/test';
import { DEFAULT_ACCENT, paletteFor } from '../src/shared/consts/palette';
import { findChromium } from './findChromium';

const [light, dark] = [paletteFor('light', DEFAULT_ACCENT), paletteFor('dark', DEFAULT_ACCENT)];

const ground = (fill: string, radius = 0) =>
  `<rect width="108" height="108" rx="${radius}" fill="${fill}"/>`;

const points = (fill: string) => `<path fill="${fill}" d="M0 0h12${'l10 6l-10 6'.repeat(9)}H0z"/>`;

const arrows = (stroke: string, centre = 54, scale = 1) =>
  `<path transform="translate(${centre} 54) scale(${scale})" fill="none" stroke="${stroke}"
    stroke-width="7" stroke-linecap="round" stroke-linejoin="round"
    d="M-21-13h42m-12-12l12 12l-12 12M21 13h-42m12-12l-12 12l12 12"/>`;

const badge = (fill: string) => ground(fill, 24) + arrows(light.ground, 54, 1.15);

const icon = ground(light.accent) + points(light.ground) + arrows(light.ground, 63);
// Android masks all but the middle.
const maskedArrows = arrows(light.ground, 54, 0.8);

const PICTURES: [file: string, size: number, shapes: string][] = [
  ['src/shared/assets/icon', 1024, icon],
  [
    'src/shared/assets/icon-dark',
    1024,
    ground(dark.ground) + points(light.accent) + arrows(dark['accent-ink'], 63),
  ],
  ['src/shared/assets/icon-foreground', 1024, maskedArrows],
  ['src/shared/assets/splash', 1024, badge(light.accent)],
  ['src/shared/assets/splash-dark', 1024, badge(dark.accent)],
  ['public/icons/icon-180', 180, icon],
  ['public/icons/icon-192', 192, badge(light.accent)],
  ['public/icons/icon-512', 512, badge(light.accent)],
  ['public/icons/maskable-512', 512, ground(light.accent) + maskedArrows],
];

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [file, size, shapes] of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 108 108" style="position:fixed;inset:0">${shapes}</svg>`
    );
    await page.screenshot({ path: `${file}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
