import { useEffect, useRef } from 'react';

import { toLocalDate } from '@/domain/dates';
import { IDLE_TIMEOUT_MS } from '@/domain/pin';
import { lockPinSession } from '@/runtime/pin-session';

import { useRuntime, useSessionState } from './use-runtime';

const CHECK_INTERVAL_MS = 1000;

/**
 * Locks an idle session and rolls the day over at midnight. Returns a function that records user activity.
 * Idle time is wall time, because only that passes while the phone sleeps; a clock set back also locks.
 */
export function useSessionTimers(): () => void {
  const runtime = useRuntime();
  const { systemClock, connectivity } = runtime.services;
  const isLocked = useSessionState((state) => state.isLocked);
  const lastActivityAt = useRef(0);

  useEffect(() => {
    lastActivityAt.current = systemClock.getWallTime();

    function checkTimers(): void {
      const idleMs = systemClock.getWallTime() - lastActivityAt.current;
      if (!isLocked && (idleMs >= IDLE_TIMEOUT_MS || idleMs < -CHECK_INTERVAL_MS)) lockPinSession(runtime);
      if (toLocalDate(runtime.clock.getTime()) !== runtime.stores.device.getState().today)
        runtime.publishChanges();
    }

    const timer = setInterval(checkTimers, CHECK_INTERVAL_MS);
    const unsubscribe = connectivity.subscribeToForeground(checkTimers);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [runtime, systemClock, connectivity, isLocked]);

  return () => {
    lastActivityAt.current = systemClock.getWallTime();
  };
}
