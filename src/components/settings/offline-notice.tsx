import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-runtime';

/** For a page whose changes only the server can make. It renders nothing while the device is online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation('settings');
  return !useIsOnline() && <Notice tone="warning" icon="cloud-offline" message={t('needsConnection')} />;
}
