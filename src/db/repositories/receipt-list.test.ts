import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/dates';
import { buildExtractedReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import {
  countReceiptsByStatus,
  findReceipt,
  listReceipts,
  NO_RECEIPT_FILTER,
  type ReceiptFilter,
} from './receipt-list';

const todayReceipt = buildExtractedReceipt({}, { status: 'verified' });
const yesterdayReceipt = buildExtractedReceipt(
  { amount: 1_280_50, sender: 'Sonam Dorji', reference: '482-915306' },
  { status: 'mismatch', createdAt: NOW - DAY_MS },
);
let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('receipt', [yesterdayReceipt, todayReceipt]);
});

test.each<Partial<ReceiptFilter>>([
  { status: 'mismatch' },
  { range: { startDate: '2027-01-08', endDate: '2027-01-08' } },
  { searchText: 'sonam d' },
  { searchText: '4829153' },
  { searchText: '1,280.50' },
])('the filter %j finds one receipt', (changes) => {
  const filter = { ...NO_RECEIPT_FILTER, ...changes };

  expect(device.owner.read(listReceipts, filter, null).items).toEqual([yesterdayReceipt]);
});

test('a percent sign is searched as text', () => {
  expect(device.owner.read(listReceipts, { ...NO_RECEIPT_FILTER, searchText: '%' }, null).items).toEqual([]);
});

test('receipts are counted in total and by status', () => {
  expect(
    device.owner.read(countReceiptsByStatus, null).filter(({ receiptCount }) => receiptCount > 0),
  ).toEqual([
    { status: null, receiptCount: 2 },
    { status: 'verified', receiptCount: 1 },
    { status: 'mismatch', receiptCount: 1 },
  ]);
});

test("staff see only today's receipts", () => {
  expect(device.staff.read(listReceipts, NO_RECEIPT_FILTER, null).items).toEqual([todayReceipt]);
  expect(device.staff.read(findReceipt, yesterdayReceipt.id)).toBeNull();
});

test('the second page continues where the first ends', () => {
  device.seed(
    'receipt',
    range(39).map(() => buildExtractedReceipt()),
  );

  const { nextCursor } = device.owner.read(listReceipts, NO_RECEIPT_FILTER, null);

  expect(device.owner.read(listReceipts, NO_RECEIPT_FILTER, nextCursor).items).toEqual([yesterdayReceipt]);
});
