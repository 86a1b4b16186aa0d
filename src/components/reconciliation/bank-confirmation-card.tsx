import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ToggleRow } from '@/components/ui/toggle-row';
import { type BankStatus, findBankStatus, setManualConfirmation } from '@/db/repositories/bank-confirmations';
import { formatDate } from '@/domain/dates';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useMemberName, useShop } from '@/hooks/use-shop';

function StatusSummary({ confirmation }: BankStatus): ReactNode {
  const { t } = useTranslation('reconciliation');
  const name = useMemberName(confirmation?.confirmedBy ?? null);

  function getCaption(): string {
    if (confirmation === null) return t('card.unconfirmedCaption');
    if (confirmation.creditDate === null) return t('card.manualCaption', { name });
    return t('card.statementCaption', { date: formatDate(confirmation.creditDate) });
  }

  return (
    <Row gap="md">
      <IconTile
        name={confirmation ? 'shield-checkmark' : 'business'}
        tone={confirmation ? 'positive' : 'neutral'}
      />
      <Column grow>
        <Text variant="strong" color={confirmation ? 'positive' : 'text'}>
          {t(confirmation ? 'card.confirmed' : 'card.unconfirmed')}
        </Text>
        <Text variant="footnote" color="muted">
          {getCaption()}
        </Text>
      </Column>
    </Row>
  );
}

/** Renders nothing unless the entry is incoming bank money. */
export function BankConfirmationCard({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { isOwner } = useShop();
  const { data: status } = useLocalQuery(['bankStatus', transactionId], (context) =>
    findBankStatus(context, transactionId),
  );
  const setConfirmed = useLocalMutation((context, confirmed: boolean) =>
    setManualConfirmation(context, transactionId, confirmed),
  );
  if (!status) return null;
  return (
    <Card>
      <StatusSummary {...status} />
      {isOwner && (
        <Column gap="xs">
          <Divider />
          <ToggleRow label={t('card.seen')} value={status.confirmation !== null} onChange={setConfirmed} />
        </Column>
      )}
    </Card>
  );
}
