import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { deviceState } from '../schema';

export type DeviceState = Omit<typeof deviceState.$inferSelect, 'id'>;

const ROW_ID = 1;

const getStateQuery = definePreparedQuery((database) => database.select().from(deviceState));

export function getDeviceState(database: Database): DeviceState {
  return (
    getStateQuery(database).get() ?? database.insert(deviceState).values({ id: ROW_ID }).returning().get()
  );
}

export function updateDeviceState(database: Database, changes: Partial<DeviceState>): void {
  database
    .insert(deviceState)
    .values({ id: ROW_ID, ...changes })
    .onConflictDoUpdate({ target: deviceState.id, set: changes })
    .run();
}
