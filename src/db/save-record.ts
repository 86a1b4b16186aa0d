import type { RecordByEntity, WritableEntity } from '@/domain/records';

import type { WriteContext } from './context';
import { findRecord, storeRecords } from './record-store';
import { enqueueRecords, toOutboxPayload } from './repositories/outbox';

/** Stores a new or changed record and queues it for upload. */
export function saveRecord<E extends WritableEntity>(
  context: WriteContext,
  entity: E,
  fields: Omit<RecordByEntity[E], 'updatedAt'> & { id: string },
): RecordByEntity[E] {
  const storedVersion = findRecord(context.database, entity, fields.id);
  // An edit must outrank the version that it changes, even when this device's clock is behind.
  const updatedAt = Math.max(context.now, (storedVersion?.updatedAt ?? 0) + 1);
  // TypeScript cannot undo `Omit` on a generic type.
  const record = { ...fields, updatedAt } as RecordByEntity[E];
  const payload = toOutboxPayload(entity, record);

  storeRecords(context.database, entity, [record]);
  enqueueRecords(context.database, { actionId: context.actionId, actorId: context.actor.id }, [payload]);
  context.savedRecords.push(payload);
  return record;
}
