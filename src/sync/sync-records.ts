import { hasErrorCode } from '@/api/errors';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import { requeueRejectedEntries } from '@/db/repositories/outbox';

import type { SyncContext } from './context';
import { uploadPendingImages } from './image-upload';
import { pullRemoteChanges } from './pull';
import { pushPendingRecords } from './push';
import { finishResync, startResync } from './server-restore';

/** `revoked` means that the server holds everything this device had, so that it is safe to wipe. */
export type SyncOutcome = 'synced' | 'revoked';

async function flushRevokedDevice(context: SyncContext): Promise<SyncOutcome> {
  context.database.transaction(() => {
    // A revoked device cannot pull, so its resync could never finish.
    updateDeviceState(context.database, { isRevoked: true, isResyncing: false });
    requeueRejectedEntries(context.database);
  });
  context.publishChanges();
  await pushPendingRecords(context);
  await uploadPendingImages(context);
  return 'revoked';
}

/** Pushes, then pulls. A failed push skips the pull, which would pass over the records still pending. */
export async function syncRecords(context: SyncContext): Promise<SyncOutcome> {
  const { database } = context;
  await pushPendingRecords(context);
  if (getDeviceState(database).isRevoked) return flushRevokedDevice(context);
  try {
    await pullRemoteChanges(context);
    if (!getDeviceState(database).isResyncing) return 'synced';
    await finishResync(context);
  } catch (error) {
    if (hasErrorCode(error, 'device_revoked')) return flushRevokedDevice(context);
    if (!hasErrorCode(error, 'cursor_invalid')) throw error;
    startResync(database);
  }
  return syncRecords(context);
}
