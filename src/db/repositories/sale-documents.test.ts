import { HOUR_MS, toTimestamp } from '@/domain/dates';
import { buildCustomer, buildLineItem, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import { findSaleDocument } from './sale-documents';
import { editTransaction, voidTransaction } from './transactions';

const customer = buildCustomer({ openingBalance: 300_00 });
const SHARED_FIELDS = { groupId: 'credit-part', customerId: customer.id, occurredAt: NOW - HOUR_MS };
const creditPart = buildTransaction({
  ...SHARED_FIELDS,
  id: 'credit-part',
  kind: 'credit_sale',
  amount: 600_00,
  items: [buildLineItem({ unitPrice: 1_050_00 })],
  discount: 50_00,
});
const cashPart = buildTransaction({ ...SHARED_FIELDS, amount: 400_00 });

let device: TestDevice;

const readDocument = () => device.owner.read(findSaleDocument, cashPart.id);

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
  device.seed('transaction', [creditPart, cashPart]);
});

test('any part of a split payment gives the document of the whole sale', () => {
  expect(readDocument()).toMatchObject({
    subtotal: 1_050_00,
    discount: 50_00,
    adjustment: 0,
    total: 1_000_00,
    amountDue: 600_00,
  });
});

test('the balances include earlier entries and exclude later ones', () => {
  device.seed('transaction', [
    buildTransaction({
      kind: 'repayment',
      amount: 100_00,
      customerId: customer.id,
      occurredAt: NOW - 2 * HOUR_MS,
    }),
    buildTransaction({ kind: 'repayment', amount: 700_00, customerId: customer.id, occurredAt: NOW }),
    buildTransaction({ kind: 'credit_sale', amount: 50_00, customerId: customer.id, occurredAt: NOW }),
    buildTransaction({ kind: 'credit_sale', voided: true, customerId: customer.id, occurredAt: NOW }),
  ]);

  expect(readDocument()).toMatchObject({ previousBalance: 200_00, newBalance: 800_00 });
});

test('an advance reduces the amount due', () => {
  device.seed('customer', [{ ...customer, openingBalance: -250_00 }]);

  expect(readDocument()).toMatchObject({ advanceUsed: 250_00, amountDue: 350_00, newBalance: 350_00 });
});

test('an edited amount shows as an adjustment', () => {
  device.owner.write(editTransaction, cashPart.id, { amount: 380_00 });

  expect(readDocument()).toMatchObject({ subtotal: 1_050_00, adjustment: -20_00, total: 980_00 });
});

test('a part that is changed to credit raises the amount due and the new balance', () => {
  device.owner.write(editTransaction, cashPart.id, { method: 'credit' });

  expect(readDocument()).toMatchObject({
    amountDue: 1_000_00,
    previousBalance: 300_00,
    newBalance: 1_300_00,
  });
});

test('a voided first part keeps the items and leaves the total and the balance', () => {
  device.owner.write(voidTransaction, creditPart.id, 'Goods returned');

  expect(readDocument()).toMatchObject({
    voided: false,
    items: [{ name: 'Red rice' }],
    adjustment: -600_00,
    total: 400_00,
    payments: [{ method: 'cash', amount: 400_00 }],
    newBalance: 300_00,
  });
});

test('a sale is voided once all of its parts are', () => {
  for (const part of [creditPart, cashPart]) device.owner.write(voidTransaction, part.id, 'Typed twice');

  expect(readDocument()).toMatchObject({ voided: true, total: 1_000_00, payments: [], amountDue: 0 });
});

test('staff get no document for a sale of an earlier day', () => {
  const sale = buildTransaction({ occurredAt: toTimestamp('2027-01-08', '23:59') });
  device.seed('transaction', [sale]);

  expect(device.staff.read(findSaleDocument, sale.id)).toBeNull();
});

test('an expense has no document', () => {
  const expense = buildTransaction({ kind: 'expense', occurredAt: NOW });
  device.seed('transaction', [expense]);

  expect(device.owner.read(findSaleDocument, expense.id)).toBeNull();
});
