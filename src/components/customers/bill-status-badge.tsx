import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { findBillStatus } from '@/db/repositories/bill-statuses';
import type { BillStatus } from '@/domain/bill-status';
import { useLocalQuery } from '@/hooks/use-local-query';

const STATE_APPEARANCES: Record<BillStatus['state'], Omit<BadgeProps, 'label'>> = {
  paid: { tone: 'positive', icon: 'checkmark' },
  partPaid: { tone: 'warning', icon: 'pie-chart' },
  unpaid: { tone: 'neutral', icon: 'time-outline' },
  overdue: { tone: 'negative', icon: 'alert-circle' },
};

export function BillStateBadge({ state }: Pick<BillStatus, 'state'>): ReactNode {
  const { t } = useTranslation('customers');
  return <Badge label={t(`billStates.${state}`)} {...STATE_APPEARANCES[state]} />;
}

/** Takes any part of a sale. Renders nothing when the sale is voided or has no part on credit. */
export function BillStatusBadge({ transactionId }: { transactionId: string }): ReactNode {
  const { data: status } = useLocalQuery(['billStatus', transactionId], (context) =>
    findBillStatus(context, transactionId),
  );
  return status && <BillStateBadge state={status.state} />;
}
