import { dropRightWhile } from 'es-toolkit';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { pushRecords } from '@/api/generated';
import type { Database } from '@/db/database';
import { updateDeviceState } from '@/db/repositories/device-state';
import { applyPushResults, listPendingEntries, type OutboxEntry } from '@/db/repositories/outbox';

import type { SyncContext } from './context';

const MAX_BATCH_SIZE = 500;
/** 16 kbit/s. With a fixed timeout, a full batch would fail for ever on a 2G connection. */
const MIN_UPLOAD_BYTES_PER_MS = 2;

/** Ends the batch between two actions where it can, so that other devices never see half a split payment. */
function readNextBatch(database: Database): OutboxEntry[] {
  const entries = listPendingEntries(database, MAX_BATCH_SIZE + 1);
  const splitActionId = entries[MAX_BATCH_SIZE]?.actionId;
  const wholeActions = dropRightWhile(entries, (entry) => entry.actionId === splitActionId);
  return wholeActions.length > 0 ? wholeActions : entries.slice(0, MAX_BATCH_SIZE);
}

export async function pushPendingRecords({
  database,
  client,
  clock,
  publishChanges,
}: SyncContext): Promise<void> {
  for (let batch = readNextBatch(database); batch.length > 0; batch = readNextBatch(database)) {
    const records = batch.map(({ sequence, actorId, payload }) => ({ sequence, actorId, ...payload }));
    const timeout = REQUEST_TIMEOUT_MS + Math.ceil(JSON.stringify(records).length / MIN_UPLOAD_BYTES_PER_MS);
    const { data } = await pushRecords({ client, body: { records }, timeout });
    clock.setServerTime(data.serverTime);
    // Otherwise the device would stay in use, with entries that the books lack, until a pull gets through.
    if (data.results.some(({ outcome }) => outcome === 'held'))
      updateDeviceState(database, { isRevoked: true });
    applyPushResults(database, data.results);
    publishChanges();
  }
}
