import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useShop } from '@/hooks/use-shop';

export function ReceiptNotFound(): ReactNode {
  const { t } = useTranslation('receipts');
  const { member } = useShop();
  return (
    <EmptyState
      icon="receipt"
      tone="neutral"
      title={t('notFound.title')}
      message={t(`notFound.${member.role}`)}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/receipts') }}
    />
  );
}
