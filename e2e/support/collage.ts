import type { Page } from '@playwright/test';

interface CollageOptions {
  path: string;
  /** CSS for `body` and its `img` children. */
  css: string;
}

/** Lays out PNG `images` in a page of the browser that `page` belongs to, and saves the result. */
export async function writeCollage(page: Page, images: Buffer[], { path, css }: CollageOptions) {
  const collagePage = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 100, height: 100 }, deviceScaleFactor: 1 });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`
  );
  await collagePage.setContent(
    `<style>body { margin: 0; width: max-content } ${css}</style>${tags.join('')}`
  );
  const collage = await collagePage.screenshot({ path, fullPage: true });
  await collagePage.close();
  return collage;
}
