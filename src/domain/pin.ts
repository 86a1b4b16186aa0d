import { MINUTE_MS } from './dates';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = 15 * MINUTE_MS;
export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export type PinResult =
  | { outcome: 'accepted' }
  | { outcome: 'wrong'; remainingAttempts: number }
  | { outcome: 'locked'; remainingMs: number }
  /** The server is unreachable and this device has no verifier for the member yet. */
  | { outcome: 'needs_connection' };
