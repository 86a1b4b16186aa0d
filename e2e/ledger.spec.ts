import { LedgerPage, pushLedger } from './pages/ledger-page';
import { expect, test } from './support/fixtures';

test.use({
  shopOptions: { settings: { phone: '+97517604182', paymentInstructions: 'Bank of Bhutan 200114821' } },
});

test(
  'Send update after a repayment shares a statement with the new balance',
  { tag: '@acceptance-6' },
  async ({ app, page, shop }) => {
    const ledger = new LedgerPage(app);
    await pushLedger(shop, {}, [{ amount: 900_00, ageInDays: 3 }]);
    await app.signIn(shop);
    await ledger.openLedger('Karma Wangmo');
    await expect(ledger.balance).toContainText('Nu 900.00');

    await app.pressButton('Record repayment');
    await app.pressKeys('400');
    await app.pressButton('Save repayment');
    await expect(ledger.balance).toContainText('Nu 500.00');
    await app.pressButton('Send update');

    await expect(ledger.shareSheet.getByRole('img', { name: /Karma-Wangmo\.png$/ })).toBeVisible();
    await app.pressButton('Close', ledger.shareSheet);
    await expect(app.getFigure('Balance due', page.getByRole('article'))).toContainText('Nu 500.00');
    await app.pressButton('Text');
    await expect(ledger.shareSheet).toContainText('Balance due: Nu 500.00');
    await app.pressButton('Close', ledger.shareSheet);
    await app.pressButton('Back');
    await expect(app.getRow('Cash payment')).toContainText('Bal. 500.00');
  },
);

