import { and, eq } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';

import { MINUTE_MS } from '@/domain/dates';
import { listMatchingEntries, selectEntry } from '@/domain/receipts/matching';
import { estimatePaymentTime } from '@/domain/receipts/payment-time';
import { isAwaitingEntry } from '@/domain/receipts/reasons';
import type { Receipt } from '@/domain/records';

import type { ReadContext } from '../context';
import type { Database } from '../database';
import { findRecord } from '../record-store';
import { payables } from '../schema';
import { type Entry, findEntry } from './entries';
import { findImageUpload, type ImageUpload } from './image-uploads';
import { listLinkableEntries } from './receipt-entries';
import { listCandidateEntries } from './receipt-evaluation';
import { findReceipt } from './receipt-list';

const SAME_VISIT_WINDOW_MS = 10 * MINUTE_MS;

/** Entries and receipts that the actor may not see are left out. */
export interface ReceiptDetails {
  receipt: Receipt;
  /** The entry that the receipt was compared with. */
  entry: Entry | null;
  /** Further entries that match just as well. */
  alternativeEntries: Entry[];
  /** An entry of another amount from the same minutes, which the customer may have underpaid. */
  nearbyEntry: Entry | null;
  /** The first scan of a duplicate. Staff learn when it was, even if they may not open it. */
  original: (Pick<Receipt, 'createdAt' | 'checkedBy'> & { receipt: Receipt | null }) | null;
  payableId: string | null;
  upload: ImageUpload | null;
}

function findComparedEntries(
  context: ReadContext,
  receipt: Receipt,
): Pick<ReceiptDetails, 'entry' | 'alternativeEntries'> {
  const isCompared = receipt.status !== 'duplicate' && receipt.status !== 'rejected';
  const candidates = isCompared ? listCandidateEntries(context.database, receipt) : [];
  const selected = selectEntry(receipt, candidates);
  const alternatives = listMatchingEntries(receipt, candidates).filter(({ id }) => id !== selected?.id);
  return {
    entry: selected && findEntry(context, selected.id),
    alternativeEntries: compact(alternatives.map(({ id }) => findEntry(context, id))),
  };
}

function findNearbyEntry(context: ReadContext, receipt: Receipt): Entry | null {
  if (receipt.kind === 'paper' || !isAwaitingEntry(receipt)) return null;
  const paymentTime = estimatePaymentTime(receipt);
  const isNearby = ({ occurredAt, amount }: Entry): boolean =>
    amount !== receipt.extractedAmount && Math.abs(occurredAt - paymentTime) <= SAME_VISIT_WINDOW_MS;
  return listLinkableEntries(context, receipt).find(isNearby) ?? null;
}

function findOriginal(context: ReadContext, { status, duplicateOfId }: Receipt): ReceiptDetails['original'] {
  if (status !== 'duplicate' || duplicateOfId === null) return null;
  const original = findRecord(context.database, 'receipt', duplicateOfId);
  return (
    original && { ...pick(original, ['createdAt', 'checkedBy']), receipt: findReceipt(context, original.id) }
  );
}

function findPayableId(database: Database, receiptId: string): string | null {
  const condition = and(eq(payables.receiptId, receiptId), eq(payables.cancelled, false));
  return database.select({ id: payables.id }).from(payables).where(condition).get()?.id ?? null;
}

export function findReceiptDetails(context: ReadContext, id: string): ReceiptDetails | null {
  const receipt = findReceipt(context, id);
  if (receipt === null) return null;
  return {
    receipt,
    ...findComparedEntries(context, receipt),
    nearbyEntry: findNearbyEntry(context, receipt),
    original: findOriginal(context, receipt),
    payableId: findPayableId(context.database, id),
    upload: findImageUpload(context.database, receipt.imageId),
  };
}
