import { addToDate, toLocalDate } from '@/domain/dates';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Add expense');
});

test('a zero amount is refused with a message', async ({ app, page }) => {
  await app.pressButton('Save expense');

  await expect(page.getByRole('alert')).toHaveText('Enter an amount above zero.');
});

test('an oversized amount is refused with a message', async ({ app, page }) => {
  await app.pressKeys('100000000');
  await app.pressButton('Save expense');

  await expect(page.getByRole('alert')).toHaveText('The most you can enter is Nu 99,999,999.99.');
});

test('a double tap saves one expense', async ({ app }) => {
  await app.pressKeys('200');
  await app.getButton('Save expense').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(app.getFigure('Cash on hand')).toContainText('Nu 800.00');
});

test('a backdated expense lowers cash on hand and is not among the expenses of today', async ({ app }) => {
  await app.pressKeys('200');
  await app.pressButton('More details');
  await app.selectDate('Date', addToDate(toLocalDate(Date.now()), -2));
  await app.pressButton('Save expense', app.getDialog('More details'));

  await expect(app.getFigure('Cash on hand')).toContainText('Nu 800.00');
  await expect(app.getFigure("Today's expenses")).toContainText('Nu 0.00');
});

test('a typed amount is discarded only after a confirmation', async ({ app }) => {
  await app.pressKeys('200');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getFigure('Amount')).toContainText('Nu 200.00');

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,000.00');
});
