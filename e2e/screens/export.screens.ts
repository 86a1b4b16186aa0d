import { DAY_MS } from '@/domain/dates';
import { buildReceipt, buildTransaction } from '@dev/factories';

import { ExportPage } from '../pages/export-page';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('export', async ({ app, page, shop }) => {
  await shop.pushRecords(
    'transaction',
    [710, 700, 1].map((ageDays) =>
      buildTransaction({ ...shop.author, occurredAt: Date.now() - ageDays * DAY_MS }),
    ),
  );
  await shop.pushRecords('receipt', [
    buildReceipt({ status: 'rejected', checkedBy: shop.owner.id, deviceId: shop.deviceId }),
  ]);
  await app.signIn(shop);
  await app.getRow('Export your old records').scrollIntoViewIfNeeded();
  await captureScreen(app, 'export-offer');
  await new ExportPage(app).openFromMenu(shop.owner);
  await captureScreen(app, 'export-choices');

  await app.getRow('Transactions').click();
  await app.pressButton('Close', app.getDialog('Share sheet'));
  await captureScreen(app, 'export-ready');
  await app.getRow('Full archive').click();
  await expect(app.getButton('Share anyway')).toBeVisible();
  await captureScreen(app, 'export-missing-photos');

  // A download that is never answered keeps the export running.
  await page.route('**/receipts/*/image?*', () => {});
  await app.pressButton('Retry');
  await expect(app.getText('0 of 1 photos')).toBeVisible();
  await captureScreen(app, 'export-progress');
  await app.pressButton('Cancel');
  await expect(app.getText('Preparing your file')).toBeHidden();
});
