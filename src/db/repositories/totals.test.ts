import { toTimestamp } from '@/domain/dates';
import { buildCustomer, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import { getTodayFigures, sumByKindAndMethod } from './totals';
import { editTransaction, voidTransaction } from './transactions';

const customer = buildCustomer({ openingBalance: 300_00 });

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
});

test.each([
  ['sale', 'cash', [100_00, 0, 1_100_00, 300_00]],
  ['sale', 'bank', [100_00, 0, 1_000_00, 300_00]],
  ['credit_sale', 'credit', [100_00, 0, 1_000_00, 400_00]],
  ['repayment', 'cash', [0, 0, 1_100_00, 200_00]],
  ['write_off', 'credit', [0, 100_00, 1_000_00, 200_00]],
  ['expense', 'cash', [0, 100_00, 900_00, 300_00]],
  ['expense', 'credit', [0, 100_00, 1_000_00, 300_00]],
  ['supplier_payment', 'cash', [0, 0, 900_00, 300_00]],
] as const)(
  'a %s of Nu 100 by %s gives the figures %j',
  (kind, method, [revenue, expenses, cashOnHand, creditOutstanding]) => {
    device.seed('transaction', [
      buildTransaction({ kind, method, amount: 100_00, customerId: customer.id, occurredAt: NOW }),
    ]);

    expect(device.staff.read(getTodayFigures)).toEqual({ revenue, expenses, cashOnHand, creditOutstanding });
  },
);

test('a voided sale counts in no figure', () => {
  const sale = buildTransaction({ occurredAt: NOW });
  device.seed('transaction', [sale]);

  device.owner.write(voidTransaction, sale.id, 'Typed twice');

  expect(device.owner.read(getTodayFigures)).toMatchObject({ revenue: 0, cashOnHand: 1_000_00 });
});

test('a sale moved to yesterday leaves revenue and stays in cash on hand', () => {
  const sale = buildTransaction({ amount: 500_00, occurredAt: NOW });
  device.seed('transaction', [sale]);

  device.owner.write(editTransaction, sale.id, { occurredAt: toTimestamp('2027-01-08', '23:59') });

  expect(device.owner.read(getTodayFigures)).toMatchObject({ revenue: 0, cashOnHand: 1_500_00 });
});

test('an advance does not reduce the credit outstanding', () => {
  device.seed('customer', [buildCustomer({ openingBalance: -200_00 })]);

  expect(device.owner.read(getTodayFigures).creditOutstanding).toBe(300_00);
});

test('a credit sale that arrives before its customer counts once the customer arrives', () => {
  const lateCustomer = buildCustomer();
  device.seed('transaction', [
    buildTransaction({ kind: 'credit_sale', amount: 50_00, customerId: lateCustomer.id }),
  ]);
  device.seed('customer', [lateCustomer]);

  expect(device.owner.read(getTodayFigures).creditOutstanding).toBe(350_00);
});

test('staff get no totals for an earlier day', () => {
  device.seed('transaction', [buildTransaction({ occurredAt: toTimestamp('2027-01-08') })]);

  expect(device.staff.read(sumByKindAndMethod, { startDate: '2027-01-01', endDate: '2027-01-09' })).toEqual(
    [],
  );
});
