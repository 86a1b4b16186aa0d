import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useConnectionState, useIsOnline } from '@/hooks/use-runtime';

import { FullScreenMessage } from './full-screen-message';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const progress = useConnectionState((state) => state.pullProgress);
  return (
    <FullScreenMessage>
      <EmptyState icon="cloud-download" title={t('restore.title')} message={t('restore.message')} />
      <ProgressBar label={t('restore.progress')} fraction={progress} />
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('restore.offline')} />}
    </FullScreenMessage>
  );
}

export function RevokedScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  return (
    <FullScreenMessage>
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title={t('revoked.title')}
        message={t('revoked.message')}
      />
      {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('revoked.offline')} />}
    </FullScreenMessage>
  );
}
