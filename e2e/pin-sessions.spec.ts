import { DAY_MS } from '@/domain/dates';
import { buildCustomer, buildTransaction } from '@dev/factories';

import { SalePage } from './pages/sale-page';
import { expect, test } from './support/fixtures';
import { submitWrongPins } from './support/wrong-pins';

const STAFF = { name: 'Pema Lhamo', pin: '1357' };
const LOCKOUT_MESSAGE = /^Locked\. Try again in 1[345]:\d\d\.$/;

test.beforeEach(async ({ shop }) => {
  await shop.addStaffMember(STAFF);
});

test(
  'staff reach no Settings, profit or old entry, by menu or by link',
  { tag: '@acceptance-7' },
  async ({ app, shop }) => {
    const oldSale = buildTransaction({ ...shop.author, amount: 765_00, occurredAt: Date.now() - DAY_MS });
    await shop.pushRecords('transaction', [oldSale]);
    await app.signIn(shop);
    await app.switchMember(STAFF);
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,765.00');
    await expect(app.getText(/profit/i)).toHaveCount(0);

    await app.openTab('More');
    await expect(app.getRow('Transactions')).toBeVisible();
    await expect(app.getRow(/Settings|Profit/)).toHaveCount(0);

    for (const path of [`/transactions/${oldSale.id}`, '/settings/staff', '/profit']) {
      await app.restartAt(path, STAFF);
      await expect(app.getText('Only the owner can open this')).toBeVisible();
      await expect(app.getButton('Edit').or(app.getText(/765/))).toHaveCount(0);
    }
    await app.pressButton('Go to Home');
    await expect(app.getFigure('Cash on hand')).toBeVisible();
  },
);

test(
  'five wrong PINs lock only that member for 15 minutes, also across a restart',
  { tag: '@acceptance-8' },
  async ({ app, page, shop }) => {
    await app.signIn(shop);
    await app.pressButton('Lock');
    await app.getRow(STAFF.name).click();
    await submitWrongPins(app, 5);
    await expect(app.getText(LOCKOUT_MESSAGE)).toBeVisible();

    await page.route('**/sync/**', (route) => route.abort());
    await page.clock.install({ time: Date.now() + DAY_MS });
    await page.reload();
    await app.getRow(STAFF.name).click();
    await expect(app.getText(LOCKOUT_MESSAGE)).toBeVisible();
    await expect(app.getButton('1')).toBeDisabled();

    await app.pressButton('Someone else');
    await app.unlock(shop.owner);
    await app.pressButton('Lock');
    await app.getRow(STAFF.name).click();
    await page.clock.fastForward('15:00');
    await expect(app.getButton('1')).toBeEnabled();
  },
);

test('five wrong PINs lock the owner on the override prompt, also offline', async ({ app, shop }) => {
  const customer = buildCustomer({ creditLimit: 100_00 });
  await shop.pushRecords('customer', [customer]);
  await app.signIn(shop);
  await app.restartAt(`/sales/new?customerId=${customer.id}&method=credit`, STAFF);
  await app.setOffline(true);
  await new SalePage(app).submitAmount('200');

  await submitWrongPins(app, 5, app.getDialog('Over the credit limit'));

  await expect(app.getText(LOCKOUT_MESSAGE)).toBeVisible();
});

test('an idle lock keeps a half-typed entry for the same member only, and unlocks offline', async ({
  app,
  page,
  shop,
}) => {
  await page.clock.install();
  await app.signIn(shop);
  await app.switchMember(STAFF);
  await app.setOffline(true);
  await app.pressButton('Add sale');
  await app.pressKeys('3');
  await page.clock.fastForward('04:00');
  await app.pressKeys('4');
  await page.clock.fastForward('04:00');
  await app.pressKeys('5');

  await page.clock.fastForward('05:00');
  await app.unlock(STAFF);
  await expect(app.getFigure('Amount')).toContainText('Nu 345.00');

  await page.clock.fastForward('05:00');
  await app.unlock(shop.owner);
  await app.pressButton('Add sale');
  await expect(app.getFigure('Amount')).toContainText('Nu 0.00');
});
