import type { TillStatus } from '@/api/generated';
import type { IconName, Tone } from '@/constants/theme';

type TillState = 'unknown' | 'unpaired' | 'connected' | 'disconnected';

export const TILL_APPEARANCES: Record<TillState, { icon: IconName; tone: Tone }> = {
  unknown: { icon: 'cloud-offline', tone: 'neutral' },
  unpaired: { icon: 'calculator', tone: 'neutral' },
  connected: { icon: 'checkmark-circle', tone: 'positive' },
  disconnected: { icon: 'unlink', tone: 'warning' },
};

/** An offline device's last `status` can be out of date, so it does not count. */
export function getTillState(status: TillStatus | undefined, isOnline: boolean): TillState {
  if (status === undefined || !isOnline) return 'unknown';
  if (!status.paired) return 'unpaired';
  return status.connected ? 'connected' : 'disconnected';
}
