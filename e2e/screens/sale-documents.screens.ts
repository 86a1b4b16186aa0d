import { buildCatalogItem, buildCustomer } from '@dev/factories';

import { SalePage } from '../pages/sale-page';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const LONG_NAME = 'Kuenphen Norden Tshongkhang and General Order Supplier, Paro';
const SETTINGS = {
  phone: '+97517118420',
  address: 'Norzin Lam, Thimphu',
  paymentInstructions: 'mBoB 200114821',
};

test('sale slip with the largest amount', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Add sale');
  await app.pressKeys('99999999');
  await app.selectOption('Bank');
  await captureScreen(app, 'sale-slip-entry');
  await app.pressButton('Save sale');
  await app.pressButton('View slip');
  await captureScreen(app, 'sale-slip');
});

test.describe('service', () => {
  test.use({ shopOptions: { type: 'service', businessName: 'Pelden Tailoring', settings: SETTINGS } });

  test('service slip', async ({ app, shop }) => {
    const salePage = new SalePage(app);
    await shop.pushRecords('customer', [buildCustomer({ name: 'བདེ་ཆེན་ལྷ་མོ།' })]);
    await app.signIn(shop);
    await app.pressButton('Add sale');
    await salePage.enterAmount('Other amount', '2400');
    await app.selectOption('Credit');
    await salePage.selectCustomer('བདེ་ཆེན་ལྷ་མོ།');
    await salePage.enterPartPayment('Advance', 'Cash', '1000');
    await captureScreen(app, 'sale-slip-service-entry');
    await app.pressButton('Save sale');
    await app.pressButton('View slip');
    await captureScreen(app, 'sale-slip-service');
  });
});

test.describe('wholesale', () => {
  test.use({ shopOptions: { type: 'wholesale', businessName: 'Norbu Wholesale', settings: SETTINGS } });

  test('numbered bill', async ({ app, shop }) => {
    const salePage = new SalePage(app);
    await shop.pushRecords('customer', [buildCustomer({ name: LONG_NAME, openingBalance: 42_000_00 })]);
    await shop.pushRecords('catalogItem', [
      buildCatalogItem({ name: 'Rice, 25 kg', price: 1_250_00, unit: 'bag' }),
    ]);
    await app.signIn(shop);
    await app.pressButton('Add bill');
    await app.getRow('Choose buyer').click();
    await salePage.selectCustomer(LONG_NAME);
    await salePage.addGoods('Rice, 25 kg', '79999');
    await salePage.enterAmount('Discount', '750');
    await salePage.enterPartPayment('Paid now', 'Cash', '20000000');
    await captureScreen(app, 'sale-bill-entry');
    await app.pressButton('Save bill');
    await app.pressButton('View bill');
    await captureScreen(app, 'sale-bill');
    await app.pressButton('Share PDF');
    await captureScreen(app, 'sale-bill-pdf');
    await app.pressButton('Close', app.getDialog('Share sheet'));
    await app.pressButton('Back');
    await app.pressButton('Add bill');
    await salePage.enterAmount('Enter amount', '900');
    await app.selectOption('Bank');
    await app.pressButton('Save bill');
    await captureScreen(app, 'sale-bill-saved');
  });
});
