import { buildCatalogItem, buildCustomer } from '@dev/factories';

import { SalePage } from './pages/sale-page';
import { expectFigures } from './support/figures';
import { expect, test } from './support/fixtures';

test.describe('retail', { tag: '@business-types' }, () => {
  test('a day of quick items, change, a split payment and a running tab', async ({ app, page, shop }) => {
    const salePage = new SalePage(app);
    await shop.pushRecords('catalogItem', [buildCatalogItem({ name: 'Red rice', price: 130_00 })]);
    await shop.pushRecords('customer', [buildCustomer({ openingBalance: 900_00 })]);
    await app.signIn(shop);

    await test.step('sell 1.5 kg of rice and 3 × 45, with change from Nu 500', async () => {
      await app.pressButton('Add sale');
      await app.pressKeys('1.5×');
      await salePage.addItem('Red rice');
      await app.pressKeys('3×45');
      await app.pressButton('Change due');
      await app.pressButton('Nu 500.00');
      await app.pressButton('Save sale', app.getDialog('Cash received'));
      await expect(app.getText('Sale of Nu 330.00 saved. Give Nu 170.00 change.')).toBeVisible();
    });

    await test.step('put Nu 600 on a tab, of which Nu 100 is paid now', async () => {
      await app.pressButton('Add sale');
      await app.pressKeys('600');
      await app.selectOption('Credit');
      await salePage.selectCustomer('Karma Wangmo');
      await salePage.enterPartPayment('Paid now', 'Cash', '100');
      await app.pressButton('Save sale');
      await app.pressButton('View slip');
      await expectFigures(app, { 'Amount due': 'Nu 500.00', 'New balance': 'Nu 1,400.00' });
      await app.pressButton('Back');
    });

    await test.step('split Nu 750 between bank and cash, then open the scanner', async () => {
      await app.pressButton('Add sale');
      await app.pressKeys('750');
      await salePage.enterPartPayment('Split', 'Bank', '500');
      await app.pressButton('Save sale');
      await app.pressButton('Verify receipt');
      await expect(page).toHaveURL(/receipts\/scan\?transactionId=/);
      await page.goBack();
    });

    await expectFigures(app, {
      "Today's revenue": 'Nu 1,680.00',
      'Cash on hand': 'Nu 1,680.00',
      'Credit outstanding': 'Nu 1,400.00',
    });
    await expect(app.getSection(/^Top items/)).toContainText(/Red rice\s*1\.5 kg\s*Nu 195\.00/);
  });
});

test.describe('service', { tag: '@business-types' }, () => {
  test.use({ shopOptions: { type: 'service' } });

  test('a day of services, a used advance and a balance at pickup', async ({ app, shop }) => {
    const salePage = new SalePage(app);
    await shop.addStaffMember({ name: 'Deki Yangzom', pin: '1357' });
    await shop.pushRecords('catalogItem', [
      buildCatalogItem({ name: 'Hair colour', price: 1_500_00, unit: null }),
      buildCatalogItem({ name: 'Haircut', price: 200_00, unit: null }),
    ]);
    await shop.pushRecords('customer', [
      buildCustomer({ name: 'Sangay Bidha', openingBalance: -1_000_00 }),
      buildCustomer({ name: 'Kinley Om' }),
    ]);
    await app.signIn(shop);

    await test.step("Deki's client pays Nu 1,900 with an advance and cash", async () => {
      await app.pressButton('Add sale');
      await app.getRow('Choose client').click();
      await salePage.selectCustomer('Sangay Bidha');
      await app.page.getByRole('switch', { name: 'Use advance' }).click();
      await app.selectOption('Deki Yangzom');
      for (const name of ['Hair colour', 'Haircut', 'Haircut']) await salePage.addItem(name);
      await app.pressButton('Save sale');
      await app.pressButton('View slip');
      await expectFigures(app, {
        'Served by': 'Deki Yangzom',
        'Paid from advance': 'Nu 1,000.00',
        'Paid in cash': 'Nu 900.00',
        'Amount due': 'Nu 0.00',
      });
      await app.pressButton('Back');
    });

    await test.step('take Nu 300 in advance on a plain Nu 800, and send the update', async () => {
      await app.pressButton('Add sale');
      await salePage.enterAmount('Other amount', '800');
      await app.selectOption('Credit');
      await salePage.selectCustomer('Kinley Om');
      await salePage.enterPartPayment('Advance', 'Cash', '300');
      await app.pressButton('Save sale');
      await app.pressButton('Send update');
      await app.pressButton('Close', app.getDialog('Share sheet'));
      await app.pressButton('Back');
    });

    await expectFigures(app, {
      "Today's revenue": 'Nu 2,700.00',
      'Cash on hand': 'Nu 2,200.00',
      'Credit outstanding': 'Nu 500.00',
    });
    await expect(app.getSection('Takings by worker')).toContainText(
      /Deki Yangzom\s*1 sale\s*Nu 1,900\.00\s*Karma Dorji\s*1 sale\s*Nu 800\.00/,
    );
    await expect(app.getSection(/^Top services/)).toContainText(/Haircut\s*2 done\s*Nu 400\.00/);
  });
});

