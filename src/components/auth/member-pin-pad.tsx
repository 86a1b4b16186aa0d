import type { ReactNode } from 'react';

import type { PinResult } from '@/domain/pin';
import type { StaffMember } from '@/domain/records';
import { useRuntime } from '@/hooks/use-runtime';
import { checkPin, getLockoutRemainingMs } from '@/runtime/pin-check';

import { PinPad, type PinPadProps } from './pin-pad';

interface MemberPinPadProps extends Pick<PinPadProps, 'hint' | 'isCompact'> {
  member: StaffMember;
  onAccepted: () => void;
}

/** Checks one member's PIN, online or offline, with that member's lockout. */
export function MemberPinPad({ member, onAccepted, ...props }: MemberPinPadProps): ReactNode {
  const runtime = useRuntime();

  async function submitPin(pin: string): Promise<PinResult> {
    const result = await checkPin(runtime, member, pin);
    if (result.outcome === 'accepted') onAccepted();
    return result;
  }

  // A PIN reset ends the lockout, so it also starts the pad afresh.
  return (
    <PinPad
      key={member.pinVersion}
      {...props}
      onSubmit={submitPin}
      getInitialLockoutMs={() => getLockoutRemainingMs(runtime, member)}
    />
  );
}
