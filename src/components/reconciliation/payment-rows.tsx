import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { formatShortDate } from '@/components/ui/date-labels';
import { ItemRow } from '@/components/ui/item-row';
import type { BankEntry } from '@/db/repositories/bank-entries';
import { formatTime } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { ConfirmedPayment, MissingPayment } from '@/domain/reconciliation/result';
import { useMemberName, useShop } from '@/hooks/use-shop';

const REASON_APPEARANCES: Record<MissingPayment<BankEntry>['reason'], Omit<BadgeProps, 'label'>> = {
  absent: { tone: 'negative', icon: 'close-circle' },
  differentAmount: { tone: 'negative', icon: 'alert-circle' },
  ambiguous: { tone: 'warning', icon: 'help-circle' },
  recent: { tone: 'warning', icon: 'time' },
};

interface PaymentRowProps {
  payment: BankEntry;
  badge: BadgeProps;
  /** Replaces the time and reference. */
  detail?: string;
  /** Replaces opening the entry's details. */
  onPress?: () => void;
}

export function PaymentRow({
  payment,
  badge,
  detail = [formatTime(payment.occurredAt), payment.references[0]].filter(Boolean).join(' · '),
  onPress = () => router.push(`/transactions/${payment.id}`),
}: PaymentRowProps): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const { terms } = useShop();
  const name = useMemberName(payment.acceptedBy);
  return (
    <ItemRow
      title={payment.payerName ?? t(`common:kinds.${payment.kind}`, terms)}
      caption={`${name === null ? t('payment.acceptedAtTill') : t('payment.acceptedBy', { name })}\n${detail}`}
      onPress={onPress}
      trailing={
        <>
          <AmountText amount={payment.amount} />
          <Badge {...badge} />
        </>
      }
    />
  );
}

export function MissingPaymentRow({ payment, reason, bankAmount }: MissingPayment<BankEntry>): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <PaymentRow
      payment={payment}
      badge={{ ...REASON_APPEARANCES[reason], label: t(`reasons.${reason}`) }}
      detail={bankAmount === null ? undefined : t('payment.bankAmount', { amount: formatAmount(bankAmount) })}
    />
  );
}

export function ConfirmedPaymentRow({ payment, credit }: ConfirmedPayment<BankEntry>): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { today } = useShop();
  const label = credit
    ? t('payment.creditedOn', { date: formatShortDate(credit.date, today) })
    : t(payment.confirmation?.creditKey ? 'payment.otherStatement' : 'payment.ticked');
  return <PaymentRow payment={payment} badge={{ label, tone: 'positive', icon: 'checkmark-done' }} />;
}
