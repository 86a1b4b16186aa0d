import { buildLineItem, buildTransaction } from '@dev/factories';

import type { Transaction } from './records';
import { assertValidTransaction } from './validation';

test.each<[string, Partial<Transaction>]>([
  ['category must not be blank', { category: '' }],
  ['kind "repayment" cannot have method "credit"', { kind: 'repayment', method: 'credit' }],
  ['kind "write_off" cannot have method "cash"', { kind: 'write_off', method: 'cash' }],
  ['customerId is required when kind is "repayment"', { kind: 'repayment' }],
  ['reference must have at most 64 characters, got 65', { reference: '7'.repeat(65) }],
  ['note must have at most 500 characters, got 501', { note: 'a'.repeat(501) }],
  ['from 0 to 9999999999, got 10000000000', { items: [buildLineItem({ unitPrice: 10_000_000_000 })] }],
])('an invalid transaction throws: %s', (expectedMessage, fields) => {
  expect(() => assertValidTransaction(buildTransaction(fields))).toThrow(expectedMessage);
});

test('a credit sale from the till needs no customer', () => {
  const sale = buildTransaction({ kind: 'credit_sale', method: 'credit', source: 'till' });

  expect(() => assertValidTransaction(sale)).not.toThrow();
});
