import { readLatestCode } from '@dev/mailbox';
import { TEST_LOGINS } from '@dev/test-logins';

import { SalePage } from '../pages/sale-page';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { corruptNextPush, holdRequests } from '../support/network-faults';
import { submitWrongPins } from '../support/wrong-pins';

test('restore', async ({ app, page }) => {
  await holdRequests(app, /\/sync\/pull\?since=/);
  await page.goto('/sign-in');
  await app.submitPassword(TEST_LOGINS.retail);
  await app.enterPin(TEST_LOGINS.retail.owner.pin);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await captureScreen(app, 'access-restore');
  await app.setOffline(true);
  await captureScreen(app, 'access-restore-offline');
});

test('refused links and lockout', async ({ app, page, shop }) => {
  const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  await app.signIn(shop);
  await app.restartAt('/settings', staff);
  await captureScreen(app, 'access-owner-only');
  await page.goto('/unknown');
  await expect(app.getText('This page is not here')).toBeVisible();
  await captureScreen(app, 'access-not-found');
  await app.pressButton('Go to Home');
  await app.getRow(staff.name).click();
  await submitWrongPins(app, 5);
  await expect(app.getText(/^Locked\./)).toBeVisible();
  await captureScreen(app, 'access-lockout');
});

test('one-time code and PIN reset', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Lock');
  await app.pressButton('Owner sign-in');
  await app.selectOption('E-mail code');
  await app.getField('E-mail').fill(shop.email);
  await app.pressButton('Send me a code');
  await app.getField('6-digit code').fill(await readLatestCode(shop.email));
  await captureScreen(app, 'access-one-time-code');
  await app.pressButton('Sign in');
  await expect(app.getText('Choose your owner PIN')).toBeVisible();
  await captureScreen(app, 'access-reset-pin');
});

test('revocation', async ({ app, shop }) => {
  await app.signIn(shop);
  // A revoked device pushes its rejected records again, and shows the revoked screen until that ends.
  await corruptNextPush(app);
  await new SalePage(app).addSale('250');
  await expect(app.getText('1 entry could not be uploaded')).toBeVisible();
  const releasePush = await holdRequests(app, /\/sync\/push/);
  const { device: devices } = await shop.pullAllChanges();
  for (const { id } of devices) if (id !== shop.deviceId) await shop.revokeDevice(id);
  await expect(app.getText('The owner removed this device')).toBeVisible();
  await captureScreen(app, 'access-revoked');
  releasePush();
  await expect(app.getButton('Sign in')).toBeVisible();
  await captureScreen(app, 'access-revoked-wiped');
});
