import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildSaleDraft, buildSaleLine } from '@dev/testing/sale-factories';

import { PAYMENT_METHODS } from './records';
import {
  allocatePayments,
  computeTotal,
  findSaleError,
  formatBillNumber,
  type SaleDraft,
} from './sale-draft';

test('the total is the lines plus the plain amount minus the discount', () => {
  const lines = [buildSaleLine({ quantity: 2500, unitPrice: 50_00 })];

  expect(computeTotal(buildSaleDraft({ lines, plainAmount: 30_00, discount: 5_00 }))).toBe(150_00);
});

test('the selected method pays what the part payments leave', () => {
  const draft = buildSaleDraft({ method: 'credit', partPayments: { cash: 100_00, bank: 250_00 } });

  expect(allocatePayments(draft, 0)).toEqual([
    { method: 'cash', amount: 100_00 },
    { method: 'bank', amount: 250_00 },
    { method: 'credit', amount: 150_00 },
  ]);
});

test.each([
  [-200_00, true, { cash: 300_00, credit: 200_00 }],
  [-900_00, true, { credit: 500_00 }],
  [100_00, true, { cash: 500_00 }],
  [-200_00, false, { cash: 500_00 }],
])('a balance of %i with usesAdvance %s divides a cash sale into %j', (balance, usesAdvance, expected) => {
  const payments = allocatePayments(buildSaleDraft({ usesAdvance }), balance);

  expect(Object.fromEntries(payments.map(({ method, amount }) => [method, amount]))).toEqual(expected);
});

test('the payments of any valid draft add up to its total', () => {
  const amount = fc.nat(1_000_00);
  const fields = fc.record({
    plainAmount: fc.nat(5_000_00),
    discount: amount,
    method: fc.constantFrom(...PAYMENT_METHODS),
    partPayments: fc.record({ cash: amount, bank: amount, card: amount }, { requiredKeys: [] }),
    usesAdvance: fc.boolean(),
  });

  fc.assert(
    fc.property(fields, fc.integer({ min: -5_000_00, max: 5_000_00 }), (overrides, balance) => {
      const draft = buildSaleDraft({ ...overrides, customerId: 'customer-id' });
      fc.pre(findSaleError(draft) === null);
      expect(sumBy(allocatePayments(draft, balance), (payment) => payment.amount)).toBe(
        overrides.plainAmount - overrides.discount,
      );
    }),
    { seed: 1 },
  );
});

test.each<[string, Partial<SaleDraft>]>([
  ['amountRequired', { plainAmount: 0 }],
  ['amountTooLarge', { plainAmount: 100_000_000_00, discount: 1_00 }],
  ['tooManyLines', { lines: range(201).map(() => buildSaleLine()) }],
  ['discountTooLarge', { discount: 500_00 }],
  ['paymentsExceedTotal', { partPayments: { bank: 500_01 } }],
  ['customerRequired', { method: 'credit' }],
])('an invalid draft gives the error %s', (expectedCode, overrides) => {
  expect(findSaleError(buildSaleDraft(overrides))).toBe(expectedCode);
});

test.each([
  ['A', 1, 'A-0001'],
  ['AB', 12_345, 'AB-12345'],
])('series %s and sequence %i give the bill number %s', (series, sequence, expectedNumber) => {
  expect(formatBillNumber(series, sequence)).toBe(expectedNumber);
});
