import { addToDate, toLocalDate } from '@/domain/dates';
import { buildCatalogItem, buildCustomer } from '@dev/factories';

import { SalePage } from './pages/sale-page';
import { expectFigures } from './support/figures';
import { expect, test } from './support/fixtures';

test(
  'a cash sale and a cash expense update the dashboard',
  { tag: '@acceptance-2' },
  async ({ app, shop }) => {
    await app.signIn(shop);

    await app.pressButton('Add sale');
    await app.pressKeys('500');
    await app.pressButton('Save sale');
    await app.pressButton('Add expense');
    await app.pressKeys('200');
    await app.pressButton('Save expense');

    await expectFigures(app, {
      "Today's revenue": 'Nu 500.00',
      "Today's expenses": 'Nu 200.00',
      "Today's profit": 'Nu 300.00',
      'Cash on hand': 'Nu 1,300.00',
    });
  },
);

test('a credit sale over the limit needs the owner PIN', { tag: '@acceptance-5' }, async ({ app, shop }) => {
  const salePage = new SalePage(app);
  const staffMember = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  await shop.pushRecords('customer', [buildCustomer({ creditLimit: 1_000_00, openingBalance: 900_00 })]);
  await app.signIn(shop);
  await app.switchMember(staffMember);
  await app.pressButton('Add sale');
  await app.selectOption('Credit');
  await salePage.selectCustomer('Karma Wangmo');

  await salePage.submitAmount('200');
  const warning = app.getDialog('Over the credit limit');
  await expect(warning).toContainText(
    'Karma Wangmo has a limit of Nu 1,000.00 and a balance of Nu 900.00. This goes Nu 100.00 over.',
  );
  await app.enterPin(staffMember.pin, warning);
  await expect(warning).toContainText('Wrong PIN');
  expect((await shop.pullAllChanges()).transaction).toEqual([]);
  await app.enterPin(shop.owner.pin, warning);

  await expectFigures(app, { "Today's revenue": 'Nu 200.00', 'Credit outstanding': 'Nu 1,100.00' });
  await expect
    .poll(() => shop.pullAllChanges())
    .toMatchObject({
      transaction: [{ createdBy: staffMember.id, limitApprovedBy: shop.owner.id }],
      auditEntry: [{ action: 'transaction.limit_overridden' }],
    });
});

test('a zero or oversized amount is refused with a message', async ({ app, page, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Add sale');

  await app.pressButton('Save sale');
  await expect(page.getByRole('alert')).toHaveText('Enter an amount above zero.');
  await new SalePage(app).submitAmount('99999×9999');
  await expect(page.getByRole('alert')).toHaveText('The most you can enter is Nu 99,999,999.99.');
});

test('a backdated sale is saved once with its details after a double tap', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.pressButton('Add sale');
  await app.pressKeys('80');
  await app.selectOption('Drinks');
  await app.pressButton('More details');
  await app.getField('Note').fill('From the paper book');
  await app.getField('Reference').fill('Page 12');
  await app.selectDate('Date', addToDate(toLocalDate(Date.now()), -2));
  await new SalePage(app).closeSheet();

  await app.getButton('Save sale').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectFigures(app, { 'Cash on hand': 'Nu 1,080.00', "Today's revenue": 'Nu 0.00' });
  await expect
    .poll(async () => (await shop.pullAllChanges()).transaction)
    .toMatchObject([{ category: 'Drinks', note: 'From the paper book', reference: 'Page 12' }]);
});

test('a typed price list item is discarded only after a confirmation', async ({ app, shop }) => {
  await app.signIn(shop);
  await app.openMenuItem('Price list');
  await app.pressButton('Add item');
  await app.getField('Name').fill('Doma');

  await app.pressButton('Close', app.getDialog('Add item'));
  await app.pressButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Doma');
});

test('changes to the price list appear among the quick items', async ({ app, shop }) => {
  const salePage = new SalePage(app);
  await shop.pushRecords('catalogItem', [
    buildCatalogItem({ name: 'Milk' }),
    buildCatalogItem({ name: 'Zaw' }),
  ]);
  await app.signIn(shop);
  await app.openMenuItem('Price list');

  await app.pressButton('Add item');
  await app.getField('Name').fill('Doma');
  await app.getField('Price').fill('30');
  await salePage.closeSheet('Save');
  await app.getRow('Milk').click();
  await app.getField('Price').fill('85.50');
  await salePage.closeSheet('Save');
  await app.getRow('Zaw').click();
  await salePage.closeSheet('Remove from price list');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton('Add sale');
  await salePage.addItem('Doma');
  await salePage.addItem('Milk');
  await app.pressKeys('×');
  await app.pressButton('One more Milk');
  await salePage.closeSheet();

  await expectFigures(app, { Amount: 'Nu 201.00' });
  await expect(app.getRow('Zaw')).toBeHidden();
});
