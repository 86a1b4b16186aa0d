import { isEqual, Mutex, pick } from 'es-toolkit';

import { type ApiClient, createApiClient, INTERACTIVE_TIMEOUT_MS } from '@/api/client';
import { runAction } from '@/db/action';
import { createDatabase, type Database, migrateDatabase } from '@/db/database';
import { getDeviceState } from '@/db/repositories/device-state';
import { countUnsyncedActions } from '@/db/repositories/outbox';
import { findShop } from '@/db/repositories/shop';
import { toLocalDate } from '@/domain/dates';
import type { CoreServices } from '@/platform/services';
import { createStores, type DeviceSnapshot } from '@/stores';
import { type Clock, createClock } from '@/sync/clock';
import type { DeviceContext } from '@/sync/context';
import type { SyncEngine } from '@/sync/engine';

/** One device's database, stores and sync engine: everything below the screens. */
export interface Runtime extends DeviceContext {
  /** Null while the device is signed out. */
  syncEngine: SyncEngine | null;
  /** Held while the device is being linked or unlinked. */
  linkMutex: Mutex;
  /** Returns a client, for a request that a person waits on, with the current token of that kind. */
  getClient(tokenKind: 'none' | 'account' | 'device' | 'owner'): ApiClient;
  eraseDatabase(): Promise<void>;
}

const SNAPSHOT_FIELDS = [
  'deviceId',
  'isRestoring',
  'isRevoked',
  'isChecklistDismissed',
  'appearance',
  'lastSyncAt',
] as const;

function readSnapshot(database: Database, clock: Clock, previous?: DeviceSnapshot): DeviceSnapshot {
  const shop = findShop(database);
  return {
    ...pick(getDeviceState(database), SNAPSHOT_FIELDS),
    ...countUnsyncedActions(database),
    // Most screens subscribe to the shop, so it keeps its identity while it is unchanged.
    shop: previous && isEqual(shop, previous.shop) ? previous.shop : shop,
    today: toLocalDate(clock.getTime()),
    dataVersion: (previous?.dataVersion ?? 0) + 1,
  };
}

/** Opens and migrates the database. The runtime starts signed out; `resumeDeviceLink` signs it in. */
export async function createRuntime(services: CoreServices): Promise<Runtime> {
  const connection = await services.openDatabase();
  const database = createDatabase(connection);
  await migrateDatabase(database);
  const clock = createClock(database, services.systemClock);
  const stores = createStores(readSnapshot(database, clock));

  const runtime: Runtime = {
    services,
    database,
    stores,
    clock,
    syncEngine: null,
    linkMutex: new Mutex(),

    publishChanges: () => stores.device.setState((previous) => readSnapshot(database, clock, previous)),

    performAction: (actor, write, limitApprovedBy) => {
      const { deviceId, isRevoked } = stores.device.getState();
      if (deviceId === null || isRevoked)
        throw new Error(
          `performAction needs a linked device, got deviceId=${deviceId}, isRevoked=${isRevoked}`,
        );
      const { createId } = services.crypto;
      const result = runAction(
        {
          database,
          actor,
          deviceId,
          createId,
          now: clock.getTime(),
          limitApprovedBy: limitApprovedBy ?? null,
        },
        write,
      );
      runtime.publishChanges();
      void runtime.syncEngine?.requestSync();
      return result;
    },

    getClient: (tokenKind) => {
      const { accountSession, deviceToken, ownerToken } = stores.session.getState();
      const tokens = {
        none: null,
        account: accountSession?.sessionToken,
        device: deviceToken,
        owner: ownerToken,
      };
      return createApiClient(services.apiUrl, { token: tokens[tokenKind], timeout: INTERACTIVE_TIMEOUT_MS });
    },

    eraseDatabase: async () => {
      await connection.erase();
      await migrateDatabase(database);
    },
  };
  return runtime;
}
