import { useIsFocused } from 'expo-router';

import { useSessionState } from '@/hooks/use-runtime';

/** A screen stays mounted and focused beneath the lock screen. */
export function useIsScreenVisible(): boolean {
  const isLocked = useSessionState((state) => state.isLocked);
  return useIsFocused() && !isLocked;
}
