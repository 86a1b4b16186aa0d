import { TEST_LOGINS } from '@dev/test-logins';

import { SetupPage } from '../pages/setup-page';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('sign-up and setup', async ({ app, page }) => {
  const setup = new SetupPage(app);
  await page.goto('/');
  await expect(app.getButton('Set up my shop')).toBeVisible();
  await captureScreen(app, 'auth-welcome');
  await app.pressButton('Set up my shop');
  await app.pressButton('Create account');
  await captureScreen(app, 'auth-sign-up-errors');
  await setup.createAccount();
  await expect(app.getField('Business name')).toBeVisible();
  await captureScreen(app, 'auth-setup-names');
  await setup.submitNames('Karma General Shop', 'Karma Dorji');
  await captureScreen(app, 'auth-setup-type');
  await setup.submitType('Retail shop');
  await captureScreen(app, 'auth-setup-cash');
  await setup.submitOpeningCash('1000');
  await setup.choosePin('2580', '1111');
  await captureScreen(app, 'auth-setup-pin-mismatch');
  await setup.choosePin('2580');
  await expect(app.getFigure('Cash on hand')).toBeVisible();
  await captureScreen(app, 'dashboard-new-shop');
});

test('sign-in and lock', async ({ app, page }) => {
  const login = TEST_LOGINS.retail;
  await page.goto('/sign-in');
  await app.submitPassword({ ...login, password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'auth-sign-in-refused');
  await app.submitPassword(login);
  await expect(app.getText('Enter the owner PIN')).toBeVisible();
  await captureScreen(app, 'auth-link-device');
  await app.enterPin(login.owner.pin);
  await expect(app.getFigure('Cash on hand')).toBeVisible();
  await captureScreen(app, 'dashboard-retail');
  await app.openTab('More');
  await captureScreen(app, 'menu-owner');
  await app.pressButton('Lock or switch user');
  await captureScreen(app, 'auth-lock-members');
  await app.getRow(login.staff[0].name).click();
  await app.pressKeys(login.staff[0].pin);
  await captureScreen(app, 'auth-lock-pin');
  await app.pressButton('Confirm PIN');
  await expect(app.getFigure('Cash on hand')).toBeVisible();
  await app.setOffline(true);
  await captureScreen(app, 'dashboard-staff-offline');
  await app.openTab('More');
  await captureScreen(app, 'menu-staff');
});
