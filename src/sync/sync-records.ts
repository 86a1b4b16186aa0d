import { hasErrorCode } from '@/api/errors';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import { requeueRejectedEntries } from '@/db/repositories/outbox';

import type { SyncContext } from './context';
import { uploadPendingImages } from './image-upload';
import { pullRemoteChanges } from './pull';
import { pushPendingRecords } from './push';
import { requeueAllRecords } from './server-restore';

/** `revoked` means that the server holds everything this device had, so that it is safe to wipe. */
export type SyncOutcome = 'synced' | 'revoked';

async function flushRevokedDevice(context: SyncContext): Promise<SyncOutcome> {
  context.database.transaction(() => {
    updateDeviceState(context.database, { isRevoked: true });
    requeueRejectedEntries(context.database);
  });
  context.publishChanges();
  await pushPendingRecords(context);
  await uploadPendingImages(context);
  return 'revoked';
}

/** Pushes, then pulls. A failed push skips the pull, which would pass over the records still pending. */
export async function syncRecords(context: SyncContext): Promise<SyncOutcome> {
  if (getDeviceState(context.database).isRevoked) return flushRevokedDevice(context);
  await pushPendingRecords(context);
  try {
    await pullRemoteChanges(context);
    return 'synced';
  } catch (error) {
    if (hasErrorCode(error, 'device_revoked')) return flushRevokedDevice(context);
    if (!hasErrorCode(error, 'cursor_invalid')) throw error;
    requeueAllRecords(context);
    return syncRecords(context);
  }
}
