import { pairTillClient } from '@dev/till-simulator/till-client';

import { SalePage } from '../pages/sale-page';
import { SettingsPage } from '../pages/settings-page';
import { SetupPage } from '../pages/setup-page';
import { captureScreen } from '../support/capture';
import { apiUrl, expect, test } from '../support/fixtures';
import { corruptNextPush } from '../support/network-faults';

const LONG_NAME = 'Tshering Yangchen Lhamo Wangchuk Dorji Namgyel Phuntsho Dema';

let settings: SettingsPage;

test.beforeEach(async ({ app, shop }) => {
  settings = new SettingsPage(app, shop.owner);
  await app.signIn(shop);
});

test('shop settings', async ({ app }) => {
  await app.openMenuItem('Settings');
  await captureScreen(app, 'settings-gate');
  await settings.submitGatePin();
  await captureScreen(app, 'settings-index');
  await settings.pressRow('Activity log');
  await captureScreen(app, 'settings-activity-empty');
  await settings.switchPage('Business details');
  await captureScreen(app, 'settings-business');
  await settings.switchPage('Bank accounts');
  await captureScreen(app, 'settings-accounts-empty');
  await settings.pressRow('Add account');
  await app.getField('Last 4 digits').fill('48');
  await app.pressButton('Save');
  await captureScreen(app, 'settings-account-sheet');
  await settings.saveText('Last 4 digits', '4821');
  await settings.addQrImage();
  await app.getButton('Replace').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-accounts');
  await settings.switchPage('Categories');
  await captureScreen(app, 'settings-categories');
  await settings.pressRow('Drinks');
  await captureScreen(app, 'settings-category-sheet');
});

test('staff and devices', async ({ app, shop }) => {
  await shop.addStaffMember({ name: LONG_NAME, pin: '2468' });
  await shop.addStaffMember({ name: 'བསོད་ནམས་སྒྲོལ་མ།', pin: '3690' });
  await app.setOffline(true);
  await settings.openFromMenu('Staff');
  await captureScreen(app, 'settings-staff-offline');
  await app.setOffline(false);
  await app.pressButton('Add member');
  await app.getField('Name').fill('Pema Lhamo');
  await captureScreen(app, 'settings-member-new');
  await app.pressButton('Continue');
  await captureScreen(app, 'settings-member-pin');
  await new SetupPage(app).choosePin('1357');
  await expect(app.getDialog('Owner PIN needed')).toBeVisible();
  await captureScreen(app, 'settings-pin-prompt');
  await app.enterPin(shop.owner.pin, app.getDialog('Owner PIN needed'));
  await settings.pressRow(shop.owner.name);
  await captureScreen(app, 'settings-member-last-owner');
  await settings.switchPage(LONG_NAME);
  await captureScreen(app, 'settings-member');
  await settings.pressRow('Deactivate');
  await captureScreen(app, 'settings-member-confirmation');
  await app.pressButton('Deactivate', app.getDialog(/^Deactivate/));
  await expect(app.getButton('Reactivate')).toBeVisible();
  await app.pressButton('Back');
  await captureScreen(app, 'settings-staff');
  await settings.switchPage('Devices');
  await captureScreen(app, 'settings-devices');
  await settings.pressRow('Counter tablet');
  await captureScreen(app, 'settings-device-sheet');
  await app.pressButton('Remove');
  await captureScreen(app, 'settings-device-confirmation');
  await app.pressButton('Remove device');
  await settings.switchPage('Activity log');
  await captureScreen(app, 'settings-activity');
});

test('till link', async ({ app }) => {
  await settings.openFromMenu('Till link');
  await expect(app.getSection('How to pair')).toBeVisible();
  await captureScreen(app, 'settings-till-unpaired');
  const code = await settings.showPairingCode();
  await captureScreen(app, 'settings-till-code');
  const till = await pairTillClient(apiUrl, code);
  await expect(app.getFigure('Till status')).toContainText('Connected');
  await captureScreen(app, 'settings-till-connected');
  till.close();
  await expect(app.getFigure('Till status')).toContainText('Disconnected');
  await captureScreen(app, 'settings-till-disconnected');
  await app.setOffline(true);
  await captureScreen(app, 'settings-till-offline');
});

test('sync status', async ({ app }) => {
  await corruptNextPush(app);
  await new SalePage(app).addSale('99999999');
  await expect(app.getText('1 entry could not be uploaded')).toBeVisible();
  await app.setOffline(true);
  await new SalePage(app).addSale('250');
  await settings.openFromMenu('Sync status');
  await captureScreen(app, 'settings-sync-pending');
  await settings.pressRow('Sale');
  await captureScreen(app, 'settings-sync-rejected');
  await app.pressButton('Close');
  await settings.switchPage('Sign out');
  await captureScreen(app, 'settings-sign-out-pending');
});

test('account', async ({ app }) => {
  await settings.openFromMenu('Sync status');
  await captureScreen(app, 'settings-sync');
  await settings.switchPage('Change password');
  await captureScreen(app, 'settings-password');
  await app.selectOption('E-mail code');
  await app.pressButton('Send me a code');
  await expect(app.getField('6-digit code')).toBeVisible();
  await captureScreen(app, 'settings-password-code');
  await settings.switchPage('Delete account');
  await captureScreen(app, 'settings-delete-account');
  await settings.switchPage('Appearance');
  await captureScreen(app, 'settings-appearance');
  await settings.pressRow('Dark');
  await captureScreen(app, 'settings-appearance-dark');
});
