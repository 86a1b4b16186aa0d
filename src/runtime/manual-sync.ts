/** What the owner can do from the sync status page. */
import { deleteRejectedAction } from '@/db/repositories/unsynced-actions';
import type { Actor } from '@/domain/permissions';

import type { Runtime } from './runtime';

/** Resolves to true if the push and a complete pull succeeded. */
export async function runFullSync({ stores, syncEngine }: Runtime): Promise<boolean> {
  const previousSyncAt = stores.device.getState().lastSyncAt;
  await syncEngine?.requestSync();
  const { isServerReachable, pullProgress } = stores.connection.getState();
  return isServerReachable && pullProgress === 1 && stores.device.getState().lastSyncAt !== previousSyncAt;
}

/** Resolves to false, with nothing changed, if the pull that `deleteRejectedAction` needs has failed. */
export async function discardRejectedAction(
  runtime: Runtime,
  actor: Actor,
  actionId: string,
): Promise<boolean> {
  if (!(await runFullSync(runtime))) return false;
  const imageIds = runtime.performAction(actor, (context) => deleteRejectedAction(context, actionId));
  await Promise.all(imageIds.map((imageId) => runtime.services.files.deleteImage(imageId)));
  return true;
}
