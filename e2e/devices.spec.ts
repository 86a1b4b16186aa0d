import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/dates';
import { buildReceipt, buildTransaction } from '@dev/factories';
import { pairTillClient, type TillSale } from '@dev/till-simulator/till-client';

import { ReceiptsPage } from './pages/receipts-page';
import { SalePage } from './pages/sale-page';
import { SettingsPage } from './pages/settings-page';
import { inspectDeviceStorage } from './support/device-storage';
import { apiUrl, expect, test } from './support/fixtures';
import { holdRequests } from './support/network-faults';

test('a new device restores with progress and is usable before old images arrive', async ({
  app,
  page,
  shop,
}) => {
  const occurredAt = Date.now() - 3 * DAY_MS;
  await shop.pushRecords(
    'transaction',
    range(1200).map(() => buildTransaction({ ...shop.author, amount: 10_00, occurredAt })),
  );
  await shop.pushRecords('receipt', [
    buildReceipt({
      status: 'unreadable',
      checkedBy: shop.owner.id,
      deviceId: shop.deviceId,
      createdAt: occurredAt,
    }),
  ]);
  await holdRequests(app, /\/image\?/);
  const releaseLaterPages = await holdRequests(app, /\/sync\/pull\?since=/);

  await page.goto('/sign-in');
  await app.submitPassword(shop);
  await app.enterPin(shop.owner.pin);
  await expect(page.getByRole('progressbar', { name: 'Books restored' })).toHaveAttribute(
    'aria-valuenow',
    '83',
  );
  releaseLaterPages();

  await expect(app.getFigure('Cash on hand')).toContainText('Nu 13,000.00');
  await app.openTab('Receipts');
  await expect(app.getRow('Unreadable').last()).toBeVisible();
});

test(
  'an offline sale is pending, then uploads and shows on a second device',
  { tag: '@acceptance-9' },
  async ({ app, secondApp, shop }) => {
    await app.signIn(shop);
    await secondApp.signIn(shop);
    await app.setOffline(true);
    await new SalePage(app).addSale('250');
    await expect(app.getText('Offline · 1 entry waiting to upload')).toBeVisible();
    await expect(secondApp.getFigure('Cash on hand')).toContainText('Nu 1,000.00');

    await app.setOffline(false);

    await expect(app.getText(/Offline|waiting to upload/)).toBeHidden();
    await expect(secondApp.getFigure('Cash on hand')).toContainText('Nu 1,250.00');
    await expect(secondApp.getSection("Today's entries")).toContainText('Nu 250.00');
  },
);

test(
  'a paired till shows its status live, and its repeated sale is recorded once',
  { tag: '@acceptance-10' },
  async ({ app, page, shop }) => {
    const sale: TillSale = {
      tillSaleId: 'T1-000184',
      amount: 180_00,
      method: 'cash',
      items: [{ name: 'Red rice', quantity: 1.5, unit: 'kg', unitPrice: 120_00 }],
      occurredAt: new Date().toISOString(),
    };
    const settings = new SettingsPage(app, shop.owner);
    const status = app.getFigure('Till status');
    await app.signIn(shop);
    await settings.openFromMenu('Till link');
    const code = await settings.showPairingCode();
    await expect(page.getByRole('timer')).toHaveText(/^Expires in (10|9):\d\d$/);
    const till = await pairTillClient(apiUrl, code);
    try {
      await expect(status).toContainText('Connected');
      expect((await till.sendSale(sale)).status).toBe('recorded');
      till.socket.disconnect();
      await expect(status).toContainText('Disconnected');
      till.socket.connect();
      expect((await till.sendSale(sale)).status).toBe('duplicate');
    } finally {
      till.close();
    }
    await app.pressButton('Unpair');
    await app.pressButton('Unpair', app.getDialog('Unpair the till?'));
    await expect(status).toContainText('No till paired');

    await settings.returnHome();
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,180.00');
    const entry = app.getRow('Red rice', app.getSection("Today's entries"));
    await expect(entry).toContainText(['Till']);
    await entry.click();
    await expect(app.getSection('Items')).toContainText('1.5 kg');
  },
);

test(
  'a revoked device hands over its pending records and keeps no data',
  { tag: '@acceptance-11' },
  async ({ app, secondApp, shop }) => {
    const settings = new SettingsPage(app, shop.owner);
    await secondApp.signIn(shop);
    // The preview's photo library fetches its sample list, which it cannot do offline.
    await secondApp.page.route('**/samples/index.json', (route) => route.fulfill({ json: [] }));
    await secondApp.setOffline(true);
    await new SalePage(secondApp).addSale('250');
    await new ReceiptsPage(secondApp).scanSample('matching-payment.png');
    await expect(secondApp.getText('Offline · 2 entries waiting to upload')).toBeVisible();
    await expect
      .poll(() => inspectDeviceStorage(secondApp, shop.businessName))
      .toEqual({ secretCount: 2, imageCount: 1, isTextInDatabase: true });

    await app.signIn(shop);
    await settings.openFromMenu('Devices');
    await settings.pressRow('Browser preview Last seen:');
    await settings.saveText('Device name', 'Lost phone');
    await settings.pressRow('Lost phone');
    await app.pressButton('Remove');
    await app.pressButton('Remove device');
    await expect(app.getText('Removed or signed out')).toBeVisible();
    const imageUpload = secondApp.page.waitForResponse(/\/image\?/);
    await secondApp.setOffline(false);

    await expect(secondApp.getButton('Sign in')).toBeVisible();
    await expect(secondApp.getText(/^The owner removed this device,/)).toBeVisible();
    await expect
      .poll(() => inspectDeviceStorage(secondApp, shop.businessName))
      .toEqual({ secretCount: 0, imageCount: 0, isTextInDatabase: false });
    const { transaction, reviewItem } = await shop.pullAllChanges();
    expect(transaction).toEqual([]);
    expect(reviewItem.map(({ details }) => details.entity)).toEqual(['transaction', 'receipt']);
    expect((await imageUpload).status()).toBe(204);
  },
);
