/** The outbox as the owner sees it: one item a user action. */
import { and, eq, inArray, isNotNull, isNull, min, notInArray, type SQL } from 'drizzle-orm';
import { groupBy, minBy, sortBy } from 'es-toolkit';

import type { RejectionCode } from '@/api/generated';
import { assertOwner } from '@/domain/permissions';
import type { WritableEntity } from '@/domain/records';

import type { ReadContext, WriteContext } from '../context';
import type { Database } from '../database';
import { deleteRecords, findRecord } from '../record-store';
import { imageUploads, outbox, type OutboxPayload, receipts } from '../schema';
import { addAuditEntry, type AuditAction } from './audit-entries';
import { deleteImageUpload } from './image-uploads';
import { enqueueRecords, type OutboxEntry } from './outbox';
import { markStaleReceipts } from './stale-receipts';

/** The limit for each of the rejected actions, the pending actions and the pending images. */
const MAX_LISTED_COUNT = 100;

/** An action is represented by its record that comes first in this order. */
const ENTITY_PRIORITY: WritableEntity[] = [
  'business',
  'settings',
  'transaction',
  'payable',
  'cashMovement',
  'receipt',
  'customer',
  'catalogItem',
  'bankConfirmation',
  'reviewItem',
  'auditEntry',
];

export interface UnsyncedAction {
  /** Unique in the list, where an action can be both rejected and, with its other records, pending. */
  id: string;
  actionId: string;
  actorId: string;
  payload: OutboxPayload;
  /** Null while the action is pending. */
  rejectionCode: RejectionCode | null;
}

function findMainEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
  return minBy(entries, ({ payload }) => ENTITY_PRIORITY.indexOf(payload.entity));
}

function listOutboxActions(database: Database, condition: SQL): UnsyncedAction[] {
  const oldestActionIds = database
    .select({ actionId: outbox.actionId })
    .from(outbox)
    .where(condition)
    .groupBy(outbox.actionId)
    .orderBy(min(outbox.sequence))
    .limit(MAX_LISTED_COUNT);
  const entries = database
    .select()
    .from(outbox)
    .where(and(condition, inArray(outbox.actionId, oldestActionIds)))
    .orderBy(outbox.sequence)
    // After a server restore, one action holds every record of the business.
    .limit(10 * MAX_LISTED_COUNT)
    .all();
  return Object.values(groupBy(entries, (entry) => entry.actionId))
    .flatMap((actionEntries) => findMainEntry(actionEntries) ?? [])
    .map((entry) => ({ ...entry, id: String(entry.sequence) }));
}

/** Lists the receipts whose record has left the outbox while their image is still pending. */
function listImageActions(database: Database): UnsyncedAction[] {
  const pendingActionIds = database
    .select({ actionId: outbox.actionId })
    .from(outbox)
    .where(isNull(outbox.rejectionCode));
  return database
    .select({ upload: imageUploads, receipt: receipts })
    .from(imageUploads)
    .innerJoin(receipts, eq(receipts.id, imageUploads.receiptId))
    .where(notInArray(imageUploads.actionId, pendingActionIds))
    .limit(MAX_LISTED_COUNT)
    .all()
    .map(({ upload, receipt }) => ({
      id: upload.imageId,
      actionId: upload.actionId,
      actorId: receipt.checkedBy,
      payload: { entity: 'receipt', data: receipt },
      rejectionCode: null,
    }));
}

/** Lists the rejected actions, then the pending ones, each oldest first. */
export function listUnsyncedActions({ database, actor }: ReadContext): UnsyncedAction[] {
  assertOwner(actor);
  return [
    ...listOutboxActions(database, isNotNull(outbox.rejectionCode)),
    ...listOutboxActions(database, isNull(outbox.rejectionCode)),
    ...listImageActions(database),
  ];
}

/** Deletes the rejected entries of `actionId`, logs `auditAction`, and returns their payloads in order. */
function removeRejectedEntries(
  context: WriteContext,
  actionId: string,
  auditAction: AuditAction,
): OutboxPayload[] {
  assertOwner(context.actor);
  const entries = context.database
    .delete(outbox)
    .where(and(eq(outbox.actionId, actionId), isNotNull(outbox.rejectionCode)))
    .returning()
    .all();
  const mainEntry = findMainEntry(entries);
  if (mainEntry) {
    const { recordId, payload, actorId, rejectionCode } = mainEntry;
    const amount = 'amount' in payload.data ? payload.data.amount : null;
    addAuditEntry(context, auditAction, recordId, { entity: payload.entity, amount, actorId, rejectionCode });
  }
  return sortBy(entries, ['sequence']).map((entry) => entry.payload);
}

/** Queues the rejected records again with the owner as their actor, so that the first actor's role no longer matters. */
export function retryRejectedAction(context: WriteContext, actionId: string): void {
  const payloads = removeRejectedEntries(context, actionId, 'sync.retried');
  enqueueRecords(context.database, { actionId: context.actionId, actorId: context.actor.id }, payloads);
}

/**
 * Drops the rejected records, and returns the ids of the images that belonged to them. It needs a complete pull
 * since the rejection: that restores every record that the server has, so an unchanged one exists only here.
 */
export function deleteRejectedAction(context: WriteContext, actionId: string): string[] {
  const { database } = context;
  const localOnlyPayloads = removeRejectedEntries(context, actionId, 'sync.discarded').filter(
    ({ entity, data }) => findRecord(database, entity, data.id)?.updatedAt === data.updatedAt,
  );
  for (const { entity, data } of localOnlyPayloads) deleteRecords(database, entity, [data.id]);
  const transaction = localOnlyPayloads.flatMap(({ entity, data }) => (entity === 'transaction' ? data : []));
  const receipt = localOnlyPayloads.flatMap(({ entity, data }) => (entity === 'receipt' ? data : []));
  markStaleReceipts(database, { transaction, receipt });

  const imageIds = receipt.map(({ imageId }) => imageId);
  for (const imageId of imageIds) deleteImageUpload(database, imageId);
  return imageIds;
}
