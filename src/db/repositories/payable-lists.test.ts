import { range } from 'es-toolkit';

import { buildCustomer, buildPayable, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';

import { listPayablePage, suggestSuppliers, sumDueThisWeek } from './payable-lists';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('open payables come first, the earliest due on top', () => {
  device.seed('payable', [
    buildPayable({ supplierName: 'Cancelled', dueDate: '2026-12-01', cancelled: true }),
    buildPayable({ supplierName: 'Later', dueDate: '2027-03-01' }),
    buildPayable({ supplierName: 'Overdue', dueDate: '2027-01-01' }),
  ]);

  const { items } = device.owner.read(listPayablePage, null);

  expect(items.map((payable) => payable.supplierName)).toEqual(['Overdue', 'Later', 'Cancelled']);
});

test('the second page holds only the closed payables that the first left out', () => {
  device.seed('payable', [buildPayable(), ...range(45).map(() => buildPayable({ cancelled: true }))]);

  const { nextCursor } = device.owner.read(listPayablePage, null);

  expect(device.owner.read(listPayablePage, nextCursor).items).toHaveLength(5);
});

test('supplier suggestions ignore case and name each supplier once', () => {
  device.seed('payable', [
    buildPayable({ supplierName: 'Norbu Wholesale', dueDate: '2027-02-01' }),
    buildPayable({ supplierName: 'norbu wholesale', dueDate: '2027-01-01' }),
    buildPayable({ supplierName: 'Tashi Beverages' }),
  ]);

  expect(device.owner.read(suggestSuppliers, 'NOR')).toEqual(['Norbu Wholesale']);
});

test('the amounts due this week leave out overdue and later ones', () => {
  const customer = buildCustomer();
  const dueDates = ['2027-01-08', '2027-01-12', '2027-01-16'];
  device.seed('customer', [customer]);
  device.seed(
    'transaction',
    dueDates.map((dueDate) =>
      buildTransaction({ kind: 'credit_sale', customerId: customer.id, amount: 300_00, dueDate }),
    ),
  );
  device.seed(
    'payable',
    dueDates.map((dueDate) => buildPayable({ amount: 700_00, dueDate })),
  );

  expect(device.owner.read(sumDueThisWeek)).toEqual({ dueIn: 300_00, dueOut: 700_00 });
});
