import { TEST_LOGINS } from '@dev/test-logins';

import { SalePage } from '../pages/sale-page';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('retail sale entry', async ({ app }) => {
  const salePage = new SalePage(app);
  await app.signIn(TEST_LOGINS.retail);
  await app.pressButton('Add sale');
  await captureScreen(app, 'sale-retail-empty');
  await salePage.addItem('Doma');
  await salePage.addItem('Milk');
  await app.pressKeys('3×45');
  await captureScreen(app, 'sale-retail-items');
  await app.getRow('2 items').click();
  await captureScreen(app, 'sale-retail-lines');
  await salePage.closeSheet();
  await app.pressButton('Change due');
  await app.pressButton('Nu 500.00');
  await captureScreen(app, 'sale-retail-change');
  await salePage.closeSheet('Close');
  await app.selectOption('Credit');
  await salePage.selectCustomer('Karma Wangmo');
  await app.pressButton('Paid now');
  await app.getField('Cash').fill('100');
  await captureScreen(app, 'sale-retail-paid-now');
  await salePage.closeSheet();
  await app.getRow('Karma Wangmo').click();
  await captureScreen(app, 'sale-retail-customer');
  await salePage.closeSheet();
  await app.setOffline(true);
  await captureScreen(app, 'sale-retail-split-offline');
  await app.pressButton('More details');
  await captureScreen(app, 'sale-retail-details');
});

test('service sale entry', async ({ app, page }) => {
  const salePage = new SalePage(app);
  await app.signIn(TEST_LOGINS.service);
  await app.pressButton('Add sale');
  await captureScreen(app, 'sale-service-empty');
  await salePage.addItem('Facial');
  await salePage.addItem('Child’s haircut');
  await app.getRow('Choose client').click();
  await salePage.selectCustomer('Sangay Bidha');
  await page.getByRole('switch', { name: 'Use advance' }).click();
  await captureScreen(app, 'sale-service-advance');
  await app.getRow('Other amount').click();
  await captureScreen(app, 'sale-service-amount');
});

test('wholesale bill entry', async ({ app }) => {
  const salePage = new SalePage(app);
  await app.signIn(TEST_LOGINS.wholesale);
  await app.pressButton('Add bill');
  await app.pressButton('Save bill');
  await captureScreen(app, 'sale-wholesale-empty');
  await app.getRow('Choose buyer').click();
  await salePage.selectCustomer('Hotel Jomolhari View');
  await salePage.addGoods('Rice, 25 kg', '10');
  await app.pressButton('Add goods');
  await captureScreen(app, 'sale-wholesale-goods');
  await app.getRow('Dried chillies', app.getDialog('Add goods')).click();
  await app.getField('Quantity').fill('2.5');
  await captureScreen(app, 'sale-wholesale-line');
  await salePage.closeSheet('Add');
  await captureScreen(app, 'sale-wholesale-bill');
  await app.getRow('Discount').click();
  await app.pressButton('2%');
  await captureScreen(app, 'sale-wholesale-discount');
});
