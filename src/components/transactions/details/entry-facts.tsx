import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { DetailLine } from '@/components/ui/detail-line';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { formatDate } from '@/domain/dates';
import { useMemberName, useShop } from '@/hooks/use-shop';

export function EntryFacts({ details: { entry, deviceLabel } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation('transactions');
  const { isOwner, member } = useShop();
  const authorName = useMemberName(entry.createdBy);
  const workerName = useMemberName(entry.servedBy);
  const isAuthorShown = entry.source === 'app' && (isOwner || entry.createdBy === member.id);
  const lines = [
    { label: t('fields.category'), value: entry.category },
    { label: t('fields.dueDate'), value: entry.dueDate && formatDate(entry.dueDate) },
    { label: t('fields.reference'), value: entry.reference },
    { label: t('fields.note'), value: entry.note },
    { label: t('fields.servedBy'), value: workerName },
    { label: t('details.author'), value: isAuthorShown ? authorName : null },
    { label: t(`details.devices.${entry.source}`), value: deviceLabel },
    { label: t('details.tillSaleId'), value: entry.tillSaleId },
    { label: t('details.syncState'), value: t(`details.syncStates.${entry.syncState}`) },
  ];
  return (
    <Section title={t('details.facts')}>
      <Card>
        {lines.map(({ label, value }) =>
          value ? <DetailLine key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </Section>
  );
}
