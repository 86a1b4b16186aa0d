import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatTime } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { CashMovement } from '@/domain/records';
import { useMemberName } from '@/hooks/use-shop';

/** `difference` is the counted cash less the expected cash. */
export function DifferenceNotice({ difference }: { difference: number }): ReactNode {
  const { t } = useTranslation('cash');
  if (difference === 0) return <Notice tone="positive" message={t('close.exact')} />;
  const amount = formatAmount(Math.abs(difference));
  return <Notice tone="warning" message={t(difference < 0 ? 'close.short' : 'close.over', { amount })} />;
}

export function CountResult({ count, cashOnHand }: { count: CashMovement; cashOnHand: number }): ReactNode {
  const { t } = useTranslation('cash');
  const countedAmount = count.countedAmount ?? 0;
  const caption = [formatTime(count.occurredAt), useMemberName(count.createdBy)].join(' · ');
  return (
    <Card>
      <Column align="center" gap="xs">
        <IconTile name="checkmark-done" tone="positive" size={52} />
        <Text variant="headline">{t('close.closed')}</Text>
        <Text variant="footnote" color="muted" align="center">
          {caption}
        </Text>
      </Column>
      <AmountLine label={t('close.expected')} amount={countedAmount - count.amount} />
      <AmountLine isTotal label={t('close.counted')} amount={countedAmount} />
      <DifferenceNotice difference={count.amount} />
      {cashOnHand !== countedAmount && (
        <Notice message={t('close.changedSince', { amount: formatAmount(cashOnHand) })} />
      )}
    </Card>
  );
}
