/**
 * The resync after the server was restored from a backup: pulls everything, then uploads what the server lacks.
 * Its progress is stored, so it continues after a restart, and the device stays usable meanwhile.
 */
import { keyBy, sortBy } from 'es-toolkit';

import { type Changes, listReceiptImages } from '@/api/generated';
import type { Database } from '@/db/database';
import { deleteRecords, storeRecords } from '@/db/record-store';
import { updateDeviceState } from '@/db/repositories/device-state';
import { enqueueImageUpload, listCurrentImages, type ReceiptImage } from '@/db/repositories/image-uploads';
import { prependRecords, toOutboxPayload } from '@/db/repositories/outbox';
import {
  confirmAllRecords,
  confirmRecords,
  listUnconfirmedRecords,
  markAllRecordsUnconfirmed,
} from '@/db/repositories/unconfirmed-records';
import { canReplaceVersion } from '@/domain/conflicts';
import { type RecordByEntity, WRITABLE_ENTITIES, type WritableEntity } from '@/domain/records';

import { getBackgroundActor } from './background-action';
import type { SyncContext } from './context';

export function startResync(database: Database): void {
  database.transaction(() => {
    markAllRecordsUnconfirmed(database);
    updateDeviceState(database, { isResyncing: true, pullCursor: null });
  });
}

/** Confirms and returns the `pulledRecords` that are not older than their local version. */
export function confirmCurrentRecords<E extends WritableEntity>(
  database: Database,
  entity: E,
  pulledRecords: RecordByEntity[E][],
): RecordByEntity[E][] {
  const ids = pulledRecords.map((record) => record.id);
  const localById = keyBy(listUnconfirmedRecords(database, entity, ids), (record) => record.id);
  const currentRecords = pulledRecords.filter((pulled) => {
    const local = localById[pulled.id];
    return local === undefined || !canReplaceVersion(pulled, local);
  });
  confirmRecords(database, entity, currentRecords);
  return currentRecords;
}

/** Only the server writes these records, so its version always stands. */
export function confirmServerRecords(database: Database, changes: Changes): void {
  confirmRecords(database, 'staffMember', changes.staffMember);
  confirmRecords(database, 'device', changes.device);
  for (const batch of changes.retentionBatch) confirmRecords(database, 'carryForward', batch.carryForwards);
}

/**
 * The backup holds the records that a later carry-forward replaced, so keeping that one would count them twice.
 * Later members and devices stay, disabled, because entries name them.
 */
export function discardLostServerRecords(database: Database): void {
  const carryForwardIds = listUnconfirmedRecords(database, 'carryForward').map(({ id }) => id);
  const members = listUnconfirmedRecords(database, 'staffMember').map((member) => ({
    ...member,
    active: false,
  }));
  const devices = listUnconfirmedRecords(database, 'device').map((device) => ({ ...device, revoked: true }));
  deleteRecords(database, 'carryForward', carryForwardIds);
  storeRecords(database, 'staffMember', members);
  storeRecords(database, 'device', devices);
}

/** Asks the server, because another device may have uploaded a receipt whose image only this one has. */
async function listLostImages({ database, client, services }: SyncContext): Promise<ReceiptImage[]> {
  const { data } = await listReceiptImages({ client });
  const uploadedIds = new Set(data.imageIds);
  const lostIds = new Set<string>();
  for (const { imageId } of listCurrentImages(database)) {
    if (!uploadedIds.has(imageId) && (await services.files.findImage(imageId))) lostIds.add(imageId);
  }
  // Read again, because a receipt may have been retaken meanwhile.
  return listCurrentImages(database).filter(({ imageId }) => lostIds.has(imageId));
}

/** Queues the lost records in the name of an owner whom the server knows, who may push anyone's records. */
export async function finishResync(context: SyncContext): Promise<void> {
  const { database, services } = context;
  const images = await listLostImages(context);
  database.transaction(() => {
    const actionId = services.crypto.createId();
    const payloads = WRITABLE_ENTITIES.flatMap((entity) =>
      sortBy(listUnconfirmedRecords(database, entity), ['updatedAt']).map((record) =>
        toOutboxPayload(entity, record),
      ),
    );
    prependRecords(database, { actionId, actorId: getBackgroundActor(database).id }, payloads);
    for (const image of images) enqueueImageUpload({ database, actionId }, image);
    confirmAllRecords(database);
    updateDeviceState(database, { isResyncing: false });
  });
  context.publishChanges();
}
