import { DAY_MS } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCashMovement, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, TODAY } from '@dev/testing/test-shop';

import {
  createCashTransfer,
  getCashBreakdown,
  listCashMovements,
  type NewCashTransfer,
  voidCashMovement,
} from './cash';
import { getTodayFigures } from './totals';

const transfer: NewCashTransfer = { kind: 'cash_out', amount: 250_50, note: null, date: null };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('getCashBreakdown', () => {
  beforeEach(() => {
    device.seed('carryForward', [
      { id: 'cash', subject: 'cash', subjectId: null, amount: 40_01, cutoffAt: 0 },
      { id: 'customer', subject: 'customer', subjectId: 'customer', amount: 999_00, cutoffAt: 0 },
    ]);
    device.seed('transaction', [
      buildTransaction({ amount: 500_25, occurredAt: NOW - DAY_MS }),
      buildTransaction({ amount: 700_00, method: 'bank', occurredAt: NOW }),
      buildTransaction({ amount: 60_00, kind: 'repayment', occurredAt: NOW }),
      buildTransaction({ amount: 200_10, kind: 'expense', occurredAt: NOW }),
      buildTransaction({ amount: 30_00, kind: 'supplier_payment', occurredAt: NOW }),
    ]);
    device.seed('cashMovement', [
      buildCashMovement({ kind: 'bank_deposit', amount: -300_00, occurredAt: NOW - DAY_MS }),
      buildCashMovement({ kind: 'count_difference', amount: -5, occurredAt: NOW }),
      buildCashMovement({ voided: true, occurredAt: NOW }),
    ]);
  });

  test('adds up from the opening cash, including carry-forwards', () => {
    expect(device.owner.read(getCashBreakdown, null)).toEqual({
      startDate: null,
      startingCash: 1_000_00,
      lines: [
        { name: 'carryForward', amount: 40_01 },
        { name: 'sale', amount: 500_25 },
        { name: 'repayment', amount: 60_00 },
        { name: 'expense', amount: -200_10 },
        { name: 'supplier_payment', amount: -30_00 },
        { name: 'bank_deposit', amount: -300_00 },
        { name: 'count_difference', amount: -5 },
      ],
      cashOnHand: 1_070_11,
    });
  });

  test('starts today with the cash that yesterday ended with', () => {
    expect(device.owner.read(getCashBreakdown, TODAY).startingCash).toBe(1_240_26);
  });
});

test.each([
  ['cash_in', 1_250_50],
  ['cash_out', 749_50],
  ['bank_deposit', 749_50],
] as const)('a %s changes cash on hand to %i, and not profit', (kind, cashOnHand) => {
  device.owner.write(createCashTransfer, { ...transfer, kind });

  expect(device.owner.read(getTodayFigures)).toMatchObject({ cashOnHand, revenue: 0, expenses: 0 });
});

test('a voided movement stays listed and no longer counts', () => {
  const { id } = device.owner.write(createCashTransfer, transfer);

  device.owner.write(voidCashMovement, { id, reason: 'Entered twice' });

  expect(device.owner.read(listCashMovements, null).items).toMatchObject([{ voidReason: 'Entered twice' }]);
  expect(device.owner.read(getTodayFigures).cashOnHand).toBe(1_000_00);
});

test('staff can neither read nor move cash', () => {
  expect(() => device.staff.read(getCashBreakdown, TODAY)).toThrow(PermissionError);
  expect(() => device.staff.read(listCashMovements, null)).toThrow(PermissionError);
  expect(() => device.staff.write(createCashTransfer, transfer)).toThrow(PermissionError);
});
