import { addToDate, toLocalDate, toTimestamp } from '@/domain/dates';
import { buildCustomer } from '@dev/factories';

import { BankCheckPage, STATEMENT_HEADER } from './pages/bank-check-page';
import { PAYEE_SHOP_OPTIONS, pushBankSale, ReceiptsPage } from './pages/receipts-page';
import { expect, test } from './support/fixtures';

const date = addToDate(toLocalDate(Date.now()), -10);
const occurredAt = toTimestamp(date, '10:00');

test.use({ shopOptions: PAYEE_SHOP_OPTIONS });

test.describe('bank check', { tag: '@reconciliation' }, () => {
  test('a forged receipt is verified, and then appears under Not in the bank', async ({ app, shop }) => {
    await pushBankSale(shop);
    const receipts = new ReceiptsPage(app);
    const bankCheck = new BankCheckPage(app);
    await app.signIn(shop);
    await receipts.scanSample('matching-payment.png');
    await receipts.expectStatus('Verified');

    await app.restartAt('/reconciliation', shop.owner);
    await bankCheck.chooseStatement([
      STATEMENT_HEADER,
      `${date},ATM,200,`,
      `${toLocalDate(Date.now())},From Sonam,,120`,
    ]);

    await expect(bankCheck.getListOption('Not in the bank', 1)).toBeChecked();
    await expect(app.getRow('Karma Wangmo')).toContainText('Accepted by Karma Dorji');
    await expect(app.getRow('Karma Wangmo')).toContainText('Nu 750.00');
  });

  test('credits are confirmed or recorded, and a second import changes nothing', async ({ app, shop }) => {
    await shop.pushRecords('customer', [buildCustomer({ openingBalance: 900_00 })]);
    await pushBankSale(shop, { occurredAt });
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
    await app.pressButton('Record as repayment');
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
    await pushBankSale(shop, { occurredAt: toTimestamp(date, '11:30') });
    await pushBankSale(shop, { occurredAt });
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
