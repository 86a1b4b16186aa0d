import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { DAY_MS, toLocalDate } from '@/domain/dates';
import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';

import { BooksPage } from './pages/books-page';
import { expect, test } from './support/fixtures';

test.describe('transactions', { tag: '@books' }, () => {
  test('filters and search narrow the list and its day totals', async ({ app, shop }) => {
    const customer = buildCustomer({ name: 'Dechen Zam' });
    await shop.pushRecords('customer', [customer]);
    await shop.pushRecords('transaction', [
      buildTransaction({ ...shop.author, amount: 500_00 }),
      buildTransaction({ ...shop.author, amount: 300_00, kind: 'credit_sale', customerId: customer.id }),
      buildTransaction({ ...shop.author, amount: 200_00, kind: 'expense', note: 'Taxi to Paro' }),
    ]);
    const books = new BooksPage(app);
    await app.signIn(shop);
    await app.openMenuItem('Transactions');
    await expect(app.getText('Sales Nu 800.00 · Expenses Nu 200.00')).toBeVisible();

    await books.applyFilter('Method', 'Cash');
    await expect(app.getText('Sales Nu 500.00 · Expenses Nu 200.00')).toBeVisible();
    await books.search('paro');
    await expect(app.getText('Expenses Nu 200.00')).toBeVisible();
    await books.search('dechen');
    await expect(app.getText('Nothing found')).toBeVisible();
    await app.pressButton('Clear');
    await app.pressButton('Customer');
    await app.getRow('Dechen Zam', app.getDialog(/customer/)).click();

    await expect(app.getText('Sales Nu 300.00')).toBeVisible();
  });

  test('a search continues past many days that hold no match', async ({ app, shop }) => {
    const buildOldEntry = (age: number, method: 'cash' | 'bank', note: string | null) =>
      buildTransaction({ ...shop.author, method, note, occurredAt: Date.now() - age * DAY_MS });
    const partialMatches = range(25).flatMap((age) => [
      buildOldEntry(age, 'cash', 'Doma'),
      buildOldEntry(age, 'bank', null),
    ]);
    await shop.pushRecords('transaction', [
      ...partialMatches,
      { ...buildOldEntry(40, 'bank', 'Doma'), amount: 35_00 },
    ]);
    await app.signIn(shop);

    await app.restartAt('/transactions?method=bank&search=doma', shop.owner);

    await expect(app.getRow('Groceries')).toHaveText([/Nu 35.00/]);
  });

  test('editing a quantity and the date changes the figures and is listed in the history', async ({
    app,
    shop,
  }) => {
    const items = [buildLineItem({ quantity: 2000, unitPrice: 90_00 })];
    await shop.pushRecords('transaction', [buildTransaction({ ...shop.author, amount: 180_00, items })]);
    await app.signIn(shop);
    await new BooksPage(app).openTodayEntry('Red rice');

    await app.pressButton('Edit');
    await app.getField('Quantity (kg)').fill('1.5');
    await app.selectDate('Date', toLocalDate(Date.now() - 2 * DAY_MS));
    await app.pressButton('Save changes');

    await expect(app.getSection('History')).toContainText('Amount changed from Nu 180.00 to Nu 135.00');
    await app.pressButton('Back');
    await expect(app.getFigure("Today's revenue")).toContainText('Nu 0.00');
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,135.00');
  });

  test('a sale moves to credit only with a customer', async ({ app, shop }) => {
    await shop.pushRecords('customer', [buildCustomer({ name: 'Dechen Zam' })]);
    await shop.pushRecords('transaction', [buildTransaction({ ...shop.author, amount: 500_00 })]);
    await app.signIn(shop);
    await new BooksPage(app).openTodayEntry('Nu 500.00');
    await app.pressButton('Edit');
    await app.selectOption('Credit');
    await app.pressButton('Save changes');
    await expect(app.getText('Choose whose account this belongs to.')).toBeVisible();

    await app.pressButton('Customer');
    await app.getRow('Dechen Zam').click();
    await app.pressButton('Save changes');

    await expect
      .poll(async () => (await shop.pullAllChanges()).transaction)
      .toMatchObject([{ kind: 'credit_sale', amount: 500_00 }]);
  });

  test('voiding one part of a split payment voids the whole sale', async ({ app, shop }) => {
    const groupId = randomUUID();
    await shop.pushRecords('transaction', [
      buildTransaction({ ...shop.author, groupId, id: groupId, amount: 300_00 }),
      buildTransaction({ ...shop.author, groupId, method: 'bank', amount: 450_00 }),
    ]);
    const books = new BooksPage(app);
    await app.signIn(shop);
    await books.openTodayEntry('Nu 450.00');

    await books.voidOpenEntry('Goods came back');

    await expect(app.getSection('History')).toContainText('Reason: Goods came back');
    await app.pressButton('Back');
    await expect(app.getFigure("Today's revenue")).toContainText('Nu 0.00');
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,000.00');
  });

  test('staff can only report a mistake, and cannot open an old entry', async ({ app, shop }) => {
    const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
    const oldSale = buildTransaction({ ...shop.author, amount: 777_00, occurredAt: Date.now() - DAY_MS });
    await shop.pushRecords('transaction', [oldSale, buildTransaction({ ...shop.author, amount: 500_00 })]);
    await app.signIn(shop);
    await app.restartAt(`/transactions/${oldSale.id}`, staff);
    await expect(app.getText('Only the owner can open this')).toBeVisible();
    await app.pressButton('Go to Home');

    await new BooksPage(app).openTodayEntry('Nu 500.00');
    await app.pressButton('Report a mistake');
    await app.selectOption('Wrong amount');
    await app.pressButton('Send to owner');

    await expect(app.getText('You reported this to the owner: Wrong amount')).toBeVisible();
    await expect(app.getButton(/^(Edit|Void)$/)).toHaveCount(0);
    await expect
      .poll(async () => (await shop.pullAllChanges()).reviewItem)
      .toMatchObject([{ kind: 'mistake_report', createdBy: staff.id }]);
  });
});
