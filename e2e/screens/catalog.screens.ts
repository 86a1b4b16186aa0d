import { TEST_LOGINS } from '@dev/test-logins';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('empty price list', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.openMenuItem('Price list');
  await captureScreen(app, 'catalog-empty');
  await app.pressButton('Add item');
  await app.pressButton('Save');
  await captureScreen(app, 'catalog-add-errors');
});

test('price list', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.retail);
  await app.openMenuItem('Price list');
  await captureScreen(app, 'catalog-list');
  await app.getRow('Datshi').click();
  await captureScreen(app, 'catalog-edit');
  await app.pressButton('Close');
  await page.getByRole('searchbox').fill('yak');
  await captureScreen(app, 'catalog-no-results');
});
