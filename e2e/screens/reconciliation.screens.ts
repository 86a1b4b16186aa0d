import { addToDate, toLocalDate, toTimestamp } from '@/domain/dates';
import { buildCustomer, buildTransaction } from '@dev/factories';

import { BankCheckPage, STATEMENT_HEADER } from '../pages/bank-check-page';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

const lastDate = addToDate(toLocalDate(Date.now()), -1);
const firstDate = addToDate(lastDate, -8);
const STATEMENT_LINES = [
  STATEMENT_HEADER,
  `${firstDate},MBOB/700114482913/Karma Wangmo,,750.00`,
  `${firstDate},IMPS/700115550021/Jigme Thinley,,340.00`,
  `${firstDate},QR payment Sonam Dorji,,500.00`,
  `${lastDate},RTGS Druk Green Power Corporation Limited Thimphu head office invoice 42,,99999999.00`,
  `${lastDate},Interest,,#VALUE!`,
];

test('bank check', async ({ app, page, shop }) => {
  const staff = await shop.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  const customers = ['Tshering Yangzom Dorji General Contractor and Suppliers Paro', 'ཀརྨ་རྡོ་རྗེ'].map((name) =>
    buildCustomer({ name }),
  );
  const sales = [
    { amount: 750_00, reference: '700114482913', customerId: customers[1]?.id },
    { amount: 3_400_00, reference: '700115550021' },
    { amount: 99_999_999_00, reference: '700119990000', customerId: customers[0]?.id },
    { amount: 500_00, occurredAt: toTimestamp(firstDate, '09:10') },
    { amount: 500_00, occurredAt: toTimestamp(firstDate, '09:45') },
    { amount: 1_280_00, occurredAt: toTimestamp(lastDate, '17:20') },
  ];
  const defaults = { ...shop.author, createdBy: staff.id, occurredAt: toTimestamp(firstDate, '14:05') };
  await shop.pushRecords('customer', customers);
  await shop.pushRecords(
    'transaction',
    sales.map((sale) => buildTransaction({ ...defaults, method: 'bank', ...sale })),
  );
  const bankCheck = new BankCheckPage(app);
  await app.signIn(shop);
  await app.openMenuItem('Bank check');
  await captureScreen(app, 'bank-start');
  await bankCheck.chooseStatement(['%PDF-1.7']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'bank-refused');

  await bankCheck.chooseStatement(STATEMENT_LINES);
  await expect(bankCheck.getListOption('Not in the bank', 5)).toBeChecked();
  await captureScreen(app, 'bank-missing');
  await bankCheck.getListOption('In the bank, not in your books', 3).click();
  await captureScreen(app, 'bank-unrecorded');
  await app.getRow('QR payment').click();
  await captureScreen(app, 'bank-credit-sheet');
  await app.pressButton('Close');
  await bankCheck.getListOption('Confirmed by bank', 1).click();
  await captureScreen(app, 'bank-confirmed');
  await app.getRow('700114482913').click();
  await captureScreen(app, 'bank-confirmed-entry');
  await app.pressButton('Back');

  await app.pressButton('1 row could not be read');
  await captureScreen(app, 'bank-unreadable');
  await app.pressButton('Back');
  await app.pressButton('Choose the columns');
  await captureScreen(app, 'bank-columns');
  await app.getRow('Deposit').click();
  await captureScreen(app, 'bank-column-roles');
  await app.pressButton('Close');
  await app.pressButton('Back');

  await bankCheck.chooseStatement([STATEMENT_HEADER, `${addToDate(firstDate, -5)},ATM,200,`]);
  await expect(app.getText('Nothing is missing')).toBeVisible();
  await captureScreen(app, 'bank-nothing-missing');
  await app.pressButton('Back');
  await app.setOffline(true);
  await expect(app.getButton('Choose statement')).toBeDisabled();
  await captureScreen(app, 'bank-offline');
});
