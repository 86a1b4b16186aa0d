import type { IconName, Tone } from '@/constants/theme';
import { hasContradiction, isAwaitingEntry } from '@/domain/receipts/reasons';
import type { Receipt } from '@/domain/records';

/** A mismatch without a contradiction appears as `awaitingEntry` or `unconfirmed`. */
type AppearanceName = Receipt['status'] | 'awaitingEntry' | 'unconfirmed';

const APPEARANCES: Record<AppearanceName, { icon: IconName; tone: Tone }> = {
  processing: { icon: 'hourglass', tone: 'neutral' },
  verified: { icon: 'checkmark-circle', tone: 'positive' },
  mismatch: { icon: 'close-circle', tone: 'negative' },
  awaitingEntry: { icon: 'add-circle', tone: 'accent' },
  unconfirmed: { icon: 'help-circle', tone: 'warning' },
  duplicate: { icon: 'copy', tone: 'negative' },
  unreadable: { icon: 'eye-off', tone: 'warning' },
  rejected: { icon: 'ban', tone: 'neutral' },
};

function getAppearanceName(receipt: Receipt): AppearanceName {
  if (receipt.status !== 'mismatch' || hasContradiction(receipt)) return receipt.status;
  return isAwaitingEntry(receipt) ? 'awaitingEntry' : 'unconfirmed';
}

export function getStatusAppearance(receipt: Receipt): { name: AppearanceName; icon: IconName; tone: Tone } {
  const name = getAppearanceName(receipt);
  return { name, ...APPEARANCES[name] };
}
