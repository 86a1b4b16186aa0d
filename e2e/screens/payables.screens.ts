import { buildPayable } from '@dev/factories';
import { TEST_LOGINS } from '@dev/test-logins';

import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('payables of a wholesaler', async ({ app }) => {
  await app.signIn(TEST_LOGINS.wholesale);
  await app.openTab('Payables');
  await captureScreen(app, 'payables-list');
  await app.selectOption('By supplier');
  await captureScreen(app, 'payables-by-supplier');
  await app.pressButton('Add payable');
  await app.pressButton('Save payable');
  await captureScreen(app, 'payables-form-errors');
});

test('one payable from empty to cancelled', async ({ app, shop }) => {
  const supplierName = 'Druk Phuensum Import and Export Private Limited, Phuentsholing';
  await app.signIn(shop);
  await app.openMenuItem('Payables');
  await captureScreen(app, 'payables-empty');
  await shop.pushRecords('payable', [buildPayable({ supplierName, amount: 99_999_999_00 })]);
  await app.getRow(supplierName).waitFor();
  await captureScreen(app, 'payables-list-extreme');
  await app.getRow(supplierName).click();
  await app.pressButton('Pay a part');
  await app.getField('Amount').fill('25000000');
  await captureScreen(app, 'payables-part-payment');
  await app.pressButton('Save payment');
  await captureScreen(app, 'payables-details');
  await app.pressButton('Mark paid');
  await captureScreen(app, 'payables-mark-paid');
  await app.pressButton('Close');
  await app.pressButton('Cancel payable');
  await app.selectOption('Goods returned');
  await captureScreen(app, 'payables-cancel');
  await app.pressButton('Cancel payable', app.getDialog('Cancel payable'));
  await captureScreen(app, 'payables-cancelled');
});
