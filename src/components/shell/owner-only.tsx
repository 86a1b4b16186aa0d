import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useShop } from '@/hooks/use-shop';

import { FullScreenMessage } from './full-screen-message';

export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useShop().isOwner) return children;
  return (
    <FullScreenMessage>
      <EmptyState
        icon="lock-closed"
        title={t('states.ownerOnlyTitle')}
        message={t('states.ownerOnlyMessage')}
        action={{ label: t('actions.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </FullScreenMessage>
  );
}
