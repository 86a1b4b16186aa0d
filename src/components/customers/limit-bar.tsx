import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatAmount } from '@/domain/money';

const NEAR_LIMIT_FRACTION = 0.8;

/** Shows how much of a credit limit `balance` uses. Renders nothing when `limit` is null. */
export function LimitBar({ balance, limit }: { balance: number; limit: number | null }): ReactNode {
  const { t } = useTranslation('customers');
  if (limit === null) return null;
  const isOverLimit = balance > limit;
  const fraction = balance / Math.max(limit, 1);
  const colorWithinLimit = fraction >= NEAR_LIMIT_FRACTION ? 'warning' : 'accent';
  return (
    <Column gap="xs">
      <ProgressBar
        label={t('limit.used')}
        fraction={fraction}
        color={isOverLimit ? 'negative' : colorWithinLimit}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color={isOverLimit ? 'negative' : 'secondary'}>
          {t(isOverLimit ? 'limit.over' : 'limit.left', { amount: formatAmount(Math.abs(limit - balance)) })}
        </Text>
        <Text variant="caption" color="muted">
          {t('limit.total', { amount: formatAmount(limit) })}
        </Text>
      </Row>
    </Column>
  );
}
