import { pullChanges, type PullResponse } from '@/api/generated';
import type { Database } from '@/db/database';
import { refreshProjections } from '@/db/projections';
import { storeRecords } from '@/db/record-store';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import { listPendingRecordIds } from '@/db/repositories/outbox';
import { evaluateStaleReceipts } from '@/db/repositories/receipt-evaluation';
import { findStaleReceiptId, markStaleReceipts } from '@/db/repositories/stale-receipts';
import { type RecordByEntity, WRITABLE_ENTITIES, type WritableEntity } from '@/domain/records';

import { performBackgroundAction } from './background-action';
import type { SyncContext } from './context';
import { applyRetentionBatch } from './retention';
import { confirmCurrentRecords, confirmServerRecords, discardLostServerRecords } from './server-restore';

/** Skips a record with a pending change: after that push, the server sends whichever version won. */
function storePulledRecords<E extends WritableEntity>(
  database: Database,
  entity: E,
  records: RecordByEntity[E][],
): void {
  if (records.length === 0) return;
  const pendingIds = listPendingRecordIds(database, entity);
  storeRecords(
    database,
    entity,
    records.filter((record) => !pendingIds.has(record.id)),
  );
}

/** Stores a page and its cursor atomically. Returns the ids of the images that retention has expired. */
function applyPage(
  database: Database,
  { changes, cursor, remainingCount, serverTime }: PullResponse,
): string[] {
  return database.transaction(() => {
    const { isRestoring: wasRestoring, isResyncing } = getDeviceState(database);
    storeRecords(database, 'staffMember', changes.staffMember);
    storeRecords(database, 'device', changes.device);
    for (const entity of WRITABLE_ENTITIES) {
      const records = isResyncing
        ? confirmCurrentRecords(database, entity, changes[entity])
        : changes[entity];
      storePulledRecords(database, entity, records);
      // The devices that wrote the restored records have already evaluated them.
      if (!wasRestoring) markStaleReceipts(database, { [entity]: records });
    }
    const expiredImageIds = changes.retentionBatch.flatMap((batch) => applyRetentionBatch(database, batch));
    if (isResyncing) confirmServerRecords(database, changes);
    if (isResyncing && remainingCount === 0) discardLostServerRecords(database);
    const isRestoring = wasRestoring && remainingCount > 0;
    if (!isRestoring) refreshProjections(database);
    updateDeviceState(database, { pullCursor: cursor, isRestoring, lastSyncAt: serverTime });
    return expiredImageIds;
  });
}

/** Waits for pending receipts, whose conflicts the server decides; the sync that pushes them ends here too. */
function evaluatePulledChanges(context: SyncContext): void {
  const { database } = context;
  if (findStaleReceiptId(database) !== null && listPendingRecordIds(database, 'receipt').size === 0)
    performBackgroundAction(context, evaluateStaleReceipts);
}

export async function pullRemoteChanges(context: SyncContext): Promise<void> {
  const { database, client, clock, stores, services } = context;
  let pulledCount = 0;
  let remainingCount: number;
  do {
    const { pullCursor, isRestoring } = getDeviceState(database);
    const { data: page } = await pullChanges({ client, query: { since: pullCursor } });
    clock.setServerTime(page.serverTime);
    const expiredImageIds = applyPage(database, page);

    const pageRecordCount = Object.values(page.changes).flat().length;
    pulledCount += pageRecordCount;
    remainingCount = page.remainingCount;
    stores.connection.setState({
      pullProgress: remainingCount === 0 ? 1 : pulledCount / (pulledCount + remainingCount),
    });
    stores.device.setState({ lastSyncAt: page.serverTime });
    if (pageRecordCount > 0 || isRestoring) context.publishChanges();
    await Promise.all(expiredImageIds.map((imageId) => services.files.deleteImage(imageId)));
  } while (remainingCount > 0);
  evaluatePulledChanges(context);
}
