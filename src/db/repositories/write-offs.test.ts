import { OverpaymentError } from '@/domain/entry-correction';
import { PermissionError } from '@/domain/permissions';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { listRecords } from '../record-store';
import { editEntry } from './entry-corrections';
import { getTodayFigures } from './totals';
import { writeOffBalance } from './write-offs';

const writeOff = { customerId: 'customer', amount: 900_00, reason: 'Moved away' };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  seedLedger(device, { id: writeOff.customerId, openingBalance: 900_00 });
});

test('a write-off clears the balance as an expense that moves no cash', () => {
  device.owner.write(writeOffBalance, writeOff);

  expect(device.owner.read(getTodayFigures)).toEqual({
    revenue: 0,
    expenses: 900_00,
    cashOnHand: 1_000_00,
    creditOutstanding: 0,
  });
});

test('the audit entry of a write-off has its reason', () => {
  device.owner.write(writeOffBalance, writeOff);

  expect(listRecords(device.database, 'auditEntry')).toMatchObject([
    { action: 'customer.written_off', details: { amount: 900_00, reason: 'Moved away' } },
  ]);
});

test('staff cannot write off a balance', () => {
  expect(() => device.staff.write(writeOffBalance, writeOff)).toThrow(PermissionError);
});

test('a blank reason is rejected', () => {
  expect(() => device.owner.write(writeOffBalance, { ...writeOff, reason: ' ' })).toThrow(
    'reason must not be blank',
  );
});

test('an amount above the balance is rejected', () => {
  expect(() => device.owner.write(writeOffBalance, { ...writeOff, amount: 900_01 })).toThrow(RangeError);
});

test('an edit cannot raise a write-off above the balance', () => {
  const { id } = device.owner.write(writeOffBalance, writeOff);

  expect(() => device.owner.write(editEntry, { id, amountsByPartId: { [id]: 900_01 } })).toThrow(
    OverpaymentError,
  );
});
