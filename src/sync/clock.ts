import type { Database } from '@/db/database';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import type { Deadline } from '@/db/schema';
import type { SystemClock } from '@/platform/services';

/** Network latency makes each measured offset differ a little; ignoring that keeps timestamps in order. */
const OFFSET_TOLERANCE_MS = 2000;

export interface Clock {
  /** The device's time, corrected by the last known server offset. Records carry this time. */
  getTime(): number;
  /**
   * For PIN lockouts, which a changed device clock must not end. The deadline passes once the app has run for
   * `durationMs`, or once the trusted time reaches it: the last server time plus the app's uptime since.
   */
  createDeadline(durationMs: number): Deadline;
  getRemainingMs(deadline: Deadline): number;
  setServerTime(serverTime: number): void;
}

export function createClock(database: Database, systemClock: SystemClock): Clock {
  const state = getDeviceState(database);
  let clockOffsetMs = state.clockOffsetMs;
  let trustedOffsetMs = state.trustedTime - systemClock.getMonotonicTime();
  const uptimeOffsetMs = state.uptimeMs - systemClock.getMonotonicTime();

  const getTime = (): number => systemClock.getWallTime() + clockOffsetMs;

  /** Stores each reading, so that it survives a restart. */
  function readDeadlineClocks(): Deadline {
    const monotonicTime = systemClock.getMonotonicTime();
    const reading = {
      trustedTime: Math.round(monotonicTime + trustedOffsetMs),
      uptimeMs: Math.round(monotonicTime + uptimeOffsetMs),
    };
    updateDeviceState(database, reading);
    return reading;
  }

  return {
    getTime,

    createDeadline: (durationMs) => {
      const { trustedTime, uptimeMs } = readDeadlineClocks();
      // The trusted time lags by the time that the app was closed, and jumps ahead at the next sync.
      return { trustedTime: Math.max(trustedTime, getTime()) + durationMs, uptimeMs: uptimeMs + durationMs };
    },

    getRemainingMs: (deadline) => {
      const { trustedTime, uptimeMs } = readDeadlineClocks();
      return Math.max(0, Math.min(deadline.trustedTime - trustedTime, deadline.uptimeMs - uptimeMs));
    },

    setServerTime: (serverTime) => {
      const measuredOffsetMs = serverTime - systemClock.getWallTime();
      if (Math.abs(measuredOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) clockOffsetMs = measuredOffsetMs;
      trustedOffsetMs = serverTime - systemClock.getMonotonicTime();
      updateDeviceState(database, { clockOffsetMs, trustedTime: serverTime });
    },
  };
}
