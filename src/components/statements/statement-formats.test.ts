import { getCustomerStatement } from '@/db/repositories/customer-statements';
import type { Statement } from '@/domain/statement';
import { buildLineItem } from '@dev/factories';
import { createTestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';
import { DEVICE_LINK } from '@dev/testing/test-shop';

import { describeLine } from './statement-labels';
import { renderStatementPage } from './statement-page';
import { formatStatementSms, formatStatementText } from './statement-text';

const shop = {
  business: { ...DEVICE_LINK.business, name: 'Dema <b>& Co' },
  settings: {
    ...DEVICE_LINK.settings,
    phone: '+97517604182',
    paymentInstructions: 'Account <b>4821',
    paymentQrImage: 'data:image/png;base64,AAAA',
  },
  members: [],
};

let statement: Statement;

beforeAll(async () => {
  const device = await createTestDevice();
  const { id } = seedLedger(device, { name: 'Tashi <b>& Sons', openingBalance: 600_00 }, [
    { amount: 300_00, date: '2027-01-05', items: [buildLineItem({ name: 'Rice <b>' })] },
    { amount: 400_00, kind: 'repayment' },
  ]);
  statement = device.owner.read(getCustomerStatement, id, 'recent');
});

test('the text has the entries, the balance, how to pay and the shop', () => {
  expect(formatStatementText(shop, statement)).toBe(`Statement for Tashi <b>& Sons
9 Jan 2027

Brought forward: Nu 600.00
5 Jan  +Nu 300.00  Rice <b>
9 Jan  −Nu 400.00  Cash payment

Balance due: Nu 500.00
Nu 200.00 overdue

How to pay: Account <b>4821

Dema <b>& Co, 17 60 41 82`);
});

test.each([
  { entry: { billNumber: 'A-7', items: [buildLineItem()] }, expectedLabel: 'Bill A-7' },
  { entry: { billNumber: 'A-7', groupId: 'sale' }, expectedLabel: 'Bill A-7 (part on credit)' },
  {
    entry: { items: ['Rice', 'Salt', 'Tea'].map((name) => buildLineItem({ name })) },
    expectedLabel: 'Rice, Salt + 1 more',
  },
  { entry: { kind: 'write_off' as const }, expectedLabel: 'Written off' },
  { entry: {}, expectedLabel: 'Purchase on credit' },
])('a line is labelled "$expectedLabel"', async ({ entry, expectedLabel }) => {
  const device = await createTestDevice();
  const { lines } = device.owner.read(getCustomerStatement, seedLedger(device, {}, [entry]).id, 'recent');

  expect(lines.map(describeLine)).toEqual([expectedLabel]);
});

test('the SMS omits the entries', () => {
  expect(formatStatementSms(shop, statement)).toContain('9 Jan 2027\n\nBalance due: Nu 500.00');
});

test('a negative closing balance is worded as an advance', () => {
  expect(formatStatementText(shop, { ...statement, closingBalance: -50_00 })).toContain(
    'Your advance: Nu 50.00',
  );
});

test('the page escapes the text that users entered', () => {
  const pageHtml = renderStatementPage(shop, statement);

  expect(pageHtml).toContain('Tashi &lt;b&gt;&amp; Sons');
  expect(pageHtml).not.toContain('<b>');
});

test.each([
  'Nu 600.00',
  'Nu 500.00',
  '17 60 41 82',
  'Account &lt;b&gt;4821',
  'src="data:image/png;base64,AAAA"',
])('the page contains %s', (expectedText) => {
  expect(renderStatementPage(shop, statement)).toContain(expectedText);
});
