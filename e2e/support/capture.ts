import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setTextScale } from './textScale';

export interface CaptureOptions {
  /** Adds a tall view of a screen that scrolls. */
  isFullLength?: boolean;
}

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 450;
const RELAYOUT_DURATION_MS = 200;

/** These rules concern elements that exist only in the browser preview. */
const PREVIEW_ONLY_RULES = [
  // react-native-web gives every Modal the dialog role, and the sheet library cannot name its own.
  'aria-dialog-name',
  'document-title',
  'scrollable-region-focusable',
];

const DEFAULT_VARIANT = { width: 390, height: 844, colorScheme: 'light', textScale: 1 } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'dark', textScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', textScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', textScale: 2 },
  { width: 430, height: 932, colorScheme: 'light', textScale: 1 },
] as const;
const FULL_LENGTH_VARIANT = { ...DEFAULT_VARIANT, height: 1400 };

type Variant = Omit<(typeof VARIANTS)[number], 'height'> & { height: number };

async function applyVariant(page: Page, { width, height, colorScheme, textScale }: Variant) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  if (await page.locator('[aria-modal="true"]').count()) {
    // An open sheet finds its position again only when its content's height changes.
    await setTextScale(page, 0.5);
    await page.waitForTimeout(RELAYOUT_DURATION_MS);
    // The height of a searchable sheet follows the window, not the text.
    await page.setViewportSize({ width, height: height - 1 });
    await page.waitForTimeout(RELAYOUT_DURATION_MS);
    await page.setViewportSize({ width, height });
  }
  await setTextScale(page, textScale);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(PREVIEW_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`)
    );
}

async function writeContactSheet(page: Page, name: string, images: Buffer[]) {
  const context = await page
    .context()
    .browser()!
    .newContext({ viewport: { width: 100, height: 100 } });
  const sheet = await context.newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`
  );
  await sheet.setContent(
    `<body style="margin:0;padding:10px;gap:10px;background:#889;width:max-content;height:1146px;display:flex;flex-flow:column wrap;align-items:start">
     <style>img{max-height:1146px}</style>${tags.join('')}`
  );
  await sheet.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, fullPage: true });
  await context.close();
}

/** Saves the page in each size, colour scheme and text scale, and checks its accessibility. */
export async function captureScreen(
  page: Page,
  name: string,
  { isFullLength }: CaptureOptions = {}
) {
  const images: Buffer[] = [];
  const violations: string[] = [];
  for (const variant of isFullLength ? [...VARIANTS, FULL_LENGTH_VARIANT] : VARIANTS) {
    await applyVariant(page, variant);
    const { width, height, colorScheme, textScale } = variant;
    const fileName = `${width}x${height}-${colorScheme}${textScale > 1 ? '-large-text' : ''}.png`;
    images.push(await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${fileName}` }));
    if (height === DEFAULT_VARIANT.height) {
      violations.push(...(await listSeriousViolations(page)));
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await writeContactSheet(page, name, images);
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}
