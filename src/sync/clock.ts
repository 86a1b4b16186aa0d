import type { Database } from '@/db/database';
import { getDeviceState, updateDeviceState } from '@/db/repositories/device-state';
import type { SystemClock } from '@/platform/services';

/** Network latency makes each measured offset differ a little; ignoring that keeps timestamps in order. */
const OFFSET_TOLERANCE_MS = 2000;

export interface Clock {
  /** The device's time, corrected by the last known server offset. Records carry this time. */
  getTime(): number;
  /**
   * The last server time plus the time that the app has run since. It can lag but never lead, and changing the
   * device's clock does not move it, so PIN lockouts use it. Each reading is stored, to survive a restart.
   */
  readTrustedTime(): number;
  setServerTime(serverTime: number): void;
}

export function createClock(database: Database, systemClock: SystemClock): Clock {
  const state = getDeviceState(database);
  let clockOffsetMs = state.clockOffsetMs;
  let trustedOffsetMs = state.trustedTime - systemClock.getMonotonicTime();

  return {
    getTime: () => systemClock.getWallTime() + clockOffsetMs,

    readTrustedTime: () => {
      const trustedTime = Math.round(systemClock.getMonotonicTime() + trustedOffsetMs);
      updateDeviceState(database, { trustedTime });
      return trustedTime;
    },

    setServerTime: (serverTime) => {
      const measuredOffsetMs = serverTime - systemClock.getWallTime();
      if (Math.abs(measuredOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) clockOffsetMs = measuredOffsetMs;
      trustedOffsetMs = serverTime - systemClock.getMonotonicTime();
      updateDeviceState(database, { clockOffsetMs, trustedTime: serverTime });
    },
  };
}
