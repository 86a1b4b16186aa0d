import { DAY_MS } from '@/domain/dates';
import { buildTransaction } from '@dev/factories';

import { BooksPage } from './pages/books-page';
import { expect, test } from './support/fixtures';

test.describe('profit and cash', { tag: '@books' }, () => {
  test.beforeEach(async ({ app, shop }) => {
    await shop.pushRecords('transaction', [
      buildTransaction({ ...shop.author, amount: 100_00, occurredAt: Date.now() - DAY_MS }),
      buildTransaction({ ...shop.author, amount: 500_00 }),
      buildTransaction({ ...shop.author, amount: 750_00, method: 'bank', category: 'Drinks' }),
      buildTransaction({ ...shop.author, amount: 200_00, kind: 'expense' }),
    ]);
    await app.signIn(shop);
  });

  test('the profit report compares with the previous period and steps back to it', async ({ app }) => {
    await app.pressButton('Full report');
    await expect(app.getText('Nu 950.00 more than yesterday')).toBeVisible();

    await app.pressButton('Previous period');

    await expect(app.getFigure('Profit')).toContainText('Nu 100.00');
  });

  test('a category of the profit breakdown opens its entries', async ({ app }) => {
    const widget = app.getSection('Profit breakdown');
    await expect(app.getFigure('Profit', widget)).toContainText('Nu 1,050.00');

    await app.getRow('Groceries', widget).click();

    await expect(app.getText('Sales Nu 500.00')).toBeVisible();
    await expect(app.getRow('Nu ')).toHaveCount(1);
  });

  test('a tap on a bar shows the amounts of its day', async ({ page }) => {
    const chart = page.getByRole('slider', { name: 'By day' });
    const sixthOfSevenBars = { x: 226, y: 60 };

    await chart.tap({ position: sixthOfSevenBars });

    await expect(chart).toHaveAttribute('aria-valuetext', 'Yesterday, Revenue Nu 100.00, Expenses Nu 0.00');
  });

  test('banked cash leaves cash on hand until the movement is voided', async ({ app }) => {
    const books = new BooksPage(app);
    await books.openCash();
    await app.pressButton('Bank it');
    await app.getField('Amount').fill('900.50');
    await app.pressButton('Save');
    await expect(app.getFigure('Banked')).toContainText('−Nu 900.50');
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 499.50');

    await app.getRow('Banked').click();
    await books.voidOpenEntry('The bank was closed');

    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,400.00');
  });

  test('closing the day records the difference and leaves profit unchanged', async ({ app, shop }) => {
    await app.pressButton('Close the day');
    await expect(app.getFigure('Expected cash')).toContainText('Nu 1,400.00');
    await expect(app.getSection('Bank payments')).toContainText('Nu 750.00');

    await app.getField('Counted cash').fill('1350');
    await expect(app.getText('The drawer is Nu 50.00 short.')).toBeVisible();
    await app.pressButton('Save count');
    await app.pressButton('Done');

    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,350.00');
    await expect(app.getFigure("Today's profit")).toContainText('Nu 1,050.00');
    await expect
      .poll(async () => (await shop.pullAllChanges()).cashMovement)
      .toMatchObject([{ amount: -50_00, countedAmount: 1_350_00 }]);
  });
});
