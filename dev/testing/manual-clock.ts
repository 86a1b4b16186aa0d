import type { SystemClock } from '@/platform/services';

export interface ManualClock extends SystemClock {
  advance(durationMs: number): void;
  /** Acts as a user who changes the device's date: no time passes. */
  setWallTime(timestamp: number): void;
}

export function createManualClock(startTime: number): ManualClock {
  let wallTime = startTime;
  let monotonicTime = 0;
  return {
    getWallTime: () => wallTime,
    getMonotonicTime: () => monotonicTime,
    advance: (durationMs) => {
      wallTime += durationMs;
      monotonicTime += durationMs;
    },
    setWallTime: (timestamp) => {
      wallTime = timestamp;
    },
  };
}
