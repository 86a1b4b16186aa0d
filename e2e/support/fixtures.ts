import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { createShop, type ShopClient, type ShopOptions } from '@dev/seed/shop-client';
import { getStackConfig } from '@dev/stack/config';

import { App } from './app';

export const { apiUrl } = getStackConfig('e2e');

interface Fixtures {
  app: App;
  /** Another device, with storage of its own. */
  secondApp: App;
  shopOptions: ShopOptions;
  /** A new business that only this test uses. */
  shop: ShopClient;
}

/** Fails the test if the app throws or reports an unexpected error. */
async function provideApp(page: Page, provide: (app: App) => Promise<void>): Promise<void> {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await provide(new App(page));
  expect(errors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provideApp(page, provide),
  secondApp: async ({ browser }, provide) => {
    const context: BrowserContext = await browser.newContext();
    await provideApp(await context.newPage(), provide);
    await context.close();
  },
  shopOptions: [{}, { option: true }],
  shop: async ({ shopOptions }, provide) => provide(await createShop(apiUrl, shopOptions)),
});

export { expect };
