import { buildCustomer } from '@dev/factories';

import {
  EXTRACT_ROUTE,
  getSamplePath,
  PAYEE_SHOP_OPTIONS,
  pushBankSale,
  ReceiptsPage,
} from './pages/receipts-page';
import { expect, test } from './support/fixtures';

test.use({ shopOptions: PAYEE_SHOP_OPTIONS });

test.describe('receipt verification', { tag: '@receipts' }, () => {
  let receipts: ReceiptsPage;

  test.beforeEach(async ({ app, shop }) => {
    await pushBankSale(shop);
    await app.signIn(shop);
    receipts = new ReceiptsPage(app);
  });

  test(
    'a screenshot that matches a bank sale is verified and linked',
    { tag: '@acceptance-3' },
    async ({ app }) => {
      await receipts.scanSample('matching-payment.png');

      await receipts.expectStatus('Verified');
      await expect(app.getSection('Linked to')).toContainText('Nu 750.00');
      await expect(app.getSection('Checks').getByRole('img', { name: 'Passed' })).toHaveCount(4);
    },
  );

  test(
    'the same screenshot again is a duplicate that names the first receipt',
    { tag: '@acceptance-4' },
    async ({ app }) => {
      await receipts.scanSample('matching-payment.png');
      await receipts.expectStatus('Verified');

      await receipts.scanSample('matching-payment.png');

      await receipts.expectStatus('Duplicate');
      await expect(receipts.status).toContainText('Karma Dorji already scanned this picture on');
      await app.pressButton('Open first receipt');
      await receipts.expectStatus('Verified');
    },
  );

  test('a wrong amount for an entry is explained, and Retake verifies the same receipt', async ({ app }) => {
    await app.openTab('Receipts');
    await app.pressButton('1 bank entry has no receipt');
    await app.getRow('Nu 750.00').click();
    await receipts.pickFiles(getSamplePath('wrong-amount.png'));
    await expect(receipts.status).toContainText('Receipt says Nu 570.00, the sale is Nu 750.00.');

    await receipts.chooseAction('Retake');
    await receipts.pickFiles(getSamplePath('matching-payment.png'));

    await receipts.expectStatus('Verified');
    await app.pressButton('Done');
    await expect(app.getText('Nothing is missing')).toBeVisible();
  });

  test('a receipt that is scanned first creates its sale in one tap', async ({ app }) => {
    await receipts.scanSample('new-payment.png');
    await receipts.expectStatus('No sale recorded yet');

    await app.pressButton('Create sale from receipt');

    await expect(app.getRow('Kezang Yuden')).toContainText('Verified');
    await app.openTab('Home');
    await expect(app.getFigure("Today's revenue")).toContainText('Nu 2,030.00');
  });

  test('a receipt is recorded as a repayment', async ({ app, shop }) => {
    await shop.pushRecords('customer', [buildCustomer({ name: 'Dechen Choden', openingBalance: 2_000_00 })]);
    await receipts.scanSample('new-payment.png');

    await app.pressButton('Record as repayment');
    await app.getRow('Dechen Choden').click();

    await expect(app.getRow('Kezang Yuden')).toContainText('Verified');
    await app.openTab('Home');
    await expect(app.getFigure('Credit outstanding')).toContainText('Nu 720.00');
  });

  test('a paper bill is recorded as an expense', async ({ app }) => {
    await receipts.scanSample('paper-bill.jpg');

    await app.pressButton('Add as expense');
    await app.pressButton('Save expense');

    await expect(app.getRow('Paper bill')).toContainText('Verified');
    await app.openTab('Home');
    await expect(app.getFigure("Today's expenses")).toContainText('Nu 2,340.00');
  });

  test('linking a wrong amount by hand leaves a mismatch, which is rejected with a reason', async ({
    app,
  }) => {
    await receipts.scanSample('wrong-amount.png');
    await app.pressButton('Link to sale');
    await app.getRow('Nu 750.00', app.getDialog('Link to sale')).click();
    await app.getRow(/Sonam Dorji.*Mismatch/).click();

    await app.pressButton('Mark rejected');
    await app.selectOption('Wrong amount');
    await app.pressButton('Reject receipt');

    await app.getRow(/Sonam Dorji.*Rejected/).click();
    await expect(receipts.status).toContainText('Reason: Wrong amount');
  });

  test('several screenshots are picked at once, then filtered and searched', async ({ app, page }) => {
    await app.pressButton('Scan receipt');

    await receipts.pickFiles(
      ['wrong-account.png', 'failed-payment.png', 'matching-payment.png'].map(getSamplePath),
    );

    await expect(app.getRow('Karma Wangmo')).toContainText('Verified');
    await app.selectOption('Mismatch · 2');
    await expect(app.getRow('Nu 750.00')).toHaveCount(2);
    await page.getByRole('searchbox').fill('namgay');
    await expect(app.getRow('Nu 750.00')).toHaveCount(1);
    await app.getRow('Nu 750.00').click();
    await expect(receipts.status).toContainText('The screen says this payment failed.');
  });

  test('a camera photo is cropped, and is unreadable without an amount', async ({ app, page }) => {
    await app.pressButton('Scan receipt');
    await receipts.takePhoto();
    const corner = page.getByLabel('Top left corner');
    await corner.hover();
    const { x = 0, y = 0 } = (await corner.boundingBox()) ?? {};

    await page.mouse.down();
    await page.mouse.move(x, y + 80, { steps: 8 });
    await page.mouse.up();

    await expect.poll(async () => (await corner.boundingBox())?.y).toBeGreaterThan(y + 30);
    await app.pressButton('Use photo');
    await receipts.expectStatus('Unreadable');
  });

  test('without the camera permission the library is offered, and it refuses bad files', async ({ app }) => {
    await receipts.denyCameraPermission();
    await app.pressButton('Scan receipt');
    await expect(app.getButton('Open settings')).toBeVisible();

    await receipts.pickFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('rice, oil') });
    await expect(app.getText('This file is not a picture. Choose a photo or screenshot.')).toBeVisible();

    await receipts.pickFiles({
      name: 'large.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.alloc(15 * 1024 * 1024 + 1),
    });
    await expect(app.getText(/^This picture is too large/)).toBeVisible();
  });

  test('an uncertain amount and a missing date are confirmed before the receipt is verified', async ({
    app,
  }) => {
    await receipts.alterNextExtraction(({ amount }) => ({
      amount: amount && { ...amount, confidence: 0.4 },
      date: null,
    }));
    await receipts.scanSample('matching-payment.png');

    await app.pressButton('Check the amount');
    await app.pressButton('Yes, this is right');
    await app.pressButton('Use the scan time');

    await receipts.expectStatus('Verified');
    await expect(receipts.getFieldRow('Amount')).toContainText('Confirmed by Karma Dorji');
  });

  test('a failed extraction offers Retry after a restart, and then finishes', async ({ app, page, shop }) => {
    await receipts.failExtractions();
    await receipts.scanSample('matching-payment.png');
    await expect(receipts.status).toContainText('could not be read just now');

    await app.restartAt(page.url(), shop.owner);
    await app.pressButton('Retry');
    await page.unroute(EXTRACT_ROUTE);
    await pushBankSale(shop, { amount: 10_00 });

    await receipts.expectStatus('Verified');
  });

  test('an offline scan takes typed values, finishes by itself and reaches another device', async ({
    app,
    secondApp,
    shop,
  }) => {
    await app.pressButton('Scan receipt');
    await app.pressButton('Photo library');
    const fileInput = app.getDialog('Photo library').getByLabel('Choose a file');
    await fileInput.waitFor();
    await app.setOffline(true);
    await fileInput.setInputFiles(getSamplePath('matching-payment.png'));
    await app.pressButton('Type amount and reference');
    await app.getField('Amount').fill('750');
    await app.pressButton('Save');
    await expect(receipts.status).toContainText(/Processing.*Nu 750\.00/);

    await app.setOffline(false);

    await receipts.expectStatus('Verified');
    await secondApp.signIn(shop);
    await secondApp.openTab('Receipts');
    await secondApp.getRow(/Karma Wangmo.*Verified/).click();
    await secondApp.pressButton('Zoom in on the photo');
    await expect(secondApp.getDialog('Image viewer').locator('img')).toHaveJSProperty('naturalWidth', 1080);
  });
});