test.describe('ledger', { tag: '@ledger' }, () => {
  test('an overpayment becomes an advance after a confirmation, and a credit sale uses it, offline', async ({
    app,
    shop,
  }) => {
    const ledger = new LedgerPage(app);
    await pushLedger(shop, { openingBalance: 900_00 });
    await app.signIn(shop);
    await app.setOffline(true);
    await ledger.openLedger('Karma Wangmo');

    await app.pressButton('Record repayment');
    await app.pressKeys('1000');
    await app.pressButton('Save repayment');
    await expect(app.getDialog('More than the balance')).toContainText('The extra Nu 100.00');
    await app.pressButton('Keep as advance');
    await app.pressButton('Done');
    await expect(ledger.balance).toHaveText('Paid in advanceNu 100.00');

    await app.pressButton('Add credit sale');
    await app.pressKeys('250');
    await app.pressButton('Save sale');
    await expect(ledger.balance).toHaveText('Owes youNu 150.00');
  });

  test('the owner writes off a balance with a reason', async ({ app, shop }) => {
    const ledger = new LedgerPage(app);
    await pushLedger(shop, { openingBalance: 900_00 });
    await app.signIn(shop);
    await ledger.openLedger('Karma Wangmo');

    await ledger.selectMenuAction('Write off balance');
    await app.selectOption('Moved away');
    await app.pressButton('Write off Nu 900.00');

    await expect(ledger.balance).toHaveText('All settledNu 0.00');
    await app.getRow('Write-off').click();
    await expect(app.getText('Moved away')).toBeVisible();
  });

  test('staff see no earlier entry in the ledger or the statement', async ({ app, page, shop }) => {
    const ledger = new LedgerPage(app);
    const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
    await pushLedger(shop, { openingBalance: 100_00 }, [{ amount: 777_00, ageInDays: 2 }]);
    await app.signIn(shop);
    await app.switchMember(staff);
    await ledger.openLedger('Karma Wangmo');
    await expect(app.getFigure('Earlier balance')).toContainText('877.00');
    await expect(app.getRow('777.00')).toBeHidden();

    await app.pressButton('Send update');
    await app.pressButton('Close', ledger.shareSheet);

    await expect(app.getFigure('Brought forward')).toContainText('Nu 877.00');
    await expect(page.getByRole('article')).not.toContainText('777.00');
    await expect(app.getButton('Choose dates')).toBeHidden();
  });

  test('a statement goes out as a PDF, by WhatsApp and by SMS, without private notes', async ({
    app,
    shop,
  }) => {
    const ledger = new LedgerPage(app);
    await pushLedger(shop, { name: 'Tashi <b>& Sons', phoneE164: '+97517123456', note: 'Private' }, [
      { amount: 900_00, ageInDays: 3, note: 'Private' },
    ]);
    await app.signIn(shop);
    await ledger.openLedger('Tashi');
    await app.pressButton('Call');
    expect(await ledger.readOpenedLink()).toBe('tel:+97517123456');
    await ledger.selectMenuAction('Statement');
    await app.pressButton('Choose dates');
    await app.pressButton('Yesterday');
    await expect(app.getFigure('Brought forward')).toContainText('Nu 900.00');
    await app.pressButton('Last 10 entries');

    const pageHtml = await ledger.sharePdf();
    await app.pressButton('WhatsApp');
    const whatsAppUrl = await ledger.readOpenedLink();
    await app.pressButton('SMS');
    const smsUrl = await ledger.readOpenedLink();

    expect(pageHtml).toContain('Tashi &lt;b&gt;&amp; Sons');
    expect(whatsAppUrl).toContain('https://wa.me/97517123456?text=');
    expect(smsUrl).toContain('sms:+97517123456?body=');
    for (const content of [pageHtml, whatsAppUrl, smsUrl]) {
      expect(content).toContain('Nu 900.00');
      expect(content).toContain('Bank of Bhutan 200114821');
      expect(content).not.toContain('Private');
    }
  });

  test('reminders step through the overdue customers and show who was sent one', async ({ app, shop }) => {
    await pushLedger(shop, { name: 'Jigme', phoneE164: '+97517123456' }, [{ amount: 300_00, ageInDays: 60 }]);
    await pushLedger(shop, { name: 'Namgay' }, [{ ageInDays: 45 }]);
    await pushLedger(shop, { name: 'Dechen' }, [{ ageInDays: 5 }]);
    await app.signIn(shop);
    await app.openMenuItem('Reminders');

    await app.pressButton('Remind one by one');
    await app.pressButton('WhatsApp');
    expect(await new LedgerPage(app).readOpenedLink()).toContain(
      'Jigme. A gentle reminder that your balance of Nu 300.00',
    );
    await expect(app.getDialog('Send reminder')).toContainText('Namgay');
    await app.pressButton('Skip');

    await expect(app.getDialog('Send reminder')).toBeHidden();
    await expect(app.getRow('days overdue')).toHaveText([/Jigme.*Sent today/, /Namgay.*Not reminded yet/]);
  });

  test.describe('with payment terms', () => {
    test.use({ shopOptions: { type: 'wholesale' } });

    test('a payment settles the oldest bills first and updates the ageing', async ({ app, shop }) => {
      await pushLedger(shop, { name: 'Subba Store' }, [
        { billNumber: 'B-1', amount: 1_000_00, ageInDays: 100 },
        { billNumber: 'B-2', amount: 2_000_00, ageInDays: 10 },
        { billNumber: 'B-3', amount: 4_000_00, ageInDays: 5 },
      ]);
      await app.signIn(shop);
      await expect(app.getFigure('Over 60 days overdue')).toContainText('Nu 1,000.00');

      await app.pressButton('Record repayment');
      await app.getRow('Subba Store', app.getDialog('Choose a buyer')).click();
      await app.pressKeys('1500');
      await app.pressButton('Save repayment');
      await app.pressButton('Done');

      await expect(app.getFigure('Over 60 days overdue')).toContainText('Nu 0.00');
      await expect(app.getFigure('Not due')).toContainText('Nu 5,500.00');
      await new LedgerPage(app).openLedger('Subba Store', 'Buyers');
      await expect(app.getRow('Bill B-')).toHaveText([
        /B-3.*Due .*Unpaid/,
        /B-2.*Part-paid1,500.00 left/,
        /B-1.*Paid/,
      ]);
    });

    test('Pay in full by bank settles the balance and offers Verify receipt', async ({ app, page, shop }) => {
      const ledger = new LedgerPage(app);
      await pushLedger(shop, { openingBalance: 1_250_50 });
      await app.signIn(shop);
      await ledger.openLedger('Karma Wangmo', 'Buyers');

      await app.pressButton('Record repayment');
      await app.pressButton('Pay in full');
      await app.selectOption('Bank');
      await app.pressButton('Save repayment');

      await expect(ledger.balance).toHaveText('All settledNu 0.00');
      await app.pressButton('Verify receipt');
      await expect(page).toHaveURL(/receipts\/scan\?transactionId=/);
    });
  });

  test.describe('with advances', () => {
    test.use({ shopOptions: { type: 'service' } });

    test('an advance is taken from a client who is added in the picker', async ({ app, shop }) => {
      await app.signIn(shop);

      await app.pressButton('Take advance');
      await new LedgerPage(app).searchField.fill('Rinchen Pelmo');
      await app.getRow('Add client', app.getDialog('Choose a client')).click();
      await app.pressButton('Save client');
      await app.pressKeys('2000');
      await app.pressButton('Save advance');
      await app.pressButton('Done');

      await expect(app.getFigure('From 1 client')).toContainText('Nu 2,000.00');
      await expect(app.getFigure("Today's revenue")).toContainText('Nu 0.00');
      await app.pressButton('See all', app.getSection('Advances held'));
      await expect(app.page.getByRole('radio', { name: 'Advance' })).toBeChecked();
    });
  });
});
