/** The server's rules for a record. Breaking one must fail at once, since a push would reject the record later. */
import { getBalanceEffect, isRevenueKind } from './effects';
import { MAX_LENGTH } from './limits';
import { assertValidAmount } from './money';
import type { Transaction, TransactionKind } from './records';

export function assertNotBlank(name: string, text: string): void {
  if (text.trim() === '') throw new Error(`${name} must not be blank`);
}

function assertMaxLength(name: string, text: string | null, maxLength: number): void {
  const length = [...(text ?? '')].length;
  if (length > maxLength)
    throw new RangeError(`${name} must have at most ${maxLength} characters, got ${length}`);
}

export function requiresCategory(kind: TransactionKind): boolean {
  return isRevenueKind(kind) || kind === 'expense';
}

export function assertValidTransaction(transaction: Omit<Transaction, 'updatedAt'>): void {
  const { kind, method, customerId, source } = transaction;
  assertValidAmount(transaction.amount);
  for (const item of transaction.items) assertValidAmount(item.amount, 0);
  assertMaxLength('reference', transaction.reference, MAX_LENGTH.reference);
  assertMaxLength('note', transaction.note, MAX_LENGTH.note);
  if (requiresCategory(kind)) assertNotBlank('category', transaction.category);

  const requiresCredit = kind === 'credit_sale' || kind === 'write_off';
  if (kind !== 'expense' && requiresCredit !== (method === 'credit'))
    throw new Error(`kind "${kind}" cannot have method "${method}"`);
  if (getBalanceEffect(transaction) !== 0 && customerId === null && source !== 'till')
    throw new Error(`customerId is required when kind is "${kind}"`);
}
