import { addToDate, toLocalDate, toTimestamp } from '@/domain/dates';
import type { Transaction } from '@/domain/records';
import { buildCustomer, buildTransaction } from '@dev/factories';
import type { ShopClient } from '@dev/seed/shop-client';

import { BankCheckPage, STATEMENT_HEADER } from './pages/bank-check-page';
import { expect, test } from './support/fixtures';

const date = addToDate(toLocalDate(Date.now()), -10);

function buildBankSale(shop: ShopClient, overrides: Partial<Transaction> = {}): Transaction {
  const occurredAt = toTimestamp(date, '10:00');
  return buildTransaction({ ...shop.author, method: 'bank', amount: 750_00, occurredAt, ...overrides });
}

test.describe('bank check', { tag: '@reconciliation' }, () => {
  test('credits are confirmed or recorded, and a second import changes nothing', async ({ app, shop }) => {
    await shop.pushRecords('customer', [buildCustomer({ openingBalance: 900_00 })]);
    await shop.pushRecords('transaction', [buildBankSale(shop)]);
    const lines = [
      STATEMENT_HEADER,
      `${date},From Sonam,,750`,
      `${date},From Dorji,,120`,
      `${date},From Karma,,400`,
    ];
    const bankCheck = new BankCheckPage(app);
    await app.signIn(shop);
    await app.openMenuItem('Bank check');
    await bankCheck.chooseStatement(lines);
    await expect(bankCheck.getListOption('Confirmed by bank', 1)).toBeVisible();

    await app.getButton('Record').first().click();
    await expect(bankCheck.getListOption('Confirmed by bank', 2)).toBeVisible();
    await app.pressButton('Back');
    await bankCheck.chooseStatement(lines);
    await app.getRow('From Karma').click();
    await app.pressButton('Record as a repayment');
    await app.getRow('Karma Wangmo').click();

    await expect(app.getText('Nothing to record')).toBeVisible();
    await expect
      .poll(async () => (await shop.pullAllChanges()).transaction.map(({ kind, amount }) => [kind, amount]))
      .toEqual([
        ['sale', 750_00],
        ['sale', 120_00],
        ['repayment', 400_00],
      ]);
  });

  test('the owner matches one of two equal payments and ticks the other by hand', async ({
    app,
    page,
    shop,
  }) => {
    const laterSale = buildBankSale(shop, { occurredAt: toTimestamp(date, '11:30') });
    await shop.pushRecords('transaction', [buildBankSale(shop), laterSale]);
    const bankCheck = new BankCheckPage(app);
    await app.signIn(shop);
    await app.openMenuItem('Bank check');
    await bankCheck.chooseStatement([STATEMENT_HEADER, `${date},Transfer,,750`]);

    await bankCheck.getListOption('In the bank, not in your books', 1).click();
    await app.pressButton('Match');
    await app.getRow('10:00 am').click();
    await bankCheck.getListOption('Not in the bank', 1).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.getRow('11:30 am').click();
    await page.getByRole('switch', { name: 'Seen in my bank' }).click();
    await expect(app.getText('Karma Dorji saw it in the bank')).toBeVisible();
    await app.pressButton('Back');

    await expect(bankCheck.getListOption('Confirmed by bank', 2)).toBeVisible();
  });

  test('unclear columns are assigned, and an unreadable row is listed', async ({ app, shop }) => {
    const bankCheck = new BankCheckPage(app);
    await app.signIn(shop);
    await app.openMenuItem('Bank check');
    await bankCheck.chooseStatement(['When,Payer,Received', `${date},Karma,750`, `${date},Sonam,#VALUE!`]);

    await bankCheck.assignColumn('When', 'Date');
    await bankCheck.assignColumn('Received', 'Money in');
    await app.pressButton('Check statement');

    await expect(bankCheck.getListOption('In the bank, not in your books', 1)).toBeVisible();
    await app.pressButton('1 row could not be read');
    await expect(app.getText('Row 3: the amount is unclear')).toBeVisible();
  });

  test('a PDF is refused with what to download instead', async ({ app, page, shop }) => {
    await app.signIn(shop);
    await app.openMenuItem('Bank check');

    await new BankCheckPage(app).chooseStatement(['%PDF-1.7'], 'statement.pdf');

    await expect(page.getByRole('alert')).toContainText('Download or save the statement as XLSX or CSV');
  });
});
