import type { Receipt, Settings } from '../records';
import { findDuplicate } from './duplicates';
import { getAmount, getField } from './fields';
import { type CandidateEntry, hasVerifiedReceipt, isCompatibleEntry, selectEntry } from './matching';
import { comparePayee, isPayeeCheckRequired } from './payee';
import { hasRrnDateConflict, isWithinMatchWindow, MATCH_WINDOW_MS } from './payment-time';
import { listBlockingReasons, type ReceiptReason, sortReasons } from './reasons';

/** Both lists may hold more than is relevant to `receipt`. */
interface EvaluationInput {
  receipt: Receipt;
  entries: CandidateEntry[];
  otherReceipts: Receipt[];
  settings: Settings;
}

type Evaluation = Pick<Receipt, 'status' | 'reasons' | 'matchedTransactionId' | 'duplicateOfId'>;

function checkAmount(receipt: Receipt, entry: CandidateEntry | null): ReceiptReason | null {
  if (entry !== null && entry.amount !== getAmount(receipt)) return 'amount_differs';
  return getField(receipt, 'amount').isUncertain ? 'amount_uncertain' : null;
}

function checkDate(receipt: Receipt, entry: CandidateEntry | null): ReceiptReason | null {
  const date = getField(receipt, 'date');
  if (date.value === null) return 'date_missing';
  if (date.isUncertain) return 'date_uncertain';
  // A paper bill is often entered days later, so its date is compared only with an entry.
  if (entry === null && receipt.kind === 'paper') return null;
  return isWithinMatchWindow(receipt, entry?.occurredAt ?? receipt.createdAt) ? null : 'date_out_of_range';
}

function checkPayee(receipt: Receipt, settings: Settings): ReceiptReason | null {
  // Closing a bank account must not undo the verification of its old receipts.
  const isSettled = receipt.status === 'verified' && settings.updatedAt > receipt.updatedAt + MATCH_WINDOW_MS;
  if (isSettled || !isPayeeCheckRequired(receipt, settings)) return null;
  const comparison = comparePayee(receipt, settings);
  if (comparison === null) return 'payee_unchecked';
  if (comparison.field.isUncertain) return 'payee_uncertain';
  return comparison.isMatch ? null : 'payee_differs';
}

function checkEntry(receipt: Receipt, entry: CandidateEntry | null): ReceiptReason | null {
  if (entry === null) return 'no_matching_entry';
  if (!isCompatibleEntry(receipt, entry)) return 'method_differs';
  return hasVerifiedReceipt(entry) ? 'entry_already_linked' : null;
}

function listReasons(receipt: Receipt, entry: CandidateEntry | null, settings: Settings): ReceiptReason[] {
  return sortReasons([
    receipt.extraction?.paymentState === 'failed' && 'payment_failed',
    receipt.extraction?.paymentState === 'pending' && 'payment_pending',
    checkAmount(receipt, entry),
    checkDate(receipt, entry),
    checkPayee(receipt, settings),
    checkEntry(receipt, entry),
    // A misread reference would let the same payment through again.
    receipt.kind === 'screenshot' && getField(receipt, 'reference').isUncertain && 'reference_uncertain',
    hasRrnDateConflict(receipt) && 'rrn_date_conflict',
  ]);
}

/** Decides a receipt's status. It reads no clock, so every device reaches the same result. */
export function evaluateReceipt({ receipt, entries, otherReceipts, settings }: EvaluationInput): Evaluation {
  if (receipt.rejectionReason !== null)
    return {
      status: 'rejected',
      reasons: [],
      matchedTransactionId: null,
      duplicateOfId: receipt.duplicateOfId,
    };

  const duplicate = findDuplicate(receipt, otherReceipts);
  if (duplicate !== null) {
    const { reason, original } = duplicate;
    return { status: 'duplicate', reasons: [reason], matchedTransactionId: null, duplicateOfId: original.id };
  }

  // An unverified receipt is linked only to an entry that a member chose.
  const entry = selectEntry(receipt, entries);
  const isLinkedByHand = entry?.id === receipt.targetTransactionId && !hasVerifiedReceipt(entry);
  const link = { matchedTransactionId: isLinkedByHand ? entry.id : null, duplicateOfId: null };
  if (receipt.extraction === null) return { ...link, status: 'processing', reasons: [] };
  if (getAmount(receipt) === null) return { ...link, status: 'unreadable', reasons: ['amount_missing'] };

  const reasons = listReasons(receipt, entry, settings);
  if (entry === null || listBlockingReasons({ reasons }).length > 0)
    return { ...link, status: 'mismatch', reasons };
  return { status: 'verified', reasons, matchedTransactionId: entry.id, duplicateOfId: null };
}
