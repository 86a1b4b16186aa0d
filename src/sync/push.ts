import { dropRightWhile } from 'es-toolkit';

import { pushRecords } from '@/api/generated';
import type { Database } from '@/db/database';
import { applyPushResults, listPendingEntries, type OutboxEntry } from '@/db/repositories/outbox';

import type { SyncContext } from './context';

const MAX_BATCH_SIZE = 500;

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
    const { data } = await pushRecords({ client, body: { records } });
    clock.setServerTime(data.serverTime);
    applyPushResults(database, data.results);
    publishChanges();
  }
}
