import type { SystemClock } from '../services';

export const systemClock: SystemClock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
