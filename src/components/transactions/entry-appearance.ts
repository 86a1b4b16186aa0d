import type { IconName, Tone } from '@/constants/theme';
import type { PaymentMethod, TransactionKind } from '@/domain/records';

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
