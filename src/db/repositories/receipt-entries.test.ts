import { DAY_MS, HOUR_MS, toTimestamp } from '@/domain/dates';
import { buildBankSale, scanReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, TODAY } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { findReceiptDetails } from './receipt-details';
import {
  countEntriesWithoutReceipt,
  createEntryFromReceipt,
  listEntriesWithoutReceipt,
  listLinkableEntries,
} from './receipt-entries';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('a sale created from a receipt has its amount, time and reference, and verifies it', () => {
  const { id } = scanReceipt(device.staff, { time: '13:55' });

  const receipt = device.staff.write(createEntryFromReceipt, id, { kind: 'sale' });

  expect(receipt.status).toBe('verified');
  expect(listRecords(device.database, 'transaction')).toMatchObject([
    {
      method: 'bank',
      amount: 750_00,
      category: 'Groceries',
      reference: '700914482913',
      occurredAt: toTimestamp(TODAY, '13:55'),
    },
  ]);
});

test.each([
  ['owner', '2027-01-02', toTimestamp('2027-01-02', '14:00')],
  ['owner', '2018-12-25', NOW],
  ['staff', '2027-01-08', NOW],
] as const)('the expense that the %s creates from a bill of %s occurs at %p', (role, date, occurredAt) => {
  const { id } = scanReceipt(device[role], { kind: 'paper', date });

  device[role].write(createEntryFromReceipt, id, { kind: 'expense', category: 'Stock' });

  expect(listRecords(device.database, 'transaction')).toMatchObject([{ kind: 'expense', occurredAt }]);
});

test('a receipt creates only one entry', () => {
  const { id } = scanReceipt(device.staff);
  device.staff.write(createEntryFromReceipt, id, { kind: 'sale' });

  expect(() => device.staff.write(createEntryFromReceipt, id, { kind: 'sale' })).toThrow(
    'cannot create an entry',
  );
});

test('a receipt that stays a mismatch with the entry it created does not create another', () => {
  const { id } = scanReceipt(device.staff, { payeeAccountEnding: '9035' });
  device.staff.write(createEntryFromReceipt, id, { kind: 'sale' });

  expect(() => device.staff.write(createEntryFromReceipt, id, { kind: 'sale' })).toThrow(
    'cannot create an entry',
  );
});

test("a receipt that matched another customer's sale can create its own", () => {
  const earlierSale = buildBankSale({ occurredAt: NOW - HOUR_MS });
  device.seed('transaction', [earlierSale]);
  const { id } = scanReceipt(device.staff);

  device.staff.write(createEntryFromReceipt, id, { kind: 'sale' });

  expect(device.staff.read(listEntriesWithoutReceipt, null).items).toMatchObject([{ id: earlierSale.id }]);
});

test('a failed payment creates no entry', () => {
  const { id } = scanReceipt(device.staff, { paymentState: 'failed' });

  expect(() => device.staff.write(createEntryFromReceipt, id, { kind: 'sale' })).toThrow(
    'cannot create an entry',
  );
});

test('only non-voided incoming bank entries without a verified receipt lack one', () => {
  const unverifiedSale = buildBankSale({ amount: 90_00 });
  device.seed('transaction', [
    unverifiedSale,
    buildBankSale(),
    buildBankSale({ voided: true }),
    buildBankSale({ method: 'cash' }),
    buildBankSale({ kind: 'expense' }),
  ]);
  scanReceipt(device.owner);

  expect(device.owner.read(listEntriesWithoutReceipt, null).items).toMatchObject([{ id: unverifiedSale.id }]);
});

test("staff count only today's entries without a receipt", () => {
  device.seed('transaction', [buildBankSale(), buildBankSale({ occurredAt: NOW - DAY_MS })]);

  expect(device.staff.read(countEntriesWithoutReceipt)).toBe(1);
  expect(device.owner.read(countEntriesWithoutReceipt)).toBe(2);
});

test('linkable entries start with those of the same amount', () => {
  device.seed('transaction', [buildBankSale({ amount: 90_00 }), buildBankSale({ occurredAt: NOW - DAY_MS })]);
  const receipt = scanReceipt(device.owner, { payeeAccountEnding: null });

  expect(device.owner.read(listLinkableEntries, receipt).map(({ amount }) => amount)).toEqual([
    750_00, 90_00,
  ]);
});

test('the details offer the other entries that match', () => {
  const [nearestSale, otherSale] = [buildBankSale(), buildBankSale({ occurredAt: NOW - HOUR_MS })];
  device.seed('transaction', [nearestSale, otherSale]);

  const { id } = scanReceipt(device.staff);

  expect(device.staff.read(findReceiptDetails, id)).toMatchObject({
    entry: { id: nearestSale.id },
    alternativeEntries: [{ id: otherSale.id }],
  });
});

test('the details name a sale of another amount from the same minutes', () => {
  device.seed('transaction', [buildBankSale(), buildBankSale({ amount: 90_00, occurredAt: NOW - HOUR_MS })]);

  const { id } = scanReceipt(device.staff, { amount: 570_00 });

  expect(device.staff.read(findReceiptDetails, id)?.nearbyEntry?.amount).toBe(750_00);
});
