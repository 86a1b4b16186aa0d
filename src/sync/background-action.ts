import type { WriteContext } from '@/db/context';
import type { Database } from '@/db/database';
import { getShop } from '@/db/repositories/shop';
import { isOwner } from '@/domain/permissions';
import type { StaffMember } from '@/domain/records';

import type { DeviceContext } from './context';

/** Returns the member in whose name the device pushes the changes that no person made. */
export function getBackgroundActor(database: Database): StaffMember {
  const owner = getShop(database).members.find((member) => isOwner(member) && member.active);
  if (!owner) throw new Error('the business has no active member with role "owner"');
  return owner;
}

/** Runs `write` whether or not a PIN session is open. */
export function performBackgroundAction(device: DeviceContext, write: (context: WriteContext) => void): void {
  device.performAction(getBackgroundActor(device.database), write);
}
