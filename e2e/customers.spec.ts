import { LedgerPage, pushLedger } from './pages/ledger-page';
import { expect, test } from './support/fixtures';

test.describe('customers', { tag: '@ledger' }, () => {
  test('Save and add another copies in opening balances, and asks about a duplicate', async ({
    app,
    page,
    shop,
  }) => {
    await app.signIn(shop);
    await app.openTab('Customers');
    await app.pressButton('Add customer');

    await app.pressButton('Pick from contacts');
    await app.pressButton('Jigme Namgyel');
    await expect(app.getField('Phone')).toHaveValue('77 11 22 33');
    await app.getField('Opening balance').fill('1850');
    await app.getButton('Save and add another').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(app.getText('Saved Jigme Namgyel')).toBeVisible();
    await app.getField('Name').fill('Ap Jigme');
    await app.getField('Phone').fill('99123456');
    await app.pressButton('Save customer');
    await expect(page.getByRole('alert')).toContainText('Enter a Bhutan number');
    await app.getField('Phone').fill('+975-77112233');
    await app.pressButton('Save customer');
    await expect(app.getDialog('Already in your book?')).toContainText('Jigme Namgyel');
    await app.pressButton('Add anyway');
    await expect(app.getText('No entries yet')).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getRow('77 11 22 33')).toHaveCount(2);
    await expect(app.getFigure('Total outstanding')).toContainText('Nu 1,850.00');
  });

  test('the list is searched, filtered and sorted', async ({ app, shop }) => {
    await pushLedger(shop, { name: 'Sonam Dorji', note: 'Taxi driver' }, [{ amount: 900_00 }]);
    await pushLedger(shop, { name: 'Sonam Choden' }, [{ amount: 300_00, ageInDays: 45 }]);
    await app.signIn(shop);
    await app.openTab('Customers');
    const rows = app.getRow('Sonam');
    await expect(rows).toHaveText([/Dorji/, /Choden/]);

    await app.pressButton('Sort by');
    await app.pressButton('Oldest debt');
    await expect(rows).toHaveText([/Choden/, /Dorji/]);
    await app.selectOption('Overdue');
    await expect(rows).toHaveText([/Choden/]);
    await new LedgerPage(app).searchField.pressSequentially('TAXI');
    await expect(app.getText('Nothing found')).toBeVisible();
    await app.selectOption('All');
    await expect(rows).toHaveText([/Dorji/]);
  });

  test('an edited and archived customer stays listed while money is owed', async ({ app, shop }) => {
    const ledger = new LedgerPage(app);
    const customer = await pushLedger(shop, { openingBalance: 900_00 });
    await app.signIn(shop);
    await ledger.openLedger('Karma Wangmo');

    await ledger.selectMenuAction('Edit details');
    await app.getField('Credit limit').fill('1000');
    await shop.pushRecords('customer', [{ ...customer, note: 'Teacher', updatedAt: Date.now() }]);
    await expect(app.getField('Note')).toHaveValue('Teacher');
    await app.pressButton('Save customer');
    await expect(app.getText('Nu 100.00 left')).toBeVisible();
    await ledger.selectMenuAction('Archive');
    await app.pressButton('Archive', app.getDialog('Archive with a balance?'));
    await app.pressButton('Back');

    await expect(app.getRow('Karma Wangmo')).toContainText('Archived · TeacherNu 900.00');
  });
});
