/** Signs this device in to a business and out of it. */
import type { DeviceLink } from '@/api/generated';
import { getRecord, storeRecords } from '@/db/record-store';
import { getLastBillSequence } from '@/db/repositories/bill-sequence';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import { countUnsyncedActions } from '@/db/repositories/outbox';
import { findShop } from '@/db/repositories/shop';
import { SIGNED_OUT_SESSION, type SignOutReason } from '@/stores';
import { startSyncEngine } from '@/sync/engine';

import { deletePinVerifier, pruneStaleVerifiers } from './pin-verifier';
import type { Runtime } from './runtime';

const DEVICE_TOKEN_KEY = 'device-token';

export function hasUnsyncedRecords({ database }: Runtime): boolean {
  const { pendingCount, rejectedCount } = countUnsyncedActions(database);
  return pendingCount + rejectedCount > 0 || getDeviceState(database).isResyncing;
}

function activateLink(runtime: Runtime, deviceToken: string): void {
  const { stores, services } = runtime;
  stores.session.setState({ deviceToken, accountSession: null, signOutReason: null });
  const engine = startSyncEngine(
    runtime,
    deviceToken,
    (reason) => void unlinkDevice(runtime, reason).catch(services.reportError),
  );
  const unsubscribeFromShop = stores.device.subscribe((snapshot, previous) => {
    if (snapshot.shop !== previous.shop) pruneStaleVerifiers(runtime).catch(services.reportError);
  });
  runtime.syncEngine = { ...engine, stop: () => engine.stop().finally(unsubscribeFromShop) };
}

/** Keychain entries outlive a reinstall on iOS, so a token counts only together with a linked database. */
export async function resumeDeviceLink(runtime: Runtime): Promise<void> {
  const deviceToken = await runtime.services.secrets.getItem(DEVICE_TOKEN_KEY);
  if (deviceToken === null) return;
  if (getDeviceState(runtime.database).deviceId === null)
    await runtime.services.secrets.deleteItem(DEVICE_TOKEN_KEY);
  else activateLink(runtime, deviceToken);
}

/** With `isRestoring`, the app shows progress instead of figures until the first pull is complete. */
export function storeLinkRecords(
  { database, publishChanges }: Runtime,
  link: DeviceLink,
  isRestoring: boolean,
): void {
  database.transaction(() => {
    // A kept version can be newer than the server's; the first sync settles that.
    if (findShop(database) === null) {
      storeRecords(database, 'business', [link.business]);
      storeRecords(database, 'settings', [link.settings]);
    }
    storeRecords(database, 'staffMember', link.staffMembers);
    storeRecords(database, 'device', link.devices);
    updateDeviceState(database, {
      deviceId: link.deviceId,
      isRestoring,
      isRevoked: false,
      lastBillSequence: getLastBillSequence(
        database,
        getRecord(database, 'device', link.deviceId).billSeries,
      ),
    });
  });
  publishChanges();
}

/** Keeps a wipe from overlapping another one, or from deleting a link that was made meanwhile. */
async function changeLink({ linkMutex }: Runtime, change: () => Promise<void>): Promise<void> {
  await linkMutex.acquire();
  await change().finally(() => linkMutex.release());
}

export function storeDeviceLink(runtime: Runtime, link: DeviceLink, isRestoring: boolean): Promise<void> {
  return changeLink(runtime, async () => {
    const keptBusinessId = findShop(runtime.database)?.business.id;
    if (keptBusinessId !== undefined && keptBusinessId !== link.business.id) await wipeLocalData(runtime);
    await runtime.services.secrets.setItem(DEVICE_TOKEN_KEY, link.deviceToken);
    storeLinkRecords(runtime, link, isRestoring);
    activateLink(runtime, link.deviceToken);
  });
}

/** The database goes last: until then, a wipe that was interrupted starts again at the next sync. */
async function wipeLocalData(runtime: Runtime): Promise<void> {
  const members = findShop(runtime.database)?.members ?? [];
  await runtime.services.files.deleteAllFiles();
  await Promise.all(members.map((member) => deletePinVerifier(runtime, member.id)));
  await runtime.eraseDatabase();
}

function shouldKeepData(runtime: Runtime, reason: SignOutReason): boolean {
  // A server that was restored from before this device's link also lacks the records that it has synced.
  if (reason === 'tokenInvalid') return true;
  return reason !== 'accountDeleted' && hasUnsyncedRecords(runtime);
}

/** Wipes the device, unless the server may lack its records: those wait, encrypted, for the next sign-in. */
export function unlinkDevice(runtime: Runtime, reason: SignOutReason): Promise<void> {
  return changeLink(runtime, async () => {
    await runtime.syncEngine?.stop();
    runtime.syncEngine = null;
    runtime.stores.session.setState({ ...SIGNED_OUT_SESSION, signOutReason: reason });

    if (shouldKeepData(runtime, reason)) updateDeviceState(runtime.database, { deviceId: null });
    else await wipeLocalData(runtime);
    await runtime.services.secrets.deleteItem(DEVICE_TOKEN_KEY);
    runtime.publishChanges();
  });
}
