import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { findPayable } from '@/db/repositories/payable-lists';
import type { PayableSummary } from '@/domain/payables';
import { useLocalQuery } from '@/hooks/use-local-query';

interface PayableLoaderProps {
  Screen: ComponentType<{ payable: PayableSummary }>;
}

/** Loads the payable of the route parameter `id`, and shows the loading, error and not-found states. */
export function PayableLoader({ Screen }: PayableLoaderProps): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['payable', id], (context) => findPayable(context, id));
  if (query.data) return <Screen payable={query.data} />;
  const action = { label: t('common:actions.seeAll'), onPress: () => router.dismissTo('/payables') };
  return (
    <Page title={t('details.title')}>
      <QueryView query={query}>
        {() => <EmptyState icon="calendar" tone="neutral" title={t('details.notFound')} action={action} />}
      </QueryView>
    </Page>
  );
}
