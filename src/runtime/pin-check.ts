/** Checks a PIN with the server when it answers and locally otherwise. Both paths count towards one lockout. */
import { compact } from 'es-toolkit';

import { INTERACTIVE_TIMEOUT_MS } from '@/api/client';
import { getErrorBody, isServerUnreachable } from '@/api/errors';
import { verifyPin } from '@/api/generated';
import { getPinAttempts, NO_PIN_ATTEMPTS, setPinAttempts } from '@/db/repositories/pin-attempts';
import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS, type PinResult } from '@/domain/pin';
import type { StaffMember } from '@/domain/records';

import { deletePinVerifier, matchPinVerifier, storePinVerifier } from './pin-verifier';
import type { Runtime } from './runtime';

/** Short, because a customer is waiting and the local verifier can answer instead. */
const PIN_REQUEST_TIMEOUT_MS = 4000;

export function getLockoutRemainingMs({ database, clock }: Runtime, member: StaffMember): number {
  const serverDeadline = member.lockedUntil && { trustedTime: member.lockedUntil, uptimeMs: Infinity };
  const deadlines = compact([getPinAttempts(database, member).lockedUntil, serverDeadline]);
  return Math.max(0, ...deadlines.map(clock.getRemainingMs));
}

/** Converts the server's refusal of a PIN to a result, and rethrows any other `error`. */
export function toRefusedPinResult(error: unknown): PinResult {
  const body = getErrorBody(error);
  if (body?.code === 'wrong_pin')
    return { outcome: 'wrong', remainingAttempts: body.details.remainingAttempts ?? MAX_PIN_ATTEMPTS };
  if (body?.code === 'member_locked')
    return { outcome: 'locked', remainingMs: (body.details.retryAfterSeconds ?? 0) * 1000 };
  throw error;
}

async function checkPinOnServer(
  runtime: Runtime,
  member: StaffMember,
  pin: string,
  timeout: number,
): Promise<PinResult> {
  const { stores } = runtime;
  try {
    const { data } = await verifyPin({
      client: runtime.getClient('device'),
      body: { memberId: member.id, pin },
      timeout,
    });
    await storePinVerifier(
      runtime,
      { id: member.id, pinVersion: data.pinVersion, deviceId: stores.device.getState().deviceId },
      pin,
    );
    // An owner who approves one action in another member's session leaves no token behind.
    if (stores.session.getState().memberId === member.id)
      stores.session.setState({ ownerToken: data.ownerToken });
    return { outcome: 'accepted' };
  } catch (error) {
    return toRefusedPinResult(error);
  }
}

function toLocalPinResult(isLocalMatch: boolean | null): PinResult {
  if (isLocalMatch === null) return { outcome: 'needs_connection' };
  return isLocalMatch ? { outcome: 'accepted' } : { outcome: 'wrong', remainingAttempts: MAX_PIN_ATTEMPTS };
}

async function matchPin(runtime: Runtime, member: StaffMember, pin: string): Promise<PinResult> {
  const isLocalMatch = await matchPinVerifier(runtime, member, pin);
  const hasVerifier = isLocalMatch !== null;
  if (hasVerifier && !runtime.stores.connection.getState().hasNetwork) return toLocalPinResult(isLocalMatch);
  try {
    const timeout = hasVerifier ? PIN_REQUEST_TIMEOUT_MS : INTERACTIVE_TIMEOUT_MS;
    const result = await checkPinOnServer(runtime, member, pin, timeout);
    // The PIN has changed since the last pull.
    if (isLocalMatch && result.outcome === 'wrong') await deletePinVerifier(runtime, member.id);
    return result;
  } catch (error) {
    // The sync engine handles a revoked device or an invalid token.
    void runtime.syncEngine?.requestSync();
    if (!isServerUnreachable(error)) throw error;
    return toLocalPinResult(isLocalMatch);
  }
}

function recordAttempt(runtime: Runtime, member: StaffMember, result: PinResult): PinResult {
  const { database, clock } = runtime;
  if (result.outcome === 'accepted') setPinAttempts(database, member, NO_PIN_ATTEMPTS);
  if (result.outcome === 'locked') {
    setPinAttempts(database, member, {
      failedAttempts: 0,
      lockedUntil: clock.createDeadline(result.remainingMs),
    });
  }
  if (result.outcome !== 'wrong') return result;

  const remainingAttempts = Math.min(
    result.remainingAttempts,
    MAX_PIN_ATTEMPTS - getPinAttempts(database, member).failedAttempts - 1,
  );
  if (remainingAttempts <= 0)
    return recordAttempt(runtime, member, { outcome: 'locked', remainingMs: PIN_LOCKOUT_MS });
  setPinAttempts(database, member, {
    failedAttempts: MAX_PIN_ATTEMPTS - remainingAttempts,
    lockedUntil: null,
  });
  return { outcome: 'wrong', remainingAttempts };
}

export async function checkPin(runtime: Runtime, member: StaffMember, pin: string): Promise<PinResult> {
  const remainingMs = getLockoutRemainingMs(runtime, member);
  if (remainingMs > 0) return { outcome: 'locked', remainingMs };
  return recordAttempt(runtime, member, await matchPin(runtime, member, pin));
}
