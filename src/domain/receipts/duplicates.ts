import { compact, sortBy, uniq } from 'es-toolkit';

import { MAX_LENGTH } from '../limits';
import type { Receipt } from '../records';
import { getAmount, getField, isUnsuccessful } from './fields';

interface DuplicateMatch {
  original: Receipt;
  reason: 'duplicate_image' | 'duplicate_reference';
}

/** OCR confuses O with 0 and I with 1, so each pair is one character here. */
function normalizeReference(reference: string): string {
  return reference
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('O', '0')
    .replaceAll('I', '1')
    .slice(0, MAX_LENGTH.reference);
}

/** Returns one key for each reference on the receipt, starting with the main one. */
export function listDuplicateKeys(receipt: Receipt): string[] {
  const references = [
    getField(receipt, 'reference').value,
    receipt.extraction?.fields.secondaryReference?.value,
  ];
  const keys = uniq(compact(compact(references).map(normalizeReference)));
  if (receipt.kind === 'screenshot') return keys;
  // Every vendor has a bill number 1, so the number alone identifies nothing.
  return keys.map((key) => `${key}:${getAmount(receipt)}:${getField(receipt, 'date').value}`);
}

/** A verified receipt comes first, as on the server; otherwise the earlier scan does. */
function sortByPrecedence(receipts: Receipt[]): Receipt[] {
  return sortBy(receipts, [({ status }) => (status === 'verified' ? 0 : 1), 'createdAt', 'id']);
}

function isPrecededBy(receipt: Receipt, other: Receipt): boolean {
  if (other.id === receipt.id || other.duplicateOfId === receipt.id) return false;
  return receipt.duplicateOfId === other.id || sortByPrecedence([receipt, other])[0] === other;
}

function hasSameReference(receipt: Receipt, other: Receipt): boolean {
  // A pending payment keeps its reference when it completes.
  if (isUnsuccessful(other) && !isUnsuccessful(receipt)) return false;
  const otherKeys = listDuplicateKeys(other);
  return listDuplicateKeys(receipt).some((key) => otherKeys.includes(key));
}

export function findDuplicate(receipt: Receipt, otherReceipts: Receipt[]): DuplicateMatch | null {
  // The original that is already named stays the original, so that duplicates never form a cycle.
  const candidates = sortBy(sortByPrecedence(otherReceipts.filter((other) => isPrecededBy(receipt, other))), [
    ({ id }) => (id === receipt.duplicateOfId ? 0 : 1),
  ]);
  const sameImage = candidates.find(({ imageHash }) => imageHash === receipt.imageHash);
  if (sameImage) return { original: sameImage, reason: 'duplicate_image' };
  if (receipt.duplicateClearedBy !== null) return null;
  const sameReference = candidates.find((other) => hasSameReference(receipt, other));
  return sameReference ? { original: sameReference, reason: 'duplicate_reference' } : null;
}
