import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { formatDayTime } from '@/components/ui/date-labels';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemRow } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { type ListGroup, PagedList } from '@/components/ui/paged-list';
import { listUnsyncedActions, type UnsyncedAction } from '@/db/repositories/unsynced-actions';
import { showErrorToast, showToast } from '@/feedback/toast';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useDeviceState, useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { runFullSync } from '@/runtime/manual-sync';

import { describePayload } from './describe-payload';
import { RejectedActionSheet } from './rejected-action-sheet';
import { StatusCard } from './status-card';
import { UnsyncedActionRow } from './unsynced-action-row';
import { useSyncSummary } from './use-sync-summary';

function SyncCard(): ReactNode {
  const { t } = useTranslation(['sync', 'settings', 'common']);
  const runtime = useRuntime();
  const { today } = useShop();
  const summary = useSyncSummary();
  const lastSyncAt = useDeviceState((state) => state.lastSyncAt);
  const { mutate, isPending } = useMutation({
    mutationFn: () => runFullSync(runtime),
    onSuccess: (isSynced) =>
      isSynced ? showToast(t('status.done')) : showErrorToast(t('common:errors.unreachable')),
  });
  const caption =
    lastSyncAt === null
      ? t('status.neverSynced')
      : t('status.lastSync', { time: formatDayTime(lastSyncAt, today) });
  return (
    <StatusCard {...summary} label={t('settings:pages.sync')} caption={caption}>
      <Button
        variant="secondary"
        icon="sync"
        label={t('status.syncNow')}
        isBusy={isPending}
        onPress={mutate}
      />
    </StatusCard>
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'settings']);
  const { terms } = useShop();
  const pendingCount = useDeviceState((state) => state.pendingCount);
  const query = useLocalQuery(['unsyncedActions'], listUnsyncedActions);
  const [selectedAction, setSelectedAction] = useState<UnsyncedAction | null>(null);
  const listedCount = query.data?.filter((action) => action.rejectionCode === null).length ?? 0;
  const pendingGroup: ListGroup = {
    title: t('status.pending'),
    summary: listedCount < pendingCount ? t('status.listedCount', { listedCount, pendingCount }) : undefined,
  };

  function renderAction(action: UnsyncedAction): ReactNode {
    if (action.rejectionCode === null) return <UnsyncedActionRow action={action} />;
    return (
      <ItemRow
        {...describePayload(action.payload, terms)}
        tone="negative"
        caption={t(`rejections.${action.rejectionCode}.reason`)}
        onPress={() => setSelectedAction(action)}
      />
    );
  }

  return (
    <Page title={t('settings:pages.sync')} isScrollable={false}>
      <PagedList
        query={query}
        header={<SyncCard />}
        getGroup={(action) =>
          action.rejectionCode === null ? pendingGroup : { title: t('status.rejected') }
        }
        renderItem={renderAction}
        empty={
          <EmptyState
            icon="shield-checkmark"
            tone="positive"
            title={t('status.emptyTitle')}
            message={t('status.emptyMessage')}
          />
        }
      />
      {selectedAction && (
        <RejectedActionSheet action={selectedAction} onClose={() => setSelectedAction(null)} />
      )}
    </Page>
  );
}
