import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { uploadReceiptImage } from '@/api/generated';
import { addToDate, DAY_MS, toLocalDate, toTimestamp } from '@/domain/dates';
import { buildReceipt, buildTransaction } from '@dev/factories';
import { parseCsv } from '@dev/testing/export-job';

import { ExportPage } from './pages/export-page';
import { expect, test } from './support/fixtures';

test(
  'the transactions of a range are shared as CSV while offline',
  { tag: '@export' },
  async ({ app, shop }) => {
    const date = addToDate(toLocalDate(Date.now()), -40);
    await shop.pushRecords('transaction', [
      buildTransaction({ ...shop.author, occurredAt: toTimestamp(date) - 1 }),
      buildTransaction({ ...shop.author, occurredAt: toTimestamp(date), amount: 750_50, note: '=ཀརྨ' }),
    ]);
    const exportPage = new ExportPage(app);
    await app.signIn(shop);
    await app.setOffline(true);
    await exportPage.openFromMenu(shop.owner);

    await app.pressButton('Dates: All dates');
    await app.selectDate('From', date);
    await app.pressButton('Use these dates');
    await app.pressButton('Transactions 1 row');

    expect(parseCsv(await exportPage.readSharedFile())).toMatchObject([
      { Date: date, 'Amount (Nu)': '750.5', Note: "'=ཀརྨ" },
    ]);
  },
);

test(
  'the archive reports a missing photo, and downloads it on Retry',
  { tag: '@export' },
  async ({ app, shop }) => {
    const receipt = buildReceipt({ status: 'rejected', checkedBy: shop.owner.id, deviceId: shop.deviceId });
    await shop.pushRecords('receipt', [receipt]);
    await uploadReceiptImage({
      client: shop.client,
      path: { receiptId: receipt.id },
      query: { imageId: receipt.imageId },
      body: { image: new File([await readFile('assets/images/icon.png')], 'receipt.png') },
    });
    const exportPage = new ExportPage(app);
    await app.signIn(shop);
    await exportPage.openFromMenu(shop.owner);
    await app.setOffline(true);

    await app.getRow('Full archive').click();
    await expect(app.getText(/^1 receipt photo is missing/)).toBeVisible();
    await app.setOffline(false);
    await app.pressButton('Retry');

    const entries = unzipSync(await exportPage.readSharedFile());
    expect(Object.keys(entries).filter((path) => !path.endsWith('.csv'))).toEqual([
      `photos/${toLocalDate(receipt.createdAt)}-${receipt.id}.jpg`,
    ]);
  },
);

test(
  'Home offers the export when records are near their deletion',
  { tag: '@export' },
  async ({ app, shop }) => {
    await shop.pushRecords('transaction', [
      buildTransaction({ ...shop.author, occurredAt: Date.now() - 700 * DAY_MS }),
    ]);
    await app.signIn(shop);

    await app.getRow('Export your old records').click();
    await app.enterPin(shop.owner.pin);

    await expect(app.getText(/^Tsideb keeps 24 months\. 1 record from before/)).toBeVisible();
  },
);
