import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { createPeriod } from '@/domain/report-period';
import { buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, TODAY } from '@dev/testing/test-shop';

import { getProfitReport } from './profit';

const month = createPeriod(TODAY, 'month');

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [
    buildTransaction({ amount: 70_00, occurredAt: toTimestamp('2026-12-09', '23:59') }),
    buildTransaction({ amount: 900_00, occurredAt: toTimestamp('2026-12-31', '23:59') }),
    buildTransaction({ amount: 500_00, occurredAt: toTimestamp('2027-01-01', '00:01') }),
    ...[
      buildTransaction({ amount: 300_00, kind: 'credit_sale' }),
      buildTransaction({ amount: 40_00, category: 'Other' }),
      buildTransaction({ amount: 200_00, kind: 'expense', category: 'Other' }),
      buildTransaction({ amount: 25_00, kind: 'write_off' }),
      buildTransaction({ amount: 111_00, kind: 'repayment' }),
      buildTransaction({ amount: 222_00, kind: 'supplier_payment' }),
      buildTransaction({ amount: 333_00, voided: true }),
    ].map((transaction) => ({ ...transaction, occurredAt: NOW })),
  ]);
});

test('profit counts credit sales and write-offs, and no repayments, supplier payments or voids', () => {
  expect(device.owner.read(getProfitReport, month).totals).toEqual({
    revenue: 840_00,
    expenses: 225_00,
    profit: 615_00,
  });
});

test('categories are largest first, and write-offs have their own total', () => {
  expect(device.owner.read(getProfitReport, month).categories).toEqual({
    revenue: [
      { kind: 'sale', category: 'Groceries', amount: 800_00 },
      { kind: 'sale', category: 'Other', amount: 40_00 },
    ],
    expenses: [
      { kind: 'expense', category: 'Other', amount: 200_00 },
      { kind: 'write_off', category: '', amount: 25_00 },
    ],
  });
});

test('a running month is compared with the same days of the previous month', () => {
  expect(device.owner.read(getProfitReport, month).comparison.totals.revenue).toBe(70_00);
});

test('a month has a bar for every day, also without entries', () => {
  const { bars } = device.owner.read(getProfitReport, month);

  expect(bars).toHaveLength(31);
  expect(bars.slice(7, 9)).toEqual([
    { date: '2027-01-08', revenue: 0, expenses: 0 },
    { date: '2027-01-09', revenue: 340_00, expenses: 225_00 },
  ]);
});

test('a year has a bar for every month', () => {
  const { bars } = device.owner.read(getProfitReport, createPeriod('2026-06-01', 'year'));

  expect(bars).toHaveLength(12);
  expect(bars[11]).toEqual({ date: '2026-12-01', revenue: 970_00, expenses: 0 });
});

test('staff cannot read a report', () => {
  expect(() => device.staff.read(getProfitReport, month)).toThrow(PermissionError);
});
