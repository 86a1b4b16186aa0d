import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import type { Device } from '@/domain/records';
import { buildReceipt, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, OWNER, STAFF } from '@dev/testing/test-shop';

import { getCashOnHand } from './balances';
import { voidCashMovement } from './cash';
import { closeDay, getDaySummary } from './day-close';

const count = { countedAmount: 950_00, note: null };

let device: TestDevice;

function buildDevice(id: string, overrides: Partial<Device>): Device {
  return {
    id,
    label: id,
    kind: 'phone',
    revoked: false,
    lastSeenAt: 0,
    billSeries: 'B',
    updatedAt: 0,
    ...overrides,
  };
}

beforeEach(async () => {
  device = await createTestDevice();
});

test.each([
  [950_00, -50_00],
  [1_000_00, 0],
  [1_000_01, 1],
  [0, -1_000_00],
])('a count of %i records the difference %i and becomes the cash on hand', (countedAmount, difference) => {
  expect(device.owner.write(closeDay, { ...count, countedAmount }).amount).toBe(difference);
  expect(getCashOnHand(device.database)).toBe(countedAmount);
});

test('a second count corrects the first', () => {
  device.owner.write(closeDay, count);
  device.clock.advance(MINUTE_MS);

  device.owner.write(closeDay, { ...count, countedAmount: 990_00 });

  expect(device.owner.read(getDaySummary)).toMatchObject({
    expectedCash: 990_00,
    lastCount: { amount: 40_00 },
  });
});

test('a count after a voided one gets another id, because a void is final', () => {
  const { id } = device.owner.write(closeDay, count);
  device.owner.write(voidCashMovement, { id, reason: 'Wrong amount' });

  expect(device.owner.write(closeDay, count).id).not.toBe(id);
});

test('the same count on two offline devices applies once', async () => {
  const otherDevice = await createTestDevice();
  device.owner.write(closeDay, count);

  device.seed('cashMovement', [otherDevice.owner.write(closeDay, count)]);

  expect(getCashOnHand(device.database)).toBe(950_00);
});

test('totals by member separate the till and leave out voided and earlier entries', () => {
  device.seed('transaction', [
    buildTransaction({ occurredAt: NOW, amount: 500_00, createdBy: STAFF.id }),
    buildTransaction({ occurredAt: NOW, amount: 80_00, createdBy: STAFF.id, kind: 'expense' }),
    buildTransaction({ occurredAt: NOW, amount: 300_00, method: 'bank' }),
    buildTransaction({ occurredAt: NOW, amount: 100_00, source: 'till' }),
    buildTransaction({ occurredAt: NOW, voided: true }),
    buildTransaction({ occurredAt: NOW - DAY_MS }),
  ]);

  expect(device.owner.read(getDaySummary).authorTotals).toEqual([
    { memberId: STAFF.id, revenue: 500_00, cashEffect: 420_00 },
    { memberId: OWNER.id, revenue: 300_00, cashEffect: 0 },
    { memberId: null, revenue: 100_00, cashEffect: 100_00 },
  ]);
});

test('incoming bank money is listed unless its receipt is verified', () => {
  const fields = { occurredAt: NOW, method: 'bank' } as const;
  device.seed('transaction', [
    buildTransaction({ ...fields, id: 'verified' }),
    buildTransaction({ ...fields, id: 'repayment', kind: 'repayment' }),
    buildTransaction({ ...fields, id: 'mismatch' }),
    buildTransaction({ ...fields, id: 'expense', kind: 'expense' }),
  ]);
  device.seed(
    'receipt',
    (['verified', 'mismatch'] as const).map((status) =>
      buildReceipt({ status, matchedTransactionId: status }),
    ),
  );

  expect(device.owner.read(getDaySummary).unverifiedBankEntries).toMatchObject([
    { id: 'repayment' },
    { id: 'mismatch' },
  ]);
});

test('a device is unsynced after 10 minutes, unless it is revoked', () => {
  device.seed('device', [
    buildDevice('recent', { lastSeenAt: NOW - 9 * MINUTE_MS }),
    buildDevice('stale', { lastSeenAt: NOW - 11 * MINUTE_MS }),
    buildDevice('revoked', { revoked: true }),
  ]);

  expect(device.owner.read(getDaySummary).unsyncedDevices).toMatchObject([{ id: 'stale' }]);
});

test('staff cannot close the day', () => {
  expect(() => device.staff.write(closeDay, count)).toThrow(PermissionError);
});
