import { and, eq } from 'drizzle-orm';

import type { StaffMember } from '@/domain/records';

import type { Database } from '../database';
import { pinAttempts } from '../schema';

type PinAttempts = Pick<typeof pinAttempts.$inferSelect, 'failedAttempts' | 'lockedUntil'>;

export const NO_PIN_ATTEMPTS: PinAttempts = { failedAttempts: 0, lockedUntil: null };

/** Attempts at an earlier `pinVersion` do not count, so a PIN reset ends a lockout. */
export function getPinAttempts(database: Database, member: StaffMember): PinAttempts {
  const isCurrent = and(eq(pinAttempts.memberId, member.id), eq(pinAttempts.pinVersion, member.pinVersion));
  return database.select().from(pinAttempts).where(isCurrent).get() ?? NO_PIN_ATTEMPTS;
}

export function setPinAttempts(database: Database, member: StaffMember, attempts: PinAttempts): void {
  const row = { ...attempts, memberId: member.id, pinVersion: member.pinVersion };
  database
    .insert(pinAttempts)
    .values(row)
    .onConflictDoUpdate({ target: pinAttempts.memberId, set: row })
    .run();
}
