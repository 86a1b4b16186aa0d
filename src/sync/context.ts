import type { ApiClient } from '@/api/client';
import type { WriteContext } from '@/db/context';
import type { Database } from '@/db/database';
import type { Actor } from '@/domain/permissions';
import type { CoreServices } from '@/platform/services';
import type { Stores } from '@/stores';

import type { Clock } from './clock';

export interface DeviceContext {
  services: CoreServices;
  database: Database;
  stores: Stores;
  clock: Clock;
  /** Refreshes the device snapshot, and with it every open query. */
  publishChanges(): void;
  /** Runs `write` as one action of `actor`, publishes its changes and requests a sync. */
  performAction<Result>(
    actor: Actor,
    write: (context: WriteContext) => Result,
    limitApprovedBy?: string,
  ): Result;
}

export interface SyncContext extends DeviceContext {
  /** Carries the device token. Its requests are aborted when the sync engine stops. */
  client: ApiClient;
}
