import type { BadgeProps } from '@/components/ui/badge';
import type { IconName, Tone } from '@/constants/theme';
import type { Entry } from '@/db/repositories/entries';
import type { PaymentMethod, TransactionKind } from '@/domain/records';
import { i18n } from '@/locales';

/** `sign` is how the amount is shown: 1 for money in, -1 for a cost, and 0 for credit given. */
export const KIND_APPEARANCES: Record<TransactionKind, { icon: IconName; tone: Tone; sign: -1 | 0 | 1 }> = {
  sale: { icon: 'bag-handle', tone: 'positive', sign: 1 },
  credit_sale: { icon: 'book', tone: 'warning', sign: 0 },
  repayment: { icon: 'arrow-down', tone: 'positive', sign: 1 },
  write_off: { icon: 'remove-circle', tone: 'negative', sign: -1 },
  expense: { icon: 'arrow-up', tone: 'negative', sign: -1 },
  supplier_payment: { icon: 'cube', tone: 'negative', sign: -1 },
};

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  bank: 'phone-portrait-outline',
  card: 'card-outline',
  credit: 'book-outline',
};

export function getStatusBadge(entry: Entry): BadgeProps | null {
  if (entry.syncState === 'conflict')
    return { label: i18n.t('entry.conflict'), tone: 'negative', icon: 'alert-circle' };
  if (entry.voided) return { label: i18n.t('entry.voided'), tone: 'neutral', icon: 'ban' };
  if (entry.isBankConfirmed)
    return { label: i18n.t('entry.bankConfirmed'), tone: 'positive', icon: 'checkmark-done' };
  if (entry.receiptStatus === 'verified')
    return { label: i18n.t('entry.verified'), tone: 'positive', icon: 'checkmark' };
  if (entry.groupId !== null)
    return { label: i18n.t('transactions:split.badge'), tone: 'neutral', icon: 'pie-chart' };
  return entry.source === 'till'
    ? { label: i18n.t('entry.till'), tone: 'neutral', icon: 'calculator' }
    : null;
}
