import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

const TICK_INTERVAL_MS = 500;

/** Counts down to zero on the monotonic clock. Returns the remaining time and a function that restarts it. */
export function useCountdown(
  getInitialMs: () => number,
): [remainingMs: number, restart: (durationMs: number) => void] {
  const { systemClock } = useServices();
  const [remainingMs, setRemainingMs] = useState(getInitialMs);
  const [deadline, setDeadline] = useState(() => systemClock.getMonotonicTime() + remainingMs);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingMs(Math.max(0, deadline - systemClock.getMonotonicTime())),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, deadline, systemClock]);

  function restartCountdown(durationMs: number): void {
    setDeadline(systemClock.getMonotonicTime() + durationMs);
    setRemainingMs(durationMs);
  }

  return [remainingMs, restartCountdown];
}
