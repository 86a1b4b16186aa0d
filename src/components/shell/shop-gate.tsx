import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import { LockScreen } from '@/components/auth/lock-screen';
import { Column } from '@/components/ui/layout';
import { BUSINESS_PROFILES } from '@/constants/business-types';
import type { Shop } from '@/db/repositories/shop';
import { isOwner } from '@/domain/permissions';
import type { StaffMember } from '@/domain/records';
import { answerPrompt } from '@/feedback/prompts';
import { hideToast } from '@/feedback/toast';
import { useDeviceState, useRuntime, useSessionState } from '@/hooks/use-runtime';
import { useSessionTimers } from '@/hooks/use-session-timers';
import { type OpenShop, ShopContext } from '@/hooks/use-shop';
import { lockPinSession } from '@/runtime/pin-session';

import { PromptHost } from './prompt-host';
import { SyncBannerFrame } from './sync-banner';
import { RestoreScreen, RevokedScreen } from './sync-screens';

function MemberSession({
  shop,
  member,
  children,
}: {
  shop: Shop;
  member: StaffMember;
  children: ReactNode;
}): ReactNode {
  const today = useDeviceState((state) => state.today);
  const openShop = useMemo((): OpenShop => {
    const profile = BUSINESS_PROFILES[shop.business.type];
    return {
      ...shop,
      profile,
      member,
      isOwner: isOwner(member),
      today,
      terms: { context: profile.termsContext },
    };
  }, [shop, member, today]);

  return (
    <ShopContext value={openShop}>
      <BottomSheetModalProvider>
        {children}
        <PromptHost />
      </BottomSheetModalProvider>
    </ShopContext>
  );
}

/** The first member to unlock keeps the link that opened the app; any later one starts on Home. */
function useHomeOnMemberChange(memberId: string | null): void {
  const navigation = useNavigation();
  const previousMemberId = useRef(memberId);
  useEffect(() => {
    const hasChanged =
      previousMemberId.current !== null && memberId !== null && memberId !== previousMemberId.current;
    if (hasChanged) navigation.dispatch(CommonActions.reset({ routes: [{ name: '(shop)' }] }));
    previousMemberId.current = memberId;
  }, [memberId, navigation]);
}

/** Ends the session of a deactivated member, so that a reactivation cannot resume it without the PIN. */
function useLockOnDeactivation(isMemberDeactivated: boolean): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (isMemberDeactivated) lockPinSession(runtime);
  }, [isMemberDeactivated, runtime]);
}

function dismissOverlays(): void {
  Keyboard.dismiss();
  hideToast();
  answerPrompt(null);
}

/**
 * Shows `children` only in a PIN session. The lock screen covers them without unmounting them, so that the same
 * member finds a half-typed entry again; another member gets them mounted anew.
 */
export function ShopGate({ children }: { children: ReactNode }): ReactNode {
  const shop = useDeviceState((state) => state.shop);
  const isRestoring = useDeviceState((state) => state.isRestoring);
  const isRevoked = useDeviceState((state) => state.isRevoked);
  const memberId = useSessionState((state) => state.memberId);
  const member = shop?.members.find(({ id, active }) => id === memberId && active);
  const isLocked = useSessionState((state) => state.isLocked) || !member;
  const recordActivity = useSessionTimers();
  useHomeOnMemberChange(memberId);
  useLockOnDeactivation(memberId !== null && !member);

  // As a cleanup, it runs however the session ends: by a lock, a revocation or a sign-out.
  const isSessionOpen = !isLocked && !isRevoked;
  useEffect(() => (isSessionOpen ? dismissOverlays : undefined), [isSessionOpen]);

  function observeTouch(): false {
    recordActivity();
    return false;
  }

  if (isRevoked) return <RevokedScreen />;
  if (isRestoring || shop === null) return <RestoreScreen />;
  return (
    <SyncBannerFrame>
      <Column grow aria-hidden={isLocked} onStartShouldSetResponderCapture={observeTouch}>
        {member && (
          <MemberSession key={`${member.id}:${member.role}`} shop={shop} member={member}>
            {children}
          </MemberSession>
        )}
      </Column>
      {isLocked && <LockScreen shop={shop} />}
    </SyncBannerFrame>
  );
}
