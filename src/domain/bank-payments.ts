import type { Transaction, TransactionKind } from './records';

export const INCOMING_KINDS: TransactionKind[] = ['sale', 'repayment'];

/** True for an entry that the shop's bank statement must show as a credit. */
export function isIncomingBankPayment({ kind, method, voided }: Transaction): boolean {
  return method === 'bank' && INCOMING_KINDS.includes(kind) && !voided;
}
