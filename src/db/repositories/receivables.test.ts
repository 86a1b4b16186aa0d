import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';
import { NOW } from '@dev/testing/test-shop';

import { editCustomer } from './customers';
import { getAdvanceTotal, getAgeing, getOutstandingTotal, getOverdueAmount } from './receivables';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('the ageing buckets end at 0, 30 and 60 days after the due date', () => {
  seedLedger(device, {}, [
    { amount: 1, dueDate: '2027-01-09' },
    { amount: 20, dueDate: '2027-01-08' },
    { amount: 300, dueDate: '2026-12-10' },
    { amount: 4000, dueDate: '2026-12-09' },
    { amount: 50_000, dueDate: '2026-11-10' },
    { amount: 600_000, dueDate: '2026-11-09' },
  ]);

  expect(device.owner.read(getAgeing)).toEqual({
    notDue: 1,
    upTo30Days: 320,
    upTo60Days: 54_000,
    over60Days: 600_000,
  });
});

test('a carried-forward debt stays overdue when the customer was created after its cutoff', () => {
  const { id } = seedLedger(device, { createdAt: NOW });
  const cutoffAt = toTimestamp('2025-01-09');
  device.seed('carryForward', [{ id: 'carried', subject: 'customer', subjectId: id, amount: 250, cutoffAt }]);

  expect(device.owner.read(getAgeing)).toMatchObject({ notDue: 0, over60Days: 250 });
});

test('staff cannot read the ageing', () => {
  expect(() => device.staff.read(getAgeing)).toThrow(PermissionError);
});

test('shorter terms make overdue only the credit sales without a due date of their own', () => {
  const { id } = seedLedger(device, {}, [
    { amount: 100, date: '2027-01-01' },
    { amount: 200, date: '2027-01-01', dueDate: '2027-01-31' },
  ]);

  device.owner.write(editCustomer, id, { paymentTermDays: 7 });

  expect(device.owner.read(getOverdueAmount, id)).toBe(100);
});

test('advances and debts are totalled separately, archived customers included', () => {
  seedLedger(device, { openingBalance: 900 });
  seedLedger(device, { openingBalance: 100, archived: true });
  seedLedger(device, { openingBalance: -300 });

  expect(device.staff.read(getOutstandingTotal)).toEqual({ amount: 1000, customerCount: 2 });
  expect(device.staff.read(getAdvanceTotal)).toEqual({ amount: 300, customerCount: 1 });
});
