import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

/** An ISO date, an unresolved translation key or placeholder, or a missing value. */
const RAW_VALUE_PATTERN = /\d{4}-\d\d-\d\d|\b[a-z]+(\.[a-z]\w+){2,}|{{\w+|\bundefined\b|\bNaN\b/g;

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.offsetParent && !control.closest('[aria-hidden="true"]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          ({ offsetWidth, offsetHeight, ariaLabel, innerText }) =>
            `${offsetWidth}x${offsetHeight} touch target: ${ariaLabel ?? innerText}`
        ),
    MIN_TARGET_SIZE
  );
}

/** A hyphen, a dash or a slash ends a word. An e-mail address may break anywhere. */
function listDamagedWords(page: Page) {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement!.closest('[aria-hidden="true"], textarea')) {
        continue;
      }
      for (const { 0: word, index } of node.textContent!.matchAll(/[^\s/–-]+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rectangles = [...range.getClientRects()];
        if (new Set(rectangles.map(({ top }) => top)).size > 1 && !word.includes('@')) {
          problems.push(`word broken across lines: ${word}`);
        }
        if (rectangles.some(({ left, right }) => left < 0 || right > innerWidth)) {
          problems.push(`word outside the window: ${word}`);
        }
      }
    }
    return problems;
  });
}

async function listRawValues(page: Page) {
  const text = await page.locator('body').innerText();
  return (text.match(RAW_VALUE_PATTERN) ?? []).map((value) => `raw value: ${value}`);
}

/** Checks the whole page, including the parts that are scrolled out of view. */
export async function listLayoutProblems(page: Page) {
  return [
    ...(await listSmallTargets(page)),
    ...(await listDamagedWords(page)),
    ...(await listRawValues(page)),
  ];
}
