import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountingAmount } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { AmountLine, DetailLine } from '@/components/ui/detail-line';
import { Avatar } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatDate, toLocalDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { isPayableOpen, type PayableSummary } from '@/domain/payables';
import { useShop } from '@/hooks/use-shop';

import { getPayableBadge } from './payable-row';

export function PayableSummaryCard({ payable }: { payable: PayableSummary }): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const badge = getPayableBadge(payable, useShop().today);
  const { amount, remainingAmount } = payable;
  const isOpen = isPayableOpen(payable);
  const paidAmount = amount - remainingAmount;
  const amountLabel = t(isOpen ? 'details.remaining' : 'details.amount');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={payable.supplierName} tone={badge.tone} size={52} />
        <Column gap="xs" align="flex-start" grow>
          <Text variant="subtitle">{payable.supplierName}</Text>
          <Badge {...badge} />
        </Column>
      </Row>
      <Column role="group" aria-label={amountLabel}>
        <Text variant="label" color="muted">
          {amountLabel}
        </Text>
        <CountingAmount
          variant="display"
          amount={isOpen ? remainingAmount : amount}
          isStruck={payable.cancelled}
        />
      </Column>
      {payable.cancelled && (
        <Notice tone="neutral" message={t('details.cancelled', { reason: payable.cancelReason })} />
      )}
      {remainingAmount < 0 && (
        <Notice tone="warning" message={t('details.overpaid', { amount: formatAmount(-remainingAmount) })} />
      )}
      {isOpen && paidAmount > 0 ? (
        <>
          <ProgressBar label={t('details.paid')} color="positive" fraction={paidAmount / amount} />
          <AmountLine label={t('details.amount')} amount={amount} />
          <AmountLine label={t('details.paid')} amount={paidAmount} />
        </>
      ) : (
        <Divider />
      )}
      <DetailLine label={t('fields.dueDate')} value={formatDate(payable.dueDate)} />
      <DetailLine label={t('details.added')} value={formatDate(toLocalDate(payable.createdAt))} />
      {payable.note !== null && <DetailLine label={t('common:fields.note')} value={payable.note} />}
    </Card>
  );
}
