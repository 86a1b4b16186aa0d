import { listRecords } from '@/db/record-store';
import { updateDeviceState } from '@/db/repositories/device-state';
import { enqueueRecords, requeueRejectedEntries, toOutboxPayload } from '@/db/repositories/outbox';
import { WRITABLE_ENTITIES } from '@/domain/records';

import { getBackgroundActor } from './background-action';
import type { SyncContext } from './context';

/** After the server was restored from a backup: queues every local record again and restarts the pull. */
export function requeueAllRecords({ database, services }: SyncContext): void {
  const origin = { actionId: services.crypto.createId(), actorId: getBackgroundActor(database).id };
  database.transaction(() => {
    for (const entity of WRITABLE_ENTITIES) {
      enqueueRecords(
        database,
        origin,
        listRecords(database, entity).map((record) => toOutboxPayload(entity, record)),
      );
    }
    requeueRejectedEntries(database);
    updateDeviceState(database, { pullCursor: null });
  });
}
