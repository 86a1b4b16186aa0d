import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useSessionState } from '@/hooks/use-runtime';

import { FullScreenMessage } from './full-screen-message';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useSessionState((state) => (state.deviceToken === null ? '/welcome' : '/'));
  return (
    <FullScreenMessage>
      <EmptyState
        icon="compass"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={{ label: t('actions.goHome'), onPress: () => router.dismissTo(homePath) }}
      />
    </FullScreenMessage>
  );
}
