import { HOUR_MS } from '@/domain/dates';

import { getSamplePath, PAYEE_SHOP_OPTIONS, pushBankSale, ReceiptsPage } from '../pages/receipts-page';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test.use({ shopOptions: PAYEE_SHOP_OPTIONS });

let receipts: ReceiptsPage;

test.beforeEach(async ({ app, shop }) => {
  await pushBankSale(shop);
  await pushBankSale(shop, { occurredAt: Date.now() - 3 * HOUR_MS });
  await app.signIn(shop);
  receipts = new ReceiptsPage(app);
});

test('scan receipt', async ({ app }) => {
  await app.openTab('Receipts');
  await captureScreen(app, 'receipts-list-empty');
  await app.pressButton('Scan receipt');
  await expect(app.getButton('Take photo')).toBeEnabled();
  await captureScreen(app, 'receipts-scan-camera');
  await receipts.takePhoto();
  await app.getButton('Use photo').waitFor();
  await captureScreen(app, 'receipts-scan-crop');
  await app.pressButton('Use photo');
  await receipts.expectStatus('Unreadable');
  await captureScreen(app, 'receipts-result-unreadable');
  await receipts.denyCameraPermission();
  await app.pressButton('Retake');
  await app.getButton('Allow camera').waitFor();
  await captureScreen(app, 'receipts-scan-denied');
  await receipts.failExtractions();
  await receipts.pickFiles(getSamplePath('matching-payment.png'));
  await app.getButton('Retry').waitFor();
  await captureScreen(app, 'receipts-result-retry');
  await app.setOffline(true);
  await app.getButton('Type amount and reference').waitFor();
  await captureScreen(app, 'receipts-result-offline');
  await app.pressButton('Type amount and reference');
  await captureScreen(app, 'receipts-sheet-typing');
});

test('verified and duplicate receipts', async ({ app }) => {
  await receipts.scanSample('matching-payment.png');
  await receipts.expectStatus('Verified');
  await captureScreen(app, 'receipts-result-verified');
  await app.getSection('Photo').scrollIntoViewIfNeeded();
  await captureScreen(app, 'receipts-result-photo');
  await receipts.chooseAction('Crop photo');
  await app.getButton('Use photo').waitFor();
  await captureScreen(app, 'receipts-scan-crop-saved');
  await app.pressButton('Use photo');
  await receipts.expectStatus('Verified');
  await receipts.scanSample('matching-payment.png');
  await expect(receipts.status).toContainText(/Duplicate.*Nu 750/);
  await captureScreen(app, 'receipts-result-duplicate');
});

test('mismatches and the list', async ({ app, page, shop }) => {
  await app.pressButton('Scan receipt');
  await receipts.pickFiles(
    [
      'matching-payment.png',
      'wrong-account.png',
      'failed-payment.png',
      'wrong-amount.png',
      'paper-bill.jpg',
    ].map(getSamplePath),
  );
  for (const [title, name] of [
    ['Jigme Thinley', 'wrong-account'],
    ['Namgay Tenzin', 'failed'],
    ['Sonam Dorji', 'no-sale'],
    ['Paper bill', 'paper'],
  ] as const) {
    await app.getRow(title).click();
    await captureScreen(app, `receipts-result-${name}`);
    await app.pressButton('Back');
  }
  await captureScreen(app, 'receipts-list');
  await app.getRow('Paper bill').click();
  for (const [action, name] of [
    ['Add as expense', 'expense'],
    ['Link to sale', 'link'],
    ['Mark rejected', 'reject'],
  ] as const) {
    await receipts.chooseAction(action);
    await captureScreen(app, `receipts-sheet-${name}`);
    await app.pressButton('Close');
  }
  await app.pressButton('More actions');
  await captureScreen(app, 'receipts-sheet-menu');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('1 bank entry has no receipt');
  await captureScreen(app, 'receipts-list-missing');
  await app.pressButton('Back');
  await page.getByRole('searchbox').fill('Yeshi');
  await captureScreen(app, 'receipts-list-no-results');
  await app.restartAt('/receipts/unknown', shop.owner);
  await captureScreen(app, 'receipts-result-not-found');
});

test('uncertain and long values', async ({ app }) => {
  await receipts.alterNextExtraction(({ amount, sender }) => ({
    amount: amount && { ...amount, value: 99_999_999_00, confidence: 0.42 },
    sender: sender && { ...sender, value: 'ཀརྨ་དབང་མོ། Karma Wangmo Tshering Yangzom of Upper Motithang' },
  }));
  await receipts.scanSample('matching-payment.png');
  await receipts.expectStatus('Check this');
  await captureScreen(app, 'receipts-result-uncertain');
  await app.getSection('On the receipt').scrollIntoViewIfNeeded();
  await captureScreen(app, 'receipts-result-fields');
  await app.pressButton('Check the amount');
  await captureScreen(app, 'receipts-sheet-field');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.openTab('Receipts');
  await captureScreen(app, 'receipts-list-long-values');
});
