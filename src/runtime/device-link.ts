/** Signs this device in to a business and out of it. */
import type { DeviceLink } from '@/api/generated';
import { storeRecords } from '@/db/record-store';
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
  return pendingCount + rejectedCount > 0;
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
    storeRecords(database, 'business', [link.business]);
    storeRecords(database, 'settings', [link.settings]);
    storeRecords(database, 'staffMember', link.staffMembers);
    storeRecords(database, 'device', link.devices);
    updateDeviceState(database, {
      deviceId: link.deviceId,
      isRestoring,
      isRevoked: false,
      lastBillSequence: 0,
    });
  });
  publishChanges();
}

export async function storeDeviceLink(
  runtime: Runtime,
  link: DeviceLink,
  isRestoring: boolean,
): Promise<void> {
  const keptBusinessId = findShop(runtime.database)?.business.id;
  if (keptBusinessId !== undefined && keptBusinessId !== link.business.id) await wipeLocalData(runtime);
  await runtime.services.secrets.setItem(DEVICE_TOKEN_KEY, link.deviceToken);
  storeLinkRecords(runtime, link, isRestoring);
  activateLink(runtime, link.deviceToken);
}

/** The database goes last: until then, a wipe that was interrupted starts again at the next sync. */
async function wipeLocalData(runtime: Runtime): Promise<void> {
  const members = findShop(runtime.database)?.members ?? [];
  await runtime.services.files.deleteAllFiles();
  await Promise.all(members.map((member) => deletePinVerifier(runtime, member.id)));
  await runtime.eraseDatabase();
}

/** Wipes the device, unless it has records that the server lacks: those wait, encrypted, for the next sign-in. */
export async function unlinkDevice(runtime: Runtime, reason: SignOutReason): Promise<void> {
  await runtime.syncEngine?.stop();
  runtime.syncEngine = null;
  runtime.stores.session.setState({ ...SIGNED_OUT_SESSION, signOutReason: reason });

  if (reason !== 'accountDeleted' && hasUnsyncedRecords(runtime))
    updateDeviceState(runtime.database, { deviceId: null });
  else await wipeLocalData(runtime);
  await runtime.services.secrets.deleteItem(DEVICE_TOKEN_KEY);
  runtime.publishChanges();
}
