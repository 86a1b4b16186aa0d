import { PAYEE_SHOP_OPTIONS, pushBankSale, ReceiptsPage } from './pages/receipts-page';
import { expect, test } from './support/fixtures';
import { pushHeldRecords, pushTillCreditSale } from './support/review-records';

test.use({ shopOptions: PAYEE_SHOP_OPTIONS });

test.describe('Needs review', { tag: '@receipts' }, () => {
  test('the owner undoes a staff change to a clearly read amount', async ({ app, shop }) => {
    const receipts = new ReceiptsPage(app);
    const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
    await pushBankSale(shop);
    await app.signIn(shop);
    await app.switchMember(staff);
    await receipts.scanSample('wrong-amount.png');
    await receipts.expectStatus('No sale recorded yet');
    await receipts.getFieldRow('Amount').click();
    await app.getField('Amount').fill('750');
    await app.pressButton('Save');
    await expect(receipts.getFieldRow('Amount')).toContainText('Read as Nu 570.00 · changed by Pema Lhamo');
    await app.pressButton('Done');

    await app.switchMember(shop.owner);
    await app.openMenuItem('Needs review');
    await expect(app.getSection('Receipt changed by staff')).toContainText('from Nu 570.00 to Nu 750.00');
    await app.pressButton('Undo change');

    await app.pressButton('Done');
    await app.openTab('Receipts');
    await expect(app.getRow('Sonam Dorji')).toContainText(/Nu 570\.00.*No entry yet/);
  });

  test('the owner accepts one record from a revoked device and discards another', async ({ app, shop }) => {
    await pushHeldRecords(shop);
    await app.signIn(shop);
    await app.openMenuItem('Needs review');
    const cards = app.getSection('From a removed device');

    await app.pressButton('Accept', cards.filter({ hasText: 'Nu 500.00' }));
    await app.pressButton('Discard', cards.filter({ hasText: 'Nu 200.00' }));
    await app.pressButton('Discard', app.getDialog('Discard this?'));

    await app.pressButton('Done');
    await app.openTab('Home');
    await expect(app.getFigure('Cash on hand')).toContainText('Nu 1,500.00');
    await expect
      .poll(async () => (await shop.pullAllChanges()).transaction)
      .toMatchObject([{ amount: 500_00 }]);
  });

  test('the owner assigns the customer of a till sale on credit', async ({ app, shop }) => {
    await pushTillCreditSale(shop);
    await app.signIn(shop);
    await app.openMenuItem('Needs review');

    await app.pressButton('Choose customer');
    await app.getRow('Karma Wangmo').click();

    await app.pressButton('Done');
    await app.openTab('Home');
    await expect(app.getFigure('Credit outstanding')).toContainText('Nu 500.00');
  });
});
