import { logIn } from '@/api/generated';
import { buildTransaction } from '@dev/factories';
import { readLatestCode } from '@dev/mailbox';

import { SalePage } from './pages/sale-page';
import { SettingsPage } from './pages/settings-page';
import { SetupPage } from './pages/setup-page';
import { expect, test } from './support/fixtures';
import { corruptNextPush } from './support/network-faults';

let settings: SettingsPage;

test.beforeEach(async ({ app, shop }) => {
  settings = new SettingsPage(app, shop.owner);
  await app.signIn(shop);
});

test('a link to the business details asks for the PIN, and a new type keeps the books', async ({
  app,
  shop,
}) => {
  await shop.pushRecords('transaction', [buildTransaction({ ...shop.author, amount: 500_00 })]);
  await app.restartAt('/settings/business', shop.owner);
  await app.enterPin('0000');
  await expect(app.getText('Wrong PIN. 4 tries left.')).toBeVisible();
  await expect(app.getField('Business name')).toBeHidden();
  await settings.submitGatePin();

  await app.getField('Business name').fill('Karma Wholesale');
  await app.getField('Opening cash').fill('2000');
  await app.selectOption(/^Wholesale/);
  await app.pressButton('Save');

  await expect(app.getText('Karma Wholesale')).toBeVisible();
  await expect(app.getButton('Add bill')).toBeVisible();
  await expect(app.getFigure('Cash on hand')).toContainText('Nu 2,500.00');
});

