/** A receipt's field values: what was read, unless a member has corrected or confirmed it since. */
import type { BoundingBox, FieldCorrection } from '@/api/generated';

import { toTimestamp } from '../dates';
import type { Receipt } from '../records';

export type FieldName = FieldCorrection['field'];

export const FIELD_NAMES = [
  'amount',
  'date',
  'time',
  'reference',
  'sender',
  'payeeAccountEnding',
  'payeeName',
] as const satisfies FieldName[];

const MIN_CONFIDENCE = 0.6;

/** Values are text; an amount is its chhertum digits. */
export interface ReceiptField {
  name: FieldName;
  value: string | null;
  extracted: { value: string; confidence: number; box: BoundingBox | null } | null;
  /** The latest correction. One that repeats the extracted value is a confirmation. */
  correction: FieldCorrection | null;
  /** Extracted with low confidence, and neither corrected nor confirmed. */
  isUncertain: boolean;
}

export function isConfident(extracted: { confidence: number } | null): boolean {
  return extracted !== null && extracted.confidence >= MIN_CONFIDENCE;
}

export function getField(receipt: Receipt, name: FieldName): ReceiptField {
  const rawField = receipt.extraction?.fields[name] ?? null;
  const extracted = rawField && { ...rawField, value: String(rawField.value) };
  const correction = receipt.corrections.filter(({ field }) => field === name).pop() ?? null;
  return {
    name,
    value: (correction ?? extracted)?.value ?? null,
    extracted,
    correction,
    isUncertain: correction === null && extracted !== null && !isConfident(extracted),
  };
}

/** Returns null for a missing amount and for zero, which pays for nothing. */
export function getAmount(receipt: Receipt): number | null {
  return Number(getField(receipt, 'amount').value) || null;
}

export function isUnsuccessful({ extraction }: Receipt): boolean {
  return extraction?.paymentState === 'failed' || extraction?.paymentState === 'pending';
}

/** Returns `receipt` with the columns that mirror its field values, for lists, search and export. */
export function applyFieldValues(receipt: Receipt): Receipt {
  const getValue = (name: FieldName): string | null => getField(receipt, name).value;
  const date = getValue('date');
  const confidences = FIELD_NAMES.flatMap((name) => receipt.extraction?.fields[name]?.confidence ?? []);
  return {
    ...receipt,
    kind: receipt.extraction?.kind ?? receipt.kind,
    extractedAmount: getAmount(receipt),
    extractedAt: date === null ? null : toTimestamp(date, getValue('time') ?? undefined),
    extractedReference: getValue('reference'),
    extractedSender: getValue('sender'),
    payeeAccountEnding: getValue('payeeAccountEnding'),
    confidence: confidences.length === 0 ? 0 : Math.min(...confidences),
  };
}
