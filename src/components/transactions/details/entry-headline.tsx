import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillStatusBadge } from '@/components/customers/bill-status-badge';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Entry } from '@/db/repositories/entries';
import { formatDateTime } from '@/domain/dates';

import { getStatusBadge, KIND_APPEARANCES, METHOD_ICONS } from '../entry-appearance';

export function EntryHeadline({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, sign } = KIND_APPEARANCES[entry.kind];
  const statusBadge = getStatusBadge(entry);
  return (
    <Column role="group" aria-label={t('fields.amount')} gap="sm" align="center">
      <IconTile name={icon} tone={entry.voided ? 'neutral' : tone} size={52} />
      <Column align="center">
        <AmountText
          amount={sign < 0 ? -entry.amount : entry.amount}
          variant="display"
          color={entry.voided ? 'muted' : 'text'}
          isStruck={entry.voided}
        />
        <Text color="secondary">{formatDateTime(entry.occurredAt)}</Text>
      </Column>
      <Row gap="sm" justify="center" wrap>
        {entry.kind !== 'write_off' && (
          <Badge tone="neutral" icon={METHOD_ICONS[entry.method]} label={t(`methods.${entry.method}`)} />
        )}
        {statusBadge && <Badge {...statusBadge} />}
        <BillStatusBadge transactionId={entry.id} />
      </Row>
    </Column>
  );
}
