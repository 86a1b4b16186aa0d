import type { DeviceContext } from '@/sync/context';

export function startPinSession({ stores }: DeviceContext, memberId: string): void {
  stores.session.setState({ memberId, isLocked: false, accountSession: null });
}

export function lockPinSession({ stores }: DeviceContext): void {
  stores.session.setState({ isLocked: true, ownerToken: null, accountSession: null });
}
