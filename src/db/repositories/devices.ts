import { desc, eq } from 'drizzle-orm';

import { assertOwner } from '@/domain/permissions';
import type { Device } from '@/domain/records';

import type { ReadContext } from '../context';
import { devices } from '../schema';

/** Lists the device with `currentDeviceId` first and the revoked ones last, each group by its last contact. */
export function listShopDevices({ database, actor }: ReadContext, currentDeviceId: string): Device[] {
  assertOwner(actor);
  return database
    .select()
    .from(devices)
    .orderBy(devices.revoked, desc(eq(devices.id, currentDeviceId)), desc(devices.lastSeenAt))
    .all();
}
