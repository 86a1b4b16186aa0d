import { toTimestamp } from '@/domain/dates';
import { buildReceipt, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';

import { findEntry, listTodayEntries } from './entries';
import { createTransaction } from './transactions';

const yesterdaySale = buildTransaction({ occurredAt: toTimestamp('2027-01-08', '23:59') });
const todaySale = buildTransaction({ occurredAt: toTimestamp('2027-01-09', '00:01') });

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [yesterdaySale, todaySale]);
});

test('today starts at midnight in Thimphu', () => {
  expect(device.owner.read(listTodayEntries, 10).map((entry) => entry.id)).toEqual([todaySale.id]);
});

test('staff cannot read an entry from yesterday by its id', () => {
  expect(device.staff.read(findEntry, yesterdaySale.id)).toBeNull();
});

test('an entry carries its linked receipt', () => {
  const receipt = buildReceipt({ status: 'verified', matchedTransactionId: todaySale.id });
  device.seed('receipt', [receipt]);

  expect(device.staff.read(findEntry, todaySale.id)).toMatchObject({
    receiptId: receipt.id,
    receiptStatus: 'verified',
  });
});

test('only an entry in the outbox has the sync state pending', () => {
  device.staff.write(createTransaction, { kind: 'sale', method: 'cash', amount: 1_00 });

  expect(device.staff.read(listTodayEntries, 10).map((entry) => entry.syncState)).toEqual([
    'pending',
    'synced',
  ]);
});
