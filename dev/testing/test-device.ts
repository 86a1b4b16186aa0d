import type { ReadContext, WriteContext } from '@/db/context';
import type { Database } from '@/db/database';
import { refreshProjections } from '@/db/projections';
import { storeRecords } from '@/db/record-store';
import type { Actor } from '@/domain/permissions';
import type { Entity, RecordByEntity } from '@/domain/records';
import type { CoreServices } from '@/platform/services';
import { storeLinkRecords } from '@/runtime/device-link';
import { createRuntime, type Runtime } from '@/runtime/runtime';

import { createManualClock, type ManualClock } from './manual-clock';
import { createMemoryServices } from './memory-services';
import { DEVICE_LINK, NOW, OWNER, STAFF } from './test-shop';

/** Calls repository functions as one member: `owner.write(voidTransaction, id, 'Typo')`. */
export interface TestSession {
  read<Arguments extends unknown[], Result>(
    read: (context: ReadContext, ...args: Arguments) => Result,
    ...args: Arguments
  ): Result;
  write<Arguments extends unknown[], Result>(
    write: (context: WriteContext, ...args: Arguments) => Result,
    ...args: Arguments
  ): Result;
}

export interface TestDevice {
  runtime: Runtime;
  database: Database;
  clock: ManualClock;
  owner: TestSession;
  staff: TestSession;
  /** Stores records as already synced, without the rules of the repositories. */
  seed<E extends Entity>(entity: E, records: RecordByEntity[E][]): void;
}

export function createTestSession(runtime: Runtime, actor: Actor): TestSession {
  return {
    read: (read, ...args) =>
      read({ database: runtime.database, actor, now: runtime.clock.getTime() }, ...args),
    write: (write, ...args) => runtime.performAction(actor, (context) => write(context, ...args)),
  };
}

/** A device of the test shop on real SQLite, with its clock stopped at `NOW` and no sync engine. */
export async function createTestDevice(serviceOverrides: Partial<CoreServices> = {}): Promise<TestDevice> {
  const clock = createManualClock(NOW);
  const runtime = await createRuntime(createMemoryServices({ systemClock: clock, ...serviceOverrides }));
  const { database } = runtime;
  storeLinkRecords(runtime, DEVICE_LINK, false);
  return {
    runtime,
    database,
    clock,
    owner: createTestSession(runtime, OWNER),
    staff: createTestSession(runtime, STAFF),
    seed: (entity, records) => {
      database.transaction(() => {
        storeRecords(database, entity, records);
        refreshProjections(database);
      });
      runtime.publishChanges();
    },
  };
}
