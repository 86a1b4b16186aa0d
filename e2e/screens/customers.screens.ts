import { TEST_LOGINS } from '@dev/test-logins';

import { LedgerPage, pushLedger } from '../pages/ledger-page';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

const LONG_NAME = 'Dasho Ugyen Tshering Wangchuk Dorji General Store, Changzamtog';

test('customer list and reminders', async ({ app }) => {
  const ledger = new LedgerPage(app);
  await app.signIn(TEST_LOGINS.retail);
  await app.openTab('Customers');
  await captureScreen(app, 'customers-list');
  await app.pressButton('Sort by');
  await captureScreen(app, 'customers-sort');
  await app.pressButton('Name');
  await ledger.searchField.fill('sonam');
  await captureScreen(app, 'customers-search');
  await app.selectOption('Overdue');
  await captureScreen(app, 'customers-no-results');
  await app.pressButton('Reminders');
  await captureScreen(app, 'reminders-list');
  await app.pressButton('Remind one by one');
  await captureScreen(app, 'reminders-message');
});

test('first customer', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.openTab('Customers');
  await captureScreen(app, 'customers-empty');
  await app.pressButton('Add customer');
  await app.getField('Phone').fill('1234');
  await app.pressButton('Save customer');
  await captureScreen(app, 'customers-form-invalid');
  await app.pressButton('Pick from contacts');
  await app.pressButton('Rajesh Agarwal');
  await app.getField('Opening balance').fill('1850');
  await captureScreen(app, 'customers-form');
  await app.pressButton('Save and add another');
  await captureScreen(app, 'customers-form-next');
  await app.getField('Name').fill('rajesh agarwal');
  await app.pressButton('Save customer');
  await captureScreen(app, 'customers-duplicate');
  await app.pressButton('Add anyway');
  await captureScreen(app, 'ledger-empty');
  await app.restartAt('/reminders', shop.owner);
  await captureScreen(app, 'reminders-empty');
  await app.restartAt('/customers/unknown', shop.owner);
  await captureScreen(app, 'ledger-not-found');
});

test('ledger and repayment', async ({ app, shop }) => {
  const ledger = new LedgerPage(app);
  const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  await pushLedger(shop, { phoneE164: '+97517112233', creditLimit: 3_000_00, openingBalance: 600_00 }, [
    { amount: 1_250_00, ageInDays: 42, note: 'Taken by her son' },
    { amount: 1_000_00, ageInDays: 9, kind: 'repayment', method: 'bank' },
    { amount: 4_800_00, ageInDays: 2, voided: true, voidReason: 'Wrong amount' },
    { amount: 480_00 },
  ]);
  await app.signIn(shop);
  await ledger.openLedger('Karma Wangmo');
  await captureScreen(app, 'ledger-owner');
  await app.pressButton('More actions');
  await captureScreen(app, 'ledger-menu');
  await app.pressButton('Write off balance');
  await captureScreen(app, 'ledger-write-off');
  await app.pressButton('Close');
  await ledger.selectMenuAction('Edit details');
  await captureScreen(app, 'customers-edit');
  await app.restartAt('/repayments/new', staff);
  await captureScreen(app, 'repayment-picker');
  await app.getRow('Add customer').click();
  await captureScreen(app, 'repayment-new-customer');
  await app.pressButton('Close', app.getDialog('Add customer'));
  await app.getRow('Karma Wangmo').click();
  await app.pressKeys('1500');
  await app.selectOption('Bank');
  await captureScreen(app, 'repayment-amount');
  await app.pressButton('More details');
  await captureScreen(app, 'repayment-details');
  await app.pressButton('Save repayment', app.getDialog('More details'));
  await captureScreen(app, 'repayment-overpayment');
  await app.pressButton('Keep as advance');
  await captureScreen(app, 'repayment-saved');
  await app.pressButton('Done');
  await ledger.openLedger('Karma Wangmo');
  await captureScreen(app, 'ledger-staff');
});

test('long name and largest amount', async ({ app, shop }) => {
  const ledger = new LedgerPage(app);
  await pushLedger(shop, { name: LONG_NAME, phoneE164: '+97517112233', creditLimit: 50_000_000_00 }, [
    { amount: 99_999_999_00, ageInDays: 420 },
    { amount: 99_999_999_00, ageInDays: 410, kind: 'repayment' },
    { amount: 99_999_999_00, ageInDays: 400 },
  ]);
  await app.signIn(shop);
  await app.openTab('Customers');
  await captureScreen(app, 'customers-long');
  await ledger.openLedger(LONG_NAME);
  await captureScreen(app, 'ledger-long');
  await ledger.selectMenuAction('Statement');
  await captureScreen(app, 'statement-long');
  await app.pressButton('Back');
  await app.pressButton('Record repayment');
  await app.pressButton('Pay in full');
  await captureScreen(app, 'repayment-long');
});

test('ageing and bills', async ({ app }) => {
  const ledger = new LedgerPage(app);
  await app.signIn(TEST_LOGINS.wholesale);
  await app.getSection('Ageing').evaluate((section) => section.scrollIntoView());
  await captureScreen(app, 'customers-ageing');
  await ledger.openLedger('Hotel Jomolhari View', 'Buyers');
  await captureScreen(app, 'ledger-bills');
  await ledger.selectMenuAction('Statement');
  await captureScreen(app, 'statement-bills');
});

test('advances', async ({ app }) => {
  await app.signIn(TEST_LOGINS.service);
  await app.getSection('Advances held').evaluate((section) => section.scrollIntoView());
  await captureScreen(app, 'customers-advances');
  await app.pressButton('Take advance');
  await app.getRow('Rinchen Pelmo').click();
  await app.pressKeys('2000');
  await captureScreen(app, 'repayment-advance');
});
