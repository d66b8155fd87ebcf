import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { writeCollage } from './collage';
import { listLayoutProblems } from './layoutChecks';
import { setTextScale } from './textScale';

export interface CaptureOptions {
  /** Adds tall views of a screen that scrolls. */
  isFullLength?: boolean;
}

const OUTPUT_DIRECTORY = 'screenshots';
export const ANIMATION_DURATION_MS = 450;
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
const FULL_LENGTH_VARIANTS = [
  { ...DEFAULT_VARIANT, height: 1400 },
  { width: 320, height: 1400, colorScheme: 'light', textScale: 2 },
] as const;

const CONTACT_SHEET_CSS = `
  body { display: flex; flex-flow: column wrap; align-items: start; gap: 10px; height: 1146px;
    padding: 10px; background: #889 }
  img { max-height: 1146px }`;

type Variant = Omit<(typeof VARIANTS)[number], 'height'> & { height: number };

/** An open sheet finds its position again only when its height changes, not the window's. */
async function repositionSheet(page: Page) {
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  const style = await page.addStyleTag({
    content: '[aria-modal="true"] [role="heading"] { padding-top: 48px }',
  });
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await style.evaluate((element: Element) => element.remove());
}

async function applyVariant(page: Page, { width, height, colorScheme, textScale }: Variant) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setTextScale(page, textScale);
  if (await page.locator('[aria-modal="true"]').count()) {
    await repositionSheet(page);
  }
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

/** Saves the page in each size, colour scheme and text scale, and checks its layout and accessibility. */
export async function captureScreen(
  page: Page,
  name: string,
  { isFullLength }: CaptureOptions = {}
) {
  const images: Buffer[] = [];
  const violations: string[] = [];
  for (const variant of isFullLength ? [...VARIANTS, ...FULL_LENGTH_VARIANTS] : VARIANTS) {
    await applyVariant(page, variant);
    const { width, height, colorScheme, textScale } = variant;
    const fileName = `${width}x${height}-${colorScheme}${textScale > 1 ? '-large-text' : ''}.png`;
    images.push(await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${fileName}` }));
    violations.push(
      ...(await listLayoutProblems(page)).map((problem) => `${fileName}: ${problem}`)
    );
    if (height === DEFAULT_VARIANT.height) {
      violations.push(...(await listSeriousViolations(page)));
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await writeCollage(page, images, {
    path: `${OUTPUT_DIRECTORY}/${name}.png`,
    css: CONTACT_SHEET_CSS,
  });
  expect.soft(violations, `layout and accessibility of ${name}`).toEqual([]);
}
