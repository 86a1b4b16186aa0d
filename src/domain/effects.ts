import type { Transaction, TransactionKind } from './records';

type Sign = -1 | 0 | 1;
type EffectInput = Pick<Transaction, 'kind' | 'method' | 'amount'> & { voided?: boolean };

/** How each kind moves money held, a customer's balance and profit. Every figure derives from this table. */
const SIGNS_BY_KIND: Record<TransactionKind, { money: Sign; balance: Sign; profit: Sign }> = {
  sale: { money: 1, balance: 0, profit: 1 },
  credit_sale: { money: 0, balance: 1, profit: 1 },
  repayment: { money: 1, balance: -1, profit: 0 },
  write_off: { money: 0, balance: -1, profit: -1 },
  expense: { money: -1, balance: 0, profit: -1 },
  supplier_payment: { money: -1, balance: 0, profit: 0 },
};

function applySign(transaction: EffectInput, sign: Sign): number {
  return transaction.voided ? 0 : sign * transaction.amount;
}

export function getCashEffect(transaction: EffectInput): number {
  return applySign(transaction, transaction.method === 'cash' ? SIGNS_BY_KIND[transaction.kind].money : 0);
}

/** Positive when the customer owes more afterwards. */
export function getBalanceEffect(transaction: EffectInput): number {
  return applySign(transaction, SIGNS_BY_KIND[transaction.kind].balance);
}

export function isRevenueKind(kind: TransactionKind): boolean {
  return SIGNS_BY_KIND[kind].profit === 1;
}

export function isExpenseKind(kind: TransactionKind): boolean {
  return SIGNS_BY_KIND[kind].profit === -1;
}
