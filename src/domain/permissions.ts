import { toLocalDate, toTimestamp } from './dates';
import type { StaffMember } from './records';

export type Actor = Pick<StaffMember, 'id' | 'role'>;

export class PermissionError extends Error {}

export function isOwner(actor: Actor): boolean {
  return actor.role === 'owner';
}

export function assertOwner(actor: Actor): void {
  if (!isOwner(actor)) throw new PermissionError(`actor.role must be "owner", got "${actor.role}"`);
}

/** Returns the earliest timestamp whose records `actor` may see: staff see today only. */
export function getVisibleSince(actor: Actor, now: number): number {
  return isOwner(actor) ? 0 : toTimestamp(toLocalDate(now));
}