test.describe('wholesale', { tag: '@business-types' }, () => {
  test.use({ shopOptions: { type: 'wholesale' } });

  test('a day of numbered bills, on terms and in cash', async ({ app, shop }) => {
    const salePage = new SalePage(app);
    await shop.pushRecords('catalogItem', [
      buildCatalogItem({ name: 'Rice, 25 kg', price: 1_250_00, unit: 'bag' }),
      buildCatalogItem({ name: 'Dried chillies', price: 850_00, unit: 'kg' }),
    ]);
    await shop.pushRecords('customer', [
      buildCustomer({ name: 'Subba Store', openingBalance: 4_000_00, creditLimit: 50_000_00 }),
    ]);
    await app.signIn(shop);

    await test.step('bill two lines with a discount and Nu 4,500 paid now', async () => {
      await app.pressButton('Add bill');
      await app.getRow('Choose buyer').click();
      await salePage.selectCustomer('Subba Store');
      await salePage.addGoods('Rice, 25 kg', '10');
      await salePage.addGoods('Dried chillies', '2.5');
      await salePage.enterAmount('Discount', '125');
      await salePage.enterPartPayment('Paid now', 'Cash', '4500');
      await expect(app.getText('Nu 36,000.00 left')).toBeVisible();
      await app.pressButton('Save bill');
      await app.pressButton('View bill');
      await expectFigures(app, {
        'Status today': 'Part-paid',
        Total: 'Nu 14,500.00',
        'Previous balance': 'Nu 4,000.00',
        'New balance': 'Nu 14,000.00',
      });
    });

    await test.step('share the bill as an image and as a PDF', async () => {
      const shareSheet = app.getDialog('Share sheet');
      await app.pressButton('Share image');
      await expect(shareSheet.getByRole('img', { name: /B-0001\.png$/i })).toBeVisible();
      await app.pressButton('Close', shareSheet);
      await app.pressButton('Share PDF');
      await expect(shareSheet.frameLocator('iframe').getByRole('row', { name: 'Dried chillies' })).toHaveText(
        /2\.5 kg\s*850\.00\s*2,125\.00/,
      );
      await app.pressButton('Close', shareSheet);
      await app.pressButton('Back');
    });

    await test.step('bill a walk-in buyer a plain Nu 900', async () => {
      await app.pressButton('Add bill');
      await salePage.enterAmount('Enter amount', '900');
      await app.pressButton('Save bill');
      await expect(app.getText('Bill B-0002 for Nu 900.00 saved')).toBeVisible();
    });

    await expectFigures(app, {
      "Today's revenue": 'Nu 15,400.00',
      'Cash on hand': 'Nu 6,400.00',
      'Credit outstanding': 'Nu 14,000.00',
    });
    await expect(app.getSection(/^Top buyers/)).toContainText(/Subba Store\s*Nu 14,500\.00/);
  });
});
