import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { i18n } from '@/locales';

import { FullScreenMessage } from './full-screen-message';

/** Needs no provider, because it also shows when the app could not start. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <FullScreenMessage>
      <EmptyState
        icon="alert-circle"
        tone="negative"
        title={i18n.t('states.crashTitle')}
        message={i18n.t('states.crashMessage')}
        action={{ label: i18n.t('actions.retry'), onPress: onRetry }}
      />
    </FullScreenMessage>
  );
}
