import type { RecordByEntity, WritableEntity } from '@/domain/records';

import type { WriteContext } from './context';
import { findRecord, findRecords, storeRecords } from './record-store';
import { enqueueRecords, toOutboxPayload } from './repositories/outbox';

type RecordFields<E extends WritableEntity> = Omit<RecordByEntity[E], 'updatedAt'> & { id: string };

function buildVersion<E extends WritableEntity>(
  fields: RecordFields<E>,
  now: number,
  storedAt = 0,
): RecordByEntity[E] {
  // An edit must outrank the version that it changes, even when this device's clock is behind.
  const updatedAt = Math.max(now, storedAt + 1);
  // TypeScript cannot undo `Omit` on a generic type.
  return { ...fields, updatedAt } as RecordByEntity[E];
}

function storeAndEnqueue<E extends WritableEntity>(
  context: WriteContext,
  entity: E,
  records: RecordByEntity[E][],
): void {
  const payloads = records.map((record) => toOutboxPayload(entity, record));
  storeRecords(context.database, entity, records);
  enqueueRecords(context.database, { actionId: context.actionId, actorId: context.actor.id }, payloads);
  for (const payload of payloads) context.savedRecords.push(payload);
}

/** Stores a new or changed record and queues it for upload. */
export function saveRecord<E extends WritableEntity>(
  context: WriteContext,
  entity: E,
  fields: RecordFields<E>,
): RecordByEntity[E] {
  const record = buildVersion<E>(
    fields,
    context.now,
    findRecord(context.database, entity, fields.id)?.updatedAt,
  );
  storeAndEnqueue(context, entity, [record]);
  return record;
}

/** The bulk form of `saveRecord`, for records with distinct ids. */
export function saveRecords<E extends WritableEntity>(
  context: WriteContext,
  entity: E,
  drafts: RecordFields<E>[],
): void {
  const ids = drafts.map((fields) => fields.id);
  const storedTimes = new Map(
    findRecords(context.database, entity, ids).map(({ id, updatedAt }) => [id, updatedAt]),
  );
  const records = drafts.map((fields) => buildVersion<E>(fields, context.now, storedTimes.get(fields.id)));
  storeAndEnqueue(context, entity, records);
}
