import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRetentionStatus } from '@/api/generated';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Notice } from '@/components/ui/notice';
import { formatDate, toLocalDate } from '@/domain/dates';
import { useIsOnline, useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

/** Tells the owner which records retention deletes within 60 days. `linksToExport` makes it a short row. */
export function RetentionNotice({ linksToExport }: { linksToExport?: boolean }): ReactNode {
  const { t } = useTranslation('dataExport');
  const { getClient } = useRuntime();
  const { isOwner, today } = useShop();
  const isOnline = useIsOnline();
  // Retention counts in whole days, so one request a day is enough.
  const { data: status } = useQuery({
    queryKey: ['retentionStatus', today],
    queryFn: async () => (await getRetentionStatus({ client: getClient('device') })).data,
    enabled: isOwner && isOnline,
    staleTime: Infinity,
  });
  if (!isOwner || !status || status.nextDeletionAt === null) return null;

  const values = {
    count: status.expiringRecordCount,
    months: status.retentionMonths,
    cutoffDate: formatDate(toLocalDate(status.expiringBefore)),
    deletionDate: formatDate(toLocalDate(status.nextDeletionAt)),
  };
  if (!linksToExport)
    return <Notice tone="warning" icon="hourglass" message={t('retention.message', values)} />;
  return (
    <RowGroup>
      <ItemRow
        icon="hourglass"
        tone="warning"
        title={t('retention.title')}
        caption={t('retention.caption', values)}
        onPress={() => router.push('/settings/export')}
      />
    </RowGroup>
  );
}
