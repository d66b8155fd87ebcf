import { ANIMATION_DURATION_MS } from '~/e2e/support/capture';
import { writeCollage } from '~/e2e/support/collage';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

const MAX_IMAGE_BYTES = 500_000;
const SCREENS = [
  { url: '/', text: 'Synced' },
  { url: '/calendar', text: 'Wedding anniversary' },
  { url: '/ledger?period=2027-02-25', text: 'Matches your payslip' },
  { url: '/trips/add', text: 'Save trip' },
];
const CSS = `
  body { display: grid; grid-template-columns: repeat(${SCREENS.length}, auto); gap: 56px 28px; padding: 28px;
    background: linear-gradient(#e3e4e9 50%, #30333d 50%) }
  img { padding: 12px 0; border-radius: 36px; background: #fff }
  img:nth-of-type(n + ${SCREENS.length + 1}) { background: #121317 }`;

test.use({ viewport: { width: 400, height: 850 }, deviceScaleFactor: 1.1 });

test('README image', async ({ page, openApp }) => {
  await openApp({ account: buildSampleAccount() });
  const images: Buffer[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const { url, text } of SCREENS) {
      await page.goto(url);
      await expect(page.getByText(text)).toBeVisible();
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      images.push(await page.screenshot());
    }
  }

  const collage = await writeCollage(page, images, { path: 'docs/images/screens.png', css: CSS });

  expect(collage.length).toBeLessThan(MAX_IMAGE_BYTES);
});
