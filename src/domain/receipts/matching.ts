import { sortBy } from 'es-toolkit';

import { INCOMING_KINDS } from '../bank-payments';
import { MAX_AMOUNT } from '../money';
import type { Receipt, Transaction } from '../records';
import { getAmount, isUnsuccessful } from './fields';
import { estimatePaymentTime, isWithinMatchWindow } from './payment-time';
import { hasContradiction } from './reasons';

export interface CandidateEntry extends Transaction {
  /** The receipts that are linked to this entry, apart from the one being evaluated. */
  otherReceipts: Pick<Receipt, 'status' | 'reasons'>[];
}

export function isCompatibleEntry(
  receipt: Receipt,
  { kind, method }: Pick<Transaction, 'kind' | 'method'>,
): boolean {
  if (receipt.kind === 'paper') return kind === 'sale' || kind === 'credit_sale' || kind === 'expense';
  return method === 'bank' && INCOMING_KINDS.includes(kind);
}

export function hasVerifiedReceipt({ otherReceipts }: CandidateEntry): boolean {
  return otherReceipts.some(({ status }) => status === 'verified');
}

/** Nearest to the payment first. The id breaks ties, so that every device chooses the same entry. */
export function sortByTimeDistance<Item extends Pick<Transaction, 'id' | 'occurredAt'>>(
  receipt: Receipt,
  entries: Item[],
): Item[] {
  const paymentTime = estimatePaymentTime(receipt);
  return sortBy(entries, [(entry) => Math.abs(entry.occurredAt - paymentTime), 'id']);
}

/** Returns the entries that the receipt could be matched to, nearest first. */
export function listMatchingEntries(receipt: Receipt, entries: CandidateEntry[]): CandidateEntry[] {
  const matchingEntries = entries.filter(
    (entry) =>
      !entry.voided &&
      entry.amount === getAmount(receipt) &&
      isCompatibleEntry(receipt, entry) &&
      isWithinMatchWindow(receipt, entry.occurredAt) &&
      !hasVerifiedReceipt(entry) &&
      // A failed or wrong payment leaves its entry free for the receipt of the second attempt.
      (entry.id === receipt.matchedTransactionId || entry.otherReceipts.every(hasContradiction)),
  );
  return sortByTimeDistance(receipt, matchingEntries);
}

/** Returns the entry that a member chose, or else the current match, or else the nearest match. */
export function selectEntry(receipt: Receipt, entries: CandidateEntry[]): CandidateEntry | null {
  const target = entries.find(({ id, voided }) => id === receipt.targetTransactionId && !voided);
  if (target) return target;
  // Otherwise an old screenshot shown at the counter would be verified against an old entry.
  if (receipt.kind === 'screenshot' && !isWithinMatchWindow(receipt, receipt.createdAt)) return null;
  const matchingEntries = listMatchingEntries(receipt, entries);
  return matchingEntries.find(({ id }) => id === receipt.matchedTransactionId) ?? matchingEntries[0] ?? null;
}

/**
 * An automatic match can be another customer's sale of the same amount, so it does not rule out a new entry.
 * An entry of the right amount that a member chose or created does.
 */
export function canCreateEntry(receipt: Receipt): receipt is Receipt & { extractedAmount: number } {
  const { status, reasons, extractedAmount, matchedTransactionId, targetTransactionId } = receipt;
  if (status === 'duplicate' || status === 'rejected' || isUnsuccessful(receipt)) return false;
  const isLinkedByHand = matchedTransactionId !== null && matchedTransactionId === targetTransactionId;
  if (isLinkedByHand && !reasons.includes('amount_differs')) return false;
  return extractedAmount !== null && extractedAmount <= MAX_AMOUNT;
}
