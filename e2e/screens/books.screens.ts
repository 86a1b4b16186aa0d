import { randomUUID } from 'node:crypto';

import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';
import { TEST_LOGINS } from '@dev/test-logins';

import { BooksPage } from '../pages/books-page';
import type { App } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Ugyen Tshering Wangchuk Dorji General Shop and Bakery, Paro';

async function captureSection(app: App, title: string | RegExp, name: string): Promise<void> {
  // The smallest viewport can scroll the furthest.
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.getSection(title).evaluate((section) => section.scrollIntoView());
  await captureScreen(app, name);
}

test('transaction list', async ({ app }) => {
  const books = new BooksPage(app);
  await app.signIn(TEST_LOGINS.wholesale);
  await app.openMenuItem('Transactions');
  await captureScreen(app, 'books-list');
  await app.pressButton('Type');
  await captureScreen(app, 'books-list-filter');
  await app.pressButton('Credit bill');
  await captureScreen(app, 'books-list-filtered');
  await app.getRow('Credit ·').first().click();
  await captureScreen(app, 'books-entry-bill');
  await app.pressButton('Back');
  await books.search('zzz');
  await expect(app.getText('Nothing found')).toBeVisible();
  await captureScreen(app, 'books-list-no-results');
});

test('profit', async ({ app }) => {
  await app.signIn(TEST_LOGINS.retail);
  await captureSection(app, 'Profit breakdown', 'books-profit-widget');
  await app.openMenuItem('Profit');
  await app.pressButton('Previous period');
  await captureScreen(app, 'books-profit-month');
  await captureSection(app, 'By day', 'books-profit-charts');
  await captureSection(app, /^Compared with/, 'books-profit-comparison');
  await app.selectOption('Year');
  await captureScreen(app, 'books-profit-year');
  await app.selectOption('Custom');
  await captureScreen(app, 'books-profit-custom');
});

test('cash', async ({ app }) => {
  await app.signIn(TEST_LOGINS.retail);
  await new BooksPage(app).openCash();
  await captureScreen(app, 'books-cash');
  await app.selectOption('All time');
  await app.getRow('Banked').first().click();
  await captureScreen(app, 'books-cash-movement');
  await app.pressButton('Close');
  await app.pressButton('Close the day');
  await app.getField('Counted cash').fill('12000');
  await captureScreen(app, 'books-close-day');
  await app.getSection('Bank payments').evaluate((section) => section.nextElementSibling?.scrollIntoView());
  await captureScreen(app, 'books-close-day-totals');
});

test('empty books and cash movements', async ({ app, shop }) => {
  await app.signIn(shop);
  for (const title of ['Transactions', 'Profit', 'Cash']) {
    await app.openMenuItem(title);
    await captureScreen(app, `books-empty-${title.toLowerCase()}`);
    await app.pressButton('Back');
  }
  await app.openMenuItem('Cash');
  await app.pressButton('Take out');
  await app.getField('Amount').fill('1500');
  await captureScreen(app, 'books-cash-transfer');
  await app.pressButton('Save');
  await app.pressButton('Save anyway');
  await captureScreen(app, 'books-cash-negative');
  await app.pressButton('Close the day');
  await app.setOffline(true);
  await app.getField('Counted cash').fill('0');
  await app.pressButton('Save count');
  await captureScreen(app, 'books-close-day-saved');
});

test('a split sale with long values', async ({ app, shop }) => {
  const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  const customer = buildCustomer({ name: LONG_NAME });
  const shared = { ...shop.author, groupId: randomUUID(), customerId: customer.id };
  const items = [
    buildLineItem({ name: LONG_NAME, unitPrice: 99_999_900_00 }),
    buildLineItem({ name: 'ཆུམ་དམརཔོ', quantity: 1500 }),
  ];
  await shop.pushRecords('customer', [customer]);
  await shop.pushRecords('transaction', [
    buildTransaction({ ...shared, id: shared.groupId, items, discount: 36_00, amount: 999_00 }),
    buildTransaction({ ...shared, method: 'bank', amount: 99_999_000_00 }),
  ]);
  const books = new BooksPage(app);
  await app.signIn(shop);
  await captureSection(app, "Today's sales by method", 'books-widgets-long');
  await app.restartAt(`/transactions/${randomUUID()}`, staff);
  await captureScreen(app, 'books-entry-hidden');
  await app.pressButton('Go to Home');
  await books.openTodayEntry('Bank');
  await app.pressButton('Report a mistake');
  await app.selectOption('Wrong amount');
  await captureScreen(app, 'books-entry-report');
  await app.pressButton('Send to owner');
  await app.pressButton('Back');
  await app.switchMember(shop.owner);
  await books.openTodayEntry('Bank');
  await captureScreen(app, 'books-entry-split');
  await captureSection(app, 'Items', 'books-entry-split-items');
  await app.pressButton('Edit');
  await captureScreen(app, 'books-edit-items');
  await app.getField('Discount').fill('100');
  await app.getField('Note').fill('Delivered to Paro');
  await captureScreen(app, 'books-edit-details');
  await app.pressButton('Save changes');
  await app.pressButton('Void');
  await app.selectOption('Entered twice');
  await captureScreen(app, 'books-entry-void');
  await app.pressButton('Void entry');
  await captureSection(app, 'History', 'books-entry-history');
});
