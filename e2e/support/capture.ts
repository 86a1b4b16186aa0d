import type { Page } from '@playwright/test';

import { expectAccessible } from './accessibility';
import type { App } from './app';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
  tablet: { width: 820, height: 1180 },
};
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LARGE_TEXT_VARIANT = 'text-130';

/** SCREENSHOT_VARIANTS narrows a run, for example to "small-light,large-dark". */
const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',');

/** Waits until no element has moved or changed colour for several frames. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let previousHtml = '';
    for (let stableFrameCount = 0; stableFrameCount < 6;) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      stableFrameCount = html === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  });
}

/** Approximates a phone's 130% text size. An amount that a phone would shrink to fit is cut off here. */
async function captureLargeText(page: Page, name: string): Promise<void> {
  const style = await page.addStyleTag({
    content: '[dir="auto"]:not([aria-hidden], [aria-hidden] > *) { zoom: 1.3 }',
  });
  await page.setViewportSize(VIEWPORTS.small);
  await waitForStableLayout(page);
  await page.screenshot({ path: `screenshots/${LARGE_TEXT_VARIANT}/${name}.png` });
  await style.evaluate((element: Element) => element.remove());
}

/** Saves the current screen as `screenshots/<size>-<scheme>/<name>.png`, and checks its accessibility. */
export async function captureScreen({ page }: App, name: string): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.large;
  for (const colorScheme of COLOR_SCHEMES) {
    const sizes = Object.entries(VIEWPORTS).filter(
      ([size]) => selectedVariants?.includes(`${size}-${colorScheme}`) ?? true,
    );
    await page.emulateMedia({ colorScheme });
    for (const [size, viewport] of sizes) {
      await page.setViewportSize(viewport);
      await waitForStableLayout(page);
      await page.screenshot({ path: `screenshots/${size}-${colorScheme}/${name}.png` });
    }
    if (sizes.length > 0) await expectAccessible(page);
  }
  if (selectedVariants?.includes(LARGE_TEXT_VARIANT) ?? true) await captureLargeText(page, name);
  await page.setViewportSize(originalViewport);
  await waitForStableLayout(page);
}