test('bank accounts, payment details and categories reach the server', async ({ app, shop }) => {
  await settings.openFromMenu('Bank accounts');
  await settings.pressRow('Add account');
  await settings.saveText('Last 4 digits', '4821');
  await settings.pressRow('Payment instructions');
  await settings.saveText('Payment instructions', 'mBoB to 200174821');
  await settings.addQrImage();
  await settings.switchPage('Categories');
  await settings.pressRow('Groceries');
  await settings.saveText('Sale category', 'Food');
  await settings.pressRow('Drinks');
  await app.pressButton('Remove');

  await expect
    .poll(async () => (await shop.pullAllChanges()).settings[0])
    .toMatchObject({
      payeeAccountEndings: ['4821'],
      paymentInstructions: 'mBoB to 200174821',
      paymentQrImage: expect.stringMatching(/^data:image\//),
      saleCategories: ['Food', 'Vegetables', 'Snacks', 'Household', 'Other'],
    });
});

test('after an offline entry to Settings, adding a member asks for the PIN in place', async ({
  app,
  shop,
}) => {
  await app.setOffline(true);
  await settings.openFromMenu('Staff');
  await expect(app.getText('Connect to the internet to make changes here.')).toBeVisible();
  await app.setOffline(false);

  await app.pressButton('Add member');
  await app.getField('Name').fill('Pema Lhamo');
  await app.pressButton('Continue');
  await new SetupPage(app).choosePin('1357');
  await app.enterPin(shop.owner.pin, app.getDialog('Owner PIN needed'));
  await expect(app.getRow('Pema Lhamo', app.getSection('Can unlock'))).toBeVisible();

  await settings.returnHome();
  await app.switchMember({ name: 'Pema Lhamo', pin: '1357' });
  await expect(app.getText(/· Pema Lhamo$/)).toBeVisible();
});

test('a deactivation locks the member out on another device, and the activity log leads to them', async ({
  app,
  secondApp,
  shop,
}) => {
  const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  await secondApp.signIn(shop);
  await secondApp.switchMember(staff);
  await settings.openFromMenu('Staff');
  await settings.pressRow('Pema Lhamo');
  await settings.pressRow('Set a new PIN');
  await new SetupPage(app).choosePin('246810');
  await settings.pressRow('Deactivate');
  await app.pressButton('Deactivate', app.getDialog('Deactivate Pema Lhamo?'));
  await expect(secondApp.getDialog('PIN lock')).toBeVisible();
  await expect(secondApp.getText('Pema Lhamo')).toBeHidden();

  await app.pressButton('Back');
  await expect(app.getSection('Deactivated')).toContainText('Pema Lhamo');
  await settings.returnHome();
  await settings.openFromMenu('Activity log');
  await expect(app.getRow('Set a new PIN')).toContainText('Pema Lhamo');
  await settings.pressRow('Deactivated a member');
  await settings.pressRow('Reactivate');
  await app.pressButton('Reactivate', app.getDialog('Reactivate Pema Lhamo?'));

  await secondApp.unlock({ ...staff, pin: '246810' });
  await expect(secondApp.getText(/· Pema Lhamo$/)).toBeVisible();
});

test('a rejected sale shows its reason and can be discarded or retried', async ({ app, page, shop }) => {
  for (const [index, amount] of ['250', '40'].entries()) {
    await corruptNextPush(app);
    await new SalePage(app).addSale(amount);
    await expect(page.getByText(new RegExp(`^${index + 1} entr\\w+ could not be uploaded`))).toBeVisible();
  }
  await settings.openFromMenu('Sync status');
  await expect(app.getRow('Sale · Nu 250.00')).toContainText('Its details were not accepted');

  await settings.pressRow('Sale · Nu 250.00');
  await app.pressButton('Discard');
  await app.pressButton('Discard change');
  await settings.pressRow('Sale · Nu 40.00');
  await app.pressButton('Retry');

  await expect(app.getFigure('Sync status')).toContainText('Everything is backed up');
  expect((await shop.pullAllChanges()).transaction).toMatchObject([{ amount: 40_00 }]);
  await settings.returnHome();
  await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,040.00');
});

test('the password changes with the current password or with an e-mailed code', async ({ app, shop }) => {
  const requestLogin = (password: string) =>
    logIn({ client: shop.client, body: { email: shop.email, password } });
  await settings.openFromMenu('Change password');
  await app.getField('Current password').fill('wrong-password');
  await app.getField('New password').fill('second-password');
  await app.pressButton('Change password');
  await expect(app.getText('This is not your current password.')).toBeVisible();
  await app.getField('Current password').fill(shop.password);
  await app.pressButton('Change password');
  await expect(app.getSection('Account')).toBeVisible();
  expect((await requestLogin('second-password')).status).toBe(200);

  await settings.pressRow('Change password');
  await app.selectOption('E-mail code');
  await app.pressButton('Send me a code');
  await app.getField('6-digit code').fill(await readLatestCode(shop.email));
  await app.getField('New password').fill('third-password');
  await app.pressButton('Change password');
  await expect(app.getSection('Account')).toBeVisible();
  expect((await requestLogin('third-password')).status).toBe(200);
});

test('signing out warns of a pending sale, which uploads after the next sign-in', async ({ app, shop }) => {
  await app.setOffline(true);
  await new SalePage(app).addSale('250');
  await settings.openFromMenu('Sign out');
  await app.pressButton('Sign out anyway', app.getDialog('1 entry is not backed up yet'));
  await expect(app.getText(/^1 entry of Karma General Shop is waiting/)).toBeVisible();

  await app.setOffline(false);
  await app.signIn(shop);
  await expect
    .poll(async () => (await shop.pullAllChanges()).transaction)
    .toMatchObject([{ amount: 250_00 }]);

  await settings.openFromMenu('Sign out');
  await app.pressButton('Sign out', app.getDialog('Sign out of this device?'));
  await expect
    .poll(async () => (await shop.pullAllChanges()).device)
    .toContainEqual(expect.objectContaining({ billSeries: 'C', revoked: true }));
});

test('deleting the account offers an export and needs the typed word and the PIN', async ({ app, shop }) => {
  await settings.openFromMenu('Delete account');
  await expect(app.getRow('Export your books first')).toBeVisible();
  await app.pressButton('Delete account and books');
  await expect(app.getText('Type the word DELETE to go on.')).toBeVisible();

  await app.getField('Type DELETE to confirm').fill('delete');
  await app.pressButton('Delete account and books');
  await app.enterPin(shop.owner.pin, app.getDialog('Delete everything?'));

  await expect(app.getText(/^This shop's account was deleted/)).toBeVisible();
  await expect(shop.pullAllChanges()).rejects.toThrow('account_deleted');
});
