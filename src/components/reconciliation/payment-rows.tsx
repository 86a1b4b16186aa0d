import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/amount-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { BankEntry } from '@/db/repositories/bank-entries';
import { formatDate, formatTime } from '@/domain/dates';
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
  detail = compact([formatTime(payment.occurredAt), payment.references[0]]).join(' · '),
  onPress = () => router.push(`/transactions/${payment.id}`),
}: PaymentRowProps): ReactNode {
  const { t } = useTranslation(['reconciliation', 'common']);
  const { terms } = useShop();
  const name = useMemberName(payment.acceptedBy);
  return (
    <Touchable onPress={onPress} pressedScale={0.985} style={styles.row}>
      <Row gap="md">
        <Text variant="strong" numberOfLines={1} grow>
          {payment.payerName ?? t(`common:kinds.${payment.kind}`, terms)}
        </Text>
        <AmountText amount={payment.amount} />
      </Row>
      <Row gap="md">
        <Column grow>
          <Text variant="footnote" color="secondary">
            {name === null ? t('payment.acceptedAtTill') : t('payment.acceptedBy', { name })}
          </Text>
          <Text variant="footnote" color="muted">
            {detail}
          </Text>
        </Column>
        <Badge {...badge} />
      </Row>
    </Touchable>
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
  const label = credit
    ? t('payment.creditedOn', { date: formatDate(credit.date, 'D MMM') })
    : t(payment.confirmation?.creditKey ? 'payment.otherStatement' : 'payment.ticked');
  return <PaymentRow payment={payment} badge={{ label, tone: 'positive', icon: 'checkmark-done' }} />;
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
