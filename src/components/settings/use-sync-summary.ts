import { useTranslation } from 'react-i18next';

import { useDeviceState, useIsOnline } from '@/hooks/use-runtime';

import type { StatusSummary } from './status-card';

export function useSyncSummary(): StatusSummary {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount } = useDeviceState((state) => state);
  if (rejectedCount > 0)
    return { icon: 'alert-circle', tone: 'negative', title: t('banner.rejected', { count: rejectedCount }) };
  if (pendingCount > 0)
    return { icon: 'cloud-upload', tone: 'warning', title: t('banner.pending', { count: pendingCount }) };
  return isOnline
    ? { icon: 'cloud-done', tone: 'positive', title: t('status.synced') }
    : { icon: 'cloud-offline', tone: 'warning', title: t('status.offline') };
}
