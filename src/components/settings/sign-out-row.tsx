import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/ui/item-row';
import { requestConfirmation } from '@/feedback/prompts';
import { useDeviceState, useRuntime } from '@/hooks/use-runtime';
import { signOutDevice } from '@/runtime/account-settings';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const unsyncedCount = useDeviceState((state) => state.pendingCount + state.rejectedCount);

  async function confirmSignOut(): Promise<void> {
    const hasUnsyncedActions = unsyncedCount > 0;
    const isConfirmed = await requestConfirmation({
      title: hasUnsyncedActions ? t('signOut.pendingTitle', { count: unsyncedCount }) : t('signOut.question'),
      message: t(hasUnsyncedActions ? 'signOut.pendingMessage' : 'signOut.message'),
      confirmLabel: t(hasUnsyncedActions ? 'signOut.pendingConfirm' : 'signOut.title'),
      cancelLabel: t('signOut.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await signOutDevice(runtime).catch(runtime.services.reportError);
  }

  return <ItemRow icon="log-out" tone="neutral" title={t('signOut.title')} onPress={confirmSignOut} />;
}
