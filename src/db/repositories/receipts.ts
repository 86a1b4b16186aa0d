import type { Extraction } from '@/api/generated';
import { formatTimestamp, toLocalDate } from '@/domain/dates';
import { assertValidAmount } from '@/domain/money';
import { type Actor, assertOwner, getVisibleSince, isOwner } from '@/domain/permissions';
import { FIELD_NAMES, type FieldName, getField, isConfident } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';
import { assertNotBlank } from '@/domain/validation';

import type { WriteContext } from '../context';
import { getRecord } from '../record-store';
import { addAuditEntry } from './audit-entries';
import { findEntry } from './entries';
import { enqueueImageUpload } from './image-uploads';
import { saveReceipt } from './receipt-evaluation';
import { createReviewItem } from './review-items';

/** An image that is already in the file store. */
export type StoredImage = Pick<Receipt, 'imageId' | 'imageHash'>;

/** A null value clears the field; an amount is its chhertum digits. */
export type FieldValues = Partial<Record<FieldName, string | null>>;

const UNREAD_FIELDS = {
  kind: 'screenshot',
  status: 'processing',
  reasons: [],
  extraction: null,
  corrections: [],
  extractedAmount: null,
  extractedAt: null,
  extractedReference: null,
  extractedSender: null,
  payeeAccountEnding: null,
  confidence: 0,
  duplicateKey: null,
  duplicateOfId: null,
  duplicateClearedBy: null,
  rejectionReason: null,
} satisfies Partial<Receipt>;

/** Staff can change only the receipts that they can see. */
export function getChangeableReceipt({ database, actor, now }: WriteContext, id: string): Receipt {
  const receipt = getRecord(database, 'receipt', id);
  if (receipt.createdAt < getVisibleSince(actor, now)) assertOwner(actor);
  return receipt;
}

function saveUnreadReceipt(
  context: WriteContext,
  fields: Omit<Receipt, keyof typeof UNREAD_FIELDS | 'deviceId' | 'updatedAt'>,
): Receipt {
  const receipt = saveReceipt(context, { ...fields, ...UNREAD_FIELDS, deviceId: context.deviceId });
  enqueueImageUpload(context, receipt);
  return receipt;
}

/** `transactionId` names the entry to compare with; one that the actor cannot see is ignored. */
export function createReceipt(context: WriteContext, image: StoredImage, transactionId?: string): Receipt {
  const target = transactionId === undefined ? null : findEntry(context, transactionId);
  return saveUnreadReceipt(context, {
    ...image,
    id: context.createId(),
    matchedTransactionId: null,
    targetTransactionId: target?.id ?? null,
    checkedBy: context.actor.id,
    createdAt: context.now,
  });
}

/** A new image erases the receipt's reference and any decision on it, so staff cannot replace a decided one. */
export function canReplaceImage(actor: Actor, { status, duplicateClearedBy }: Receipt): boolean {
  return isOwner(actor) || (status !== 'verified' && status !== 'rejected' && duplicateClearedBy === null);
}

export function replaceReceiptImage(context: WriteContext, id: string, image: StoredImage): Receipt {
  const receipt = getChangeableReceipt(context, id);
  if (!canReplaceImage(context.actor, receipt)) assertOwner(context.actor);
  return saveUnreadReceipt(context, { ...receipt, ...image });
}

export function retryExtraction(context: WriteContext, id: string): void {
  enqueueImageUpload(context, getChangeableReceipt(context, id));
}

/** Values that were typed while waiting were provisional, so each gives way to a confident reading. */
export function saveExtraction(context: WriteContext, id: string, extraction: Extraction): Receipt {
  const receipt = getRecord(context.database, 'receipt', id);
  const corrections = receipt.corrections.filter(({ field }) => !isConfident(extraction.fields[field]));
  return saveReceipt(context, { ...receipt, extraction, corrections });
}

function reportStaffOverride(
  context: WriteContext,
  receipt: Receipt,
  name: FieldName,
  value: string | null,
): void {
  const { extracted, value: currentValue } = getField(receipt, name);
  if (isOwner(context.actor) || !isConfident(extracted)) return;
  if (value === extracted?.value || value === currentValue) return;
  createReviewItem(context, {
    kind: 'receipt_field_override',
    targetId: receipt.id,
    note: null,
    details: { field: name, extractedValue: extracted?.value, correctedValue: value },
  });
}

/** Records a correction for each of `values`. Repeating the extracted value confirms it. */
export function correctReceiptFields(context: WriteContext, id: string, values: FieldValues): Receipt {
  const receipt = getChangeableReceipt(context, id);
  if (values.amount !== undefined) assertValidAmount(Number(values.amount));
  const corrections = FIELD_NAMES.filter((field) => field in values).map((field) => ({
    field,
    value: values[field] ?? null,
    correctedBy: context.actor.id,
    correctedAt: context.now,
  }));
  for (const { field, value } of corrections) reportStaffOverride(context, receipt, field, value);
  return saveReceipt(context, { ...receipt, corrections: [...receipt.corrections, ...corrections] });
}

/** Dates a receipt that shows no date at the time of its scan. */
export function confirmScanTime(context: WriteContext, id: string): Receipt {
  const { createdAt } = getChangeableReceipt(context, id);
  return correctReceiptFields(context, id, {
    date: toLocalDate(createdAt),
    time: formatTimestamp(createdAt, 'HH:mm'),
  });
}

export function linkReceipt(context: WriteContext, id: string, transactionId: string): Receipt {
  if (findEntry(context, transactionId) === null)
    throw new Error(`transactionId must name an entry that the actor can see, got ${transactionId}`);
  return saveReceipt(context, { ...getChangeableReceipt(context, id), targetTransactionId: transactionId });
}

export function rejectReceipt(context: WriteContext, id: string, reason: string): Receipt {
  assertNotBlank('reason', reason);
  const receipt = saveReceipt(context, { ...getChangeableReceipt(context, id), rejectionReason: reason });
  addAuditEntry(context, 'receipt.rejected', id, { reason });
  return receipt;
}

export function undoRejection(context: WriteContext, id: string): Receipt {
  assertOwner(context.actor);
  const receipt = saveReceipt(context, { ...getChangeableReceipt(context, id), rejectionReason: null });
  addAuditEntry(context, 'receipt.rejection_undone', id);
  return receipt;
}

/** Accepts a reference that the bank has reused. The same image stays a duplicate. */
export function clearDuplicate(context: WriteContext, id: string): Receipt {
  assertOwner(context.actor);
  const previous = getChangeableReceipt(context, id);
  const receipt = saveReceipt(context, { ...previous, duplicateClearedBy: context.actor.id });
  addAuditEntry(context, 'receipt.duplicate_cleared', id, {
    reference: previous.extractedReference,
    duplicateOfId: previous.duplicateOfId,
  });
  return receipt;
}
