import { asc, count, countDistinct, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { type SQLiteColumn, union } from 'drizzle-orm/sqlite-core';
import { keyBy, sortBy } from 'es-toolkit';

import type { PushResult } from '@/api/generated';
import type { Entity, RecordByEntity, WritableEntity } from '@/domain/records';

import { isAmong, selectRows } from '../bulk';
import type { Database } from '../database';
import { imageUploads, outbox, type OutboxPayload } from '../schema';

export type OutboxEntry = typeof outbox.$inferSelect;
type EntryOrigin = Pick<OutboxEntry, 'actionId' | 'actorId'>;
export type SyncState = 'pending' | 'synced' | 'conflict';

export function toOutboxPayload<E extends WritableEntity>(entity: E, data: RecordByEntity[E]): OutboxPayload {
  // TypeScript cannot narrow the union by a generic `entity`.
  return { entity, data } as OutboxPayload;
}

export function enqueueRecords(database: Database, origin: EntryOrigin, payloads: OutboxPayload[]): void {
  const entries = payloads.map((payload) => ({ ...origin, recordId: payload.data.id, payload }));
  database.insert(outbox).select(selectRows(outbox, entries)).run();
}

export function listPendingEntries(database: Database, limit: number): OutboxEntry[] {
  return database
    .select()
    .from(outbox)
    .where(isNull(outbox.rejectionCode))
    .orderBy(asc(outbox.sequence))
    .limit(limit)
    .all();
}

export function listPendingRecordIds(database: Database, entity: Entity): Set<string> {
  const rows = database
    .select({ recordId: outbox.recordId })
    .from(outbox)
    .where(sql`${outbox.rejectionCode} is null and ${outbox.payload} ->> '$.entity' = ${entity}`)
    .all();
  return new Set(rows.map((row) => row.recordId));
}

/** Removes the acknowledged entries. A rejected entry stays, with its code, and is not sent again. */
export function applyPushResults(database: Database, results: PushResult[]): void {
  database.transaction(() => {
    const acknowledgedSequences: number[] = [];
    for (const { sequence, outcome, code } of results) {
      if (outcome === 'rejected')
        database.update(outbox).set({ rejectionCode: code }).where(eq(outbox.sequence, sequence)).run();
      else acknowledgedSequences.push(sequence);
    }
    database.delete(outbox).where(isAmong(outbox.sequence, acknowledgedSequences)).run();
  });
}

/** Gives each entry a new sequence number, because the server answers a replayed one as before. */
function requeueEntries(database: Database, entries: OutboxEntry[]): void {
  for (const { actionId, actorId, payload } of sortBy(entries, ['sequence']))
    enqueueRecords(database, { actionId, actorId }, [payload]);
}

export function requeueRejectedEntries(database: Database): void {
  requeueEntries(database, database.delete(outbox).where(isNotNull(outbox.rejectionCode)).returning().all());
}

function getRecordKey({ entity, data }: OutboxPayload): string {
  return `${entity}:${data.id}`;
}

/**
 * Queues `payloads` first, then the pending and rejected entries again, because those may refer to them.
 * Each payload replaces the entries for its own and earlier versions of its record.
 */
export function prependRecords(database: Database, origin: EntryOrigin, payloads: OutboxPayload[]): void {
  const entries = database.delete(outbox).returning().all();
  const payloadByKey = keyBy(payloads, getRecordKey);
  const remainingEntries = entries.filter(
    ({ payload }) => payload.data.updatedAt > (payloadByKey[getRecordKey(payload)]?.data.updatedAt ?? 0),
  );
  enqueueRecords(database, origin, payloads);
  requeueEntries(database, remainingEntries);
}

/** Counts user actions, so that a sale with its audit entry, or a receipt with its photo, counts once. */
export function countUnsyncedActions(database: Database): { pendingCount: number; rejectedCount: number } {
  const pendingActions = union(
    database.select({ actionId: outbox.actionId }).from(outbox).where(isNull(outbox.rejectionCode)),
    database
      .select({ actionId: imageUploads.actionId })
      .from(imageUploads)
      .where(eq(imageUploads.stage, 'upload')),
  ).as('pending_actions');
  const pending = database.select({ actionCount: count() }).from(pendingActions).get();
  const rejected = database
    .select({ actionCount: countDistinct(outbox.actionId) })
    .from(outbox)
    .where(isNotNull(outbox.rejectionCode))
    .get();
  return { pendingCount: pending?.actionCount ?? 0, rejectedCount: rejected?.actionCount ?? 0 };
}

/** Returns the sync state of the record in `idColumn`, as a column of a query. */
export function selectSyncState(idColumn: SQLiteColumn): SQL<SyncState> {
  return sql<SyncState>`coalesce((
    select iif(rejection_code is null, 'pending', 'conflict') from ${outbox}
    where record_id = ${idColumn} order by sequence desc limit 1
  ), 'synced')`;
}
