import type { ReactNode } from 'react';

import type { PinResult } from '@/domain/pin';
import type { StaffMember } from '@/domain/records';
import { useDeviceState, useRuntime } from '@/hooks/use-runtime';
import { checkPin, getLockoutRemainingMs } from '@/runtime/pin-check';

import { PinPad, type PinPadProps } from './pin-pad';

interface MemberPinPadProps extends Pick<PinPadProps, 'hint' | 'isCompact'> {
  member: StaffMember;
  onAccepted: () => void;
}

/** Checks one member's PIN, online or offline, with that member's lockout. */
export function MemberPinPad({ member, onAccepted, ...props }: MemberPinPadProps): ReactNode {
  const runtime = useRuntime();
  const lastSyncAt = useDeviceState((state) => state.lastSyncAt);
  const lockoutMs = getLockoutRemainingMs(runtime, member);

  async function submitPin(pin: string): Promise<PinResult> {
    const result = await checkPin(runtime, member, pin);
    if (result.outcome === 'accepted') onAccepted();
    return result;
  }

  // The key restarts the countdown after a PIN reset, and after a sync, which accounts for time spent asleep.
  return (
    <PinPad
      key={`${member.pinVersion}:${lockoutMs > 0 ? lastSyncAt : 'unlocked'}`}
      {...props}
      onSubmit={submitPin}
      initialLockoutMs={lockoutMs}
    />
  );
}
