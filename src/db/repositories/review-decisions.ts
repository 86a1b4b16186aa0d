import { and, eq } from 'drizzle-orm';

import { canReplaceVersion } from '@/domain/conflicts';
import {
  type HeldRecord,
  listDependencyIds,
  listLatestHeldRecords,
  parseHeldRecord,
  type ReviewGroup,
} from '@/domain/held-records';
import { assertOwner } from '@/domain/permissions';
import { getField } from '@/domain/receipts/fields';
import type { ReviewItem } from '@/domain/records';
import { parseFieldOverride, parseRepeatedTillSale } from '@/domain/review-details';

import { isAmong } from '../bulk';
import type { WriteContext } from '../context';
import type { Database } from '../database';
import { findRecord, getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { reviewItems } from '../schema';
import { addAuditEntry } from './audit-entries';
import { enqueueImageUpload } from './image-uploads';
import { correctReceiptFields } from './receipts';
import { createReviewItem } from './review-items';
import { editTransaction } from './transactions';

type Decision = 'accepted' | 'declined' | 'done';

function markResolved(context: WriteContext, item: ReviewItem): void {
  saveRecord(context, 'reviewItem', { ...item, resolvedAt: context.now, resolvedBy: context.actor.id });
}

/** Closes the item and changes nothing else. */
export function resolveReviewItem(
  context: WriteContext,
  { relatedItems, ...item }: ReviewGroup,
  decision: Decision,
): void {
  assertOwner(context.actor);
  for (const resolvedItem of [item, ...relatedItems]) markResolved(context, resolvedItem);
  addAuditEntry(context, 'review.resolved', item.targetId, { kind: item.kind, decision });
}

export function restoreExtractedValue(context: WriteContext, item: ReviewGroup): void {
  const override = parseFieldOverride(item);
  if (override === null) throw new Error(`details of review item ${item.id} name no receipt field`);
  resolveReviewItem(context, item, 'declined');
  // The receipt may have a new image by now, whose reading is not the one in the item's details.
  const { extracted, correction } = getField(
    getRecord(context.database, 'receipt', item.targetId),
    override.field,
  );
  if (extracted && correction)
    correctReceiptFields(context, item.targetId, { [override.field]: extracted.value });
}

/** Throws `CreditLimitError` if the sale takes the customer over their limit. */
export function assignTillCustomer(context: WriteContext, item: ReviewGroup, customerId: string): void {
  resolveReviewItem(context, item, 'done');
  editTransaction(context, item.targetId, { customerId });
}

export function applyRepeatedTillSale(context: WriteContext, item: ReviewGroup): void {
  const changes = parseRepeatedTillSale(item);
  if (changes === null) throw new Error(`details of review item ${item.id} are not a till sale`);
  resolveReviewItem(context, item, 'accepted');
  const wasOnCredit = findRecord(context.database, 'transaction', item.targetId)?.method === 'credit';
  const sale = editTransaction(context, item.targetId, changes);
  if (sale.method === 'credit' && sale.customerId === null && !wasOnCredit)
    createReviewItem(context, { kind: 'till_credit_sale', targetId: sale.id, note: null, details: {} });
}

export function isSuperseded(database: Database, { entity, data }: HeldRecord): boolean {
  const stored = findRecord(database, entity, data.id);
  return stored !== null && !canReplaceVersion(stored, data);
}

/** Returns the held customers and payables that `items` need and that the books lack, even discarded ones. */
function listMissingDependencies(database: Database, items: ReviewItem[]): ReviewItem[] {
  const ids = listLatestHeldRecords(items).flatMap(listDependencyIds);
  const condition = and(eq(reviewItems.kind, 'revoked_device_record'), isAmong(reviewItems.targetId, ids));
  return database
    .select()
    .from(reviewItems)
    .where(condition)
    .all()
    .filter((item) => {
      const held = parseHeldRecord(item);
      return held !== null && findRecord(database, held.entity, held.data.id) === null;
    });
}

function saveHeldRecord(context: WriteContext, held: HeldRecord): void {
  if (isSuperseded(context.database, held)) return;
  saveRecord(context, held.entity, held.data);
  if (held.entity === 'receipt' && held.data.extraction === null) enqueueImageUpload(context, held.data);
}

export function acceptHeldRecord(context: WriteContext, item: ReviewGroup): void {
  resolveReviewItem(context, item, 'accepted');
  const items = [item, ...item.relatedItems];
  const dependencies = listMissingDependencies(context.database, items);
  for (const dependency of dependencies) markResolved(context, dependency);
  for (const held of listLatestHeldRecords([...dependencies, ...items])) saveHeldRecord(context, held);
}
