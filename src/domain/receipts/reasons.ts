import type { Receipt } from '../records';

/** In order of importance: a screen leads with a receipt's first reason. */
const RECEIPT_REASONS = [
  'duplicate_image',
  'duplicate_reference',
  'payment_failed',
  'payment_pending',
  'amount_missing',
  'payee_differs',
  'amount_differs',
  'date_out_of_range',
  'method_differs',
  'entry_already_linked',
  'amount_uncertain',
  'date_missing',
  'date_uncertain',
  'payee_unchecked',
  'payee_uncertain',
  'reference_uncertain',
  'no_matching_entry',
  'rrn_date_conflict',
] as const;

export type ReceiptReason = (typeof RECEIPT_REASONS)[number];

/** Reasons that show that the receipt does not pay for the entry, as opposed to missing information. */
const CONTRADICTIONS: ReceiptReason[] = [
  'payment_failed',
  'payment_pending',
  'payee_differs',
  'amount_differs',
  'date_out_of_range',
  'method_differs',
  'entry_already_linked',
];

/** Orders `codes` by importance and drops every value that is not a known reason. */
export function sortReasons(codes: (string | false | null)[]): ReceiptReason[] {
  return RECEIPT_REASONS.filter((reason) => codes.includes(reason));
}

/** Returns the reasons that prevent verification; `rrn_date_conflict` is only a warning. */
export function listBlockingReasons({ reasons }: Pick<Receipt, 'reasons'>): ReceiptReason[] {
  return sortReasons(reasons).filter((reason) => reason !== 'rrn_date_conflict');
}

export function hasContradiction({ reasons }: Pick<Receipt, 'reasons'>): boolean {
  return CONTRADICTIONS.some((reason) => reasons.includes(reason));
}

/** True when a missing entry is the only blocking reason. */
export function isAwaitingEntry(receipt: Pick<Receipt, 'reasons'>): boolean {
  return listBlockingReasons(receipt)[0] === 'no_matching_entry';
}
