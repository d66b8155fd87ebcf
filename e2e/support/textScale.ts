import type { Page } from '@playwright/test';

/** Imitates the phone's text size setting, which react-native-web does not implement. */
export async function setTextScale(page: Page, textScale: number) {
  await page.evaluate(async (scale) => {
    document.documentElement.dataset.fontScale = String(scale);
    visualViewport!.dispatchEvent(new Event('resize'));
    // React renders the layouts that depend on the scale before the second frame.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, textScale);

  await page.evaluate((scale) => {
    // The scaling props never reach the DOM, so they are read from the nearest React ancestors.
    function getScaleLimit(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return maxFontSizeMultiplier ?? 1;
        }
      }
      return Infinity;
    }

    document.querySelector('#text-scale')?.remove();
    if (scale === 1) {
      return;
    }
    const rules = [...document.querySelectorAll('[dir="auto"], input, textarea')].map(
      (element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const factor = Math.min(scale, getScaleLimit(element));
        element.setAttribute('data-text-index', String(index));
        const scaledLineHeight =
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
        return `[data-text-index="${index}"]{font-size:${parseFloat(fontSize) * factor}px!important;line-height:${scaledLineHeight}!important}`;
      }
    );
    document.head.append(
      Object.assign(document.createElement('style'), {
        id: 'text-scale',
        textContent: rules.join(''),
      })
    );
  }, textScale);
}
