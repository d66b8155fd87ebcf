// `npm run generate:icons`: draws the app icon, adaptive icon, notification icon and splash images.
import { chromium } from '@playwright/test';

import { PALETTES } from '~/constants/theme';
import { CHROMIUM_OPTIONS } from '~/e2e/support/environment';

const { light, dark } = PALETTES;

/** A lifebuoy, `diameter` wide, centred in a 100-unit square. */
function drawLifebuoy(color: string, diameter: number): string {
  const bands = [0, 90, 180, 270].map(
    (angle) =>
      `<path d="M-5.2-25.2A25.7 25.7 0 0 1 5.2-25.2L9-43.4A44.3 44.3 0 0 0-9-43.4Z" transform="rotate(${angle})"/>`
  );
  return `<g transform="translate(50 50) scale(${diameter / 100})">
    <mask id="bands"><circle r="50" fill="white"/><circle r="20" fill="black"/><g fill="black">${bands.join('')}</g></mask>
    <circle r="50" fill="${color}" mask="url(#bands)"/></g>`;
}

function drawTile(palette: typeof light): string {
  return `<rect x="15" y="15" width="70" height="70" rx="19.6" fill="${palette.accent}"/>${drawLifebuoy(palette['on-accent'], 42)}`;
}

const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    content: `<rect width="100" height="100" fill="${light.accent}"/>${drawLifebuoy('white', 62)}`,
  },
  // Android masks an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, content: drawLifebuoy('white', 44) },
  { name: 'notification-icon', size: 96, content: drawLifebuoy('white', 88) },
  { name: 'splash', size: 512, content: drawTile(light) },
  { name: 'splash-dark', size: 512, content: drawTile(dark) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage();
  for (const { name, size, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
