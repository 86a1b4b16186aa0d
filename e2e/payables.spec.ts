import { addToDate, toLocalDate } from '@/domain/dates';
import { buildPayable } from '@dev/factories';

import type { App } from './support/app';
import { expect, test } from './support/fixtures';

const SUPPLIER = 'Norbu Wholesale';

async function markPaid(app: App) {
  await app.getRow(SUPPLIER, app.getSection('Payables due')).click();
  await app.pressButton('Mark paid');
  await app.pressButton('Save payment');
  await expect(app.getText('Paid')).toBeVisible();
}

test.describe('payables', { tag: '@ledger' }, () => {
  test('a new payable is listed under its due date', async ({ app, shop }) => {
    await app.signIn(shop);
    await app.openMenuItem('Payables');
    await app.pressButton('Add payable');
    await app.getField('Supplier').fill(SUPPLIER);
    await app.getField('Amount').fill('12500');
    await app.selectOption('Today');
    await app.pressButton('Save payable');

    await expect(app.getFigure('Due this week')).toContainText('Nu 12,500.00');
    await expect(app.getRow(SUPPLIER)).toContainText('Due today');
  });

  test('an expense on credit that is part paid counts once', async ({ app, shop }) => {
    await app.signIn(shop);
    await app.pressButton('Add expense');
    await app.pressKeys('600');
    await app.selectOption('Credit');
    await app.pressButton('Save expense');
    await app.getField('Supplier').fill(SUPPLIER);
    await app.pressButton('Save expense', app.getDialog('Who is owed?'));
    await app.openMenuItem('Payables');
    await app.getRow(SUPPLIER).click();
    await app.pressButton('Pay a part');
    await app.getField('Amount').fill('250');
    await app.pressButton('Save payment');
    await expect(app.getFigure('Left to pay')).toContainText('Nu 350.00');

    await app.pressButton('Back');
    await app.openTab('Home');

    await expect(app.getFigure('Cash on hand')).toContainText('Nu 750.00');
    await expect(app.getFigure("Today's expenses")).toContainText('Nu 600.00');
  });

  test('a typed reason survives a refused discard and cancels the payable', async ({ app, shop }) => {
    await shop.pushRecords('payable', [buildPayable({ supplierName: SUPPLIER })]);
    await app.signIn(shop);
    await app.openMenuItem('Payables');
    await app.getRow(SUPPLIER).click();
    await app.pressButton('Cancel payable');
    await app.getField('Reason').fill('Sacks were wet');
    await app.pressButton('Close');
    await app.pressButton('Keep editing');
    await app.pressButton('Cancel payable', app.getDialog('Cancel payable'));

    await expect(app.getText('Cancelled: Sacks were wet')).toBeVisible();
  });

  test('marking a payable paid on two offline devices posts one expense', async ({
    app,
    secondApp,
    shop,
  }) => {
    const dueDate = addToDate(toLocalDate(Date.now()), -3);
    await shop.pushRecords('payable', [buildPayable({ supplierName: SUPPLIER, amount: 600_00, dueDate })]);
    for (const device of [app, secondApp]) {
      await device.signIn(shop);
      await device.setOffline(true);
      await markPaid(device);
    }

    for (const device of [app, secondApp]) {
      await device.setOffline(false);
      await expect(device.getText(/waiting to upload/)).toBeHidden();
    }

    await expect
      .poll(async () => (await shop.pullAllChanges()).transaction)
      .toMatchObject([{ kind: 'expense', amount: 600_00 }]);
    await secondApp.pressButton('Back');
    await expect(secondApp.getFigure('Cash on hand')).toContainText('Nu 400.00');
  });
});
